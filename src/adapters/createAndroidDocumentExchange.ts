import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentExchange, PickedDocument } from '../platform/DocumentExchange';

import { deleteIfPresent } from './deleteIfPresent';

function createEmptyCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  deleteIfPresent(directory);
  directory.create();
  return directory;
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  // The file stays until the next call, because the receiving app may read it after the share sheet has closed.
  const file = new File(createEmptyCacheDirectory('shared-document'), fileName);
  await file.write(json);
  const { shareAsync } = await import('expo-sharing');
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

/** Measures a copy, because a cloud provider may report no size or a wrong one. */
async function readCachedCopy(sourceUri: string, maxSizeBytes: number): Promise<PickedDocument> {
  const directory = createEmptyCacheDirectory('picked-document');
  const file = new File(directory, 'copy');
  try {
    await new File(sourceUri).copy(file);
    return file.size > maxSizeBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await file.text() };
  } finally {
    directory.delete();
  }
}

async function pickTextFile(maxSizeBytes: number): Promise<PickedDocument> {
  const { getDocumentAsync } = await import('expo-document-picker');
  // The picker's own copy runs on the main thread, whatever the file's size.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets?.[0]) {
    return { kind: 'canceled' };
  }
  const { size, uri } = assets[0];
  return (size ?? 0) > maxSizeBytes ? { kind: 'tooLarge' } : readCachedCopy(uri, maxSizeBytes);
}

export function createAndroidDocumentExchange(): DocumentExchange {
  return { shareJsonFile, pickTextFile };
}
