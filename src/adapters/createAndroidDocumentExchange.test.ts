import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createAndroidDocumentExchange } from './createAndroidDocumentExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documentExchange = createAndroidDocumentExchange();

async function mockPickedFile(text, reportedSize) {
  const file = new File(Paths.document, 'attachment.bin');
  await file.write(text);
  const asset = { uri: file.uri, name: 'attachment.bin', mimeType: 'application/octet-stream', size: reportedSize };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

function getSharedFile(callIndex) {
  return new File(shareAsync.mock.calls[callIndex][0]);
}

beforeEach(() => {
  getDocumentAsync.mockReset();
  shareAsync.mockReset();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('shareJsonFile', () => {
  test('shares a JSON file under the given name', async () => {
    await documentExchange.shareJsonFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
      mimeType: 'application/json',
    });
  });

  test('keeps the file readable after the share sheet has closed', async () => {
    await documentExchange.shareJsonFile('backup.json', '["Büro"]');

    expect(await getSharedFile(0).text()).toBe('["Büro"]');
  });

  test('deletes the previously shared file', async () => {
    await documentExchange.shareJsonFile('first.json', '{}');

    await documentExchange.shareJsonFile('second.json', '{}');

    expect(getSharedFile(0).exists).toBe(false);
  });
});

describe('pickTextFile', () => {
  test('offers every media type and does not let the picker copy the file', async () => {
    await mockPickedFile('{}', 2);

    await documentExchange.pickTextFile(5);

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test.each([5, null])('reads a file of maxSizeBytes whose reported size is %s', async (reportedSize) => {
    await mockPickedFile('Büro', reportedSize);

    expect(await documentExchange.pickTextFile(5)).toEqual({ kind: 'text', text: 'Büro' });
  });

  test('refuses a larger file without copying it', async () => {
    await mockPickedFile('123456', 6);
    const copyFile = jest.spyOn(File.prototype, 'copy');

    expect(await documentExchange.pickTextFile(5)).toEqual({ kind: 'tooLarge' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test.each([0, null])('refuses a larger file whose reported size is %s without reading it', async (reportedSize) => {
    await mockPickedFile('123456', reportedSize);
    const readText = jest.spyOn(File.prototype, 'text');

    expect(await documentExchange.pickTextFile(5)).toEqual({ kind: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('deletes its copy and keeps the original', async () => {
    const originalFile = await mockPickedFile('{}', 2);

    await documentExchange.pickTextFile(5);

    expect(Paths.cache.list()).toEqual([]);
    expect(originalFile.exists).toBe(true);
  });

  test('rejects if the file cannot be copied', async () => {
    await mockPickedFile('{}', 2);
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('provider is offline'));

    await expect(documentExchange.pickTextFile(5)).rejects.toThrow('provider is offline');
  });

  test('reports a canceled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentExchange.pickTextFile(5)).toEqual({ kind: 'canceled' });
  });
});
