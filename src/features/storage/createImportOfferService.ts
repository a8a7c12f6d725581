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
  const answeredQuarantineCount = createDeviceValue(storage, 'answeredQuarantineCount', 0, isNumber);

  return {
    loadState: answeredQuarantineCount.loadValue,
    isOfferDue: () => storage.getQuarantineCount() > answeredQuarantineCount.store.getState(),
    async closeOffer() {
      await answeredQuarantineCount.updateValue(storage.getQuarantineCount);
    },
  };
}
