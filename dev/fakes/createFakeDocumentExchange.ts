import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentExchange } from '../../src/platform/DocumentExchange';

interface DocumentState {
  /** The file that was last passed to the share sheet. */
  sharedFile: { fileName: string; json: string } | null;
  /** The file that the user chooses in the picker, or null to cancel it. */
  chosenFile: Pick<Blob, 'size' | 'text'> | null;
}

export interface FakeDocumentExchange extends DocumentExchange {
  store: StoreApi<DocumentState>;
}

export function createFakeDocumentExchange(): FakeDocumentExchange {
  const store = createStore<DocumentState>(() => ({ sharedFile: null, chosenFile: null }));

  return {
    store,
    shareJsonFile: async (fileName, json) => store.setState({ sharedFile: { fileName, json } }),
    async pickTextFile(maxSizeBytes) {
      const { chosenFile } = store.getState();
      if (!chosenFile) {
        return { kind: 'canceled' };
      }
      return chosenFile.size > maxSizeBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await chosenFile.text() };
    },
  };
}
