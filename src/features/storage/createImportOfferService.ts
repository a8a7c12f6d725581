import { isNumber } from 'es-toolkit/predicate';

import { createDeviceValue } from './createDeviceValue';
import type { StorageService } from './createStorageService';

/** The offer to import a backup after a corrupt database was quarantined. It stays due, across restarts, until answered. */
export interface ImportOfferService {
  loadState: () => Promise<void>;
  isOfferDue: () => boolean;
  /** Never rejects. */
  closeOffer: () => Promise<void>;
}

export function createImportOfferService({ storage }: { storage: StorageService }): ImportOfferService {
  const answeredCount = createDeviceValue(storage, 'answeredQuarantineCount', 0, isNumber);

  return {
    loadState: answeredCount.loadValue,
    isOfferDue: () => storage.getQuarantineCount() > answeredCount.store.getState(),
    async closeOffer() {
      await answeredCount.updateValue(storage.getQuarantineCount);
    },
  };
}
