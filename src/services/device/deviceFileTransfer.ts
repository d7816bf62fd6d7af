import type { FilePickResult, FileTransfer, TextFile } from '../fileTransfer';

// The libraries are imported on demand, so that launch evaluates none of them.

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The file stays in the cache: on Android, the receiving app may read it after this resolves. */
async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const { File, Paths } = await import('expo-file-system');
  const { shareAsync } = await import('expo-sharing');
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  const { File } = await import('expo-file-system');
  const { getDocumentAsync } = await import('expo-document-picker');
  // No type filter: mail and cloud apps often label a JSON file as application/octet-stream.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    // asset.size is optional, since an Android document provider may omit it.
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

async function deleteCachedFiles(): Promise<void> {
  const { Directory, Paths } = await import('expo-file-system');
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export function createDeviceFileTransfer(): FileTransfer {
  return { shareFile, pickTextFile, deleteCachedFiles };
}
