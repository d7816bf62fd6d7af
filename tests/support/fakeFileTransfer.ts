import type { FileTransfer, TextFile } from '@/services/fileTransfer';

interface FakeFileTransfer extends FileTransfer {
  /** Every shared file, oldest first. */
  sharedFiles: TextFile[];
  /** The names of the shared files that `deleteCachedFiles` has not deleted. */
  cachedFileNames: string[];
  /** Sets the content of the file that the picker returns. Until it is set, the picker cancels. */
  setPickedText: (text: string) => void;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const sharedFiles: TextFile[] = [];
  const cachedFileNames: string[] = [];
  let pickedText: string | null = null;
  return {
    sharedFiles,
    cachedFileNames,
    setPickedText(text) {
      pickedText = text;
    },
    async shareFile(file) {
      sharedFiles.push(file);
      cachedFileNames.push(file.name);
    },
    async pickTextFile(maxByteCount) {
      if (pickedText === null) return { status: 'cancelled' };
      const isTooLarge = new TextEncoder().encode(pickedText).length > maxByteCount;
      return isTooLarge ? { status: 'tooLarge' } : { status: 'picked', text: pickedText };
    },
    async deleteCachedFiles() {
      cachedFileNames.splice(0);
    },
  };
}
