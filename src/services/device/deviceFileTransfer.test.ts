import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileTransfer } from './deviceFileTransfer';

// expo-file-system publishes an in-memory mock, which jest-expo installs. These two publish none.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const BACKUP_FILE = { name: 'backup.json', mimeType: 'application/json', text: '{"a":"ñ"}' };
const fileTransfer = createDeviceFileTransfer();

function preparePickedFile(text: string): File {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  cachedCopy.create({ intermediates: true, overwrite: true });
  cachedCopy.write(text);
  const asset = { uri: cachedCopy.uri, name: 'picked.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return cachedCopy;
}

test('shares a file in the cache with its MIME type', async () => {
  await fileTransfer.shareFile(BACKUP_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/exports/backup.json', {
    mimeType: 'application/json',
  });
});

test('replaces an earlier export of the same name', async () => {
  await fileTransfer.shareFile({ ...BACKUP_FILE, text: 'a longer, earlier export' });

  await fileTransfer.shareFile(BACKUP_FILE);

  expect(await new File(Paths.cache, 'exports', 'backup.json').text()).toBe('{"a":"ñ"}');
});

test('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await fileTransfer.pickTextFile(4)).toEqual({ status: 'cancelled' });
});

test('reads a file of exactly maxByteCount', async () => {
  preparePickedFile('añb');

  expect(await fileTransfer.pickTextFile(4)).toEqual({ status: 'picked', text: 'añb' });
});

test('refuses a larger file without reading it', async () => {
  preparePickedFile('añbc');
  const readText = jest.spyOn(File.prototype, 'text').mockClear();

  expect(await fileTransfer.pickTextFile(4)).toEqual({ status: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test.each(['fits', 'too large'])('deletes the cached copy of a file: %s', async (text) => {
  const cachedCopy = preparePickedFile(text);

  await fileTransfer.pickTextFile(4);

  expect(cachedCopy.exists).toBe(false);
});

test('deletes the cached copy of a file that cannot be read', async () => {
  const cachedCopy = preparePickedFile('text');
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('invalid encoding'));

  await expect(fileTransfer.pickTextFile(4)).rejects.toThrow('invalid encoding');

  expect(cachedCopy.exists).toBe(false);
});

test('deletes exported and picked files, and nothing else in the cache', async () => {
  await fileTransfer.shareFile(BACKUP_FILE);
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  new Directory(Paths.cache, 'images').create();

  await fileTransfer.deleteCachedFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['images']);
});

test('accepts a deletion when nothing is cached', async () => {
  await fileTransfer.deleteCachedFiles();

  await expect(fileTransfer.deleteCachedFiles()).resolves.toBeUndefined();
});
