import { isNumber } from 'es-toolkit/predicate';

import { hasFields } from '../storage/typeGuards';

import { MAX_BUTTONS_PER_PAGE, MAX_PAGE_COUNT, type Settings } from './Settings';

const BYTES_PER_GIB = 2 ** 30;

// Android reports RAM without the part that it reserves: about 1.8 GiB on a 2 GB phone and 0.9 GiB on a 1 GB phone.
const MIN_REPORTED_BYTES_OF_2_GB_DEVICE = 1.5 * BYTES_PER_GIB;
const MIN_REPORTED_BYTES_OF_1_GB_DEVICE = 0.75 * BYTES_PER_GIB;

export interface DeviceCap {
  maxPageCount: number;
  maxButtonsPerPage: number;
}

export const isDeviceCap = hasFields<DeviceCap>({ maxPageCount: isNumber, maxButtonsPerPage: isNumber });

export const NO_DEVICE_CAP: DeviceCap = { maxPageCount: MAX_PAGE_COUNT, maxButtonsPerPage: MAX_BUTTONS_PER_PAGE };

export function calculateDeviceCap(totalMemoryBytes: number | null): DeviceCap {
  if (totalMemoryBytes === null || totalMemoryBytes >= MIN_REPORTED_BYTES_OF_2_GB_DEVICE) {
    return NO_DEVICE_CAP;
  }
  return { maxPageCount: totalMemoryBytes >= MIN_REPORTED_BYTES_OF_1_GB_DEVICE ? 4 : 2, maxButtonsPerPage: 8 };
}

export function applyDeviceCap(settings: Settings, deviceCap: DeviceCap): Settings {
  return {
    ...settings,
    pageCount: Math.min(settings.pageCount, deviceCap.maxPageCount),
    buttonsPerPage: Math.min(settings.buttonsPerPage, deviceCap.maxButtonsPerPage),
  };
}
