import type { FilePickResult, FileTransfer, TextFile } from '@/services/fileTransfer';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

/** Stands in for the share sheet with a download, and for the picker with a file chooser. */
export function createBrowserFileTransfer(): FileTransfer {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, mimeType, text }: TextFile) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      objectUrls.push(link.href);
      link.click();
    },
    pickTextFile,
    async deleteCachedFiles() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}
