import type { PlaceResult } from '../../platform/PlaceLookup';

import type { PlaceRequest } from './isRequestDue';

export interface PlaceState {
  townName: string | null;
  countryCode: string | null;
  /** Set only while there is no `townName`. */
  countryName: string | null;
  /** Whether the name belongs to an earlier position. */
  isStale: boolean;
}

export const INITIAL_PLACE_STATE: PlaceState = { townName: null, countryCode: null, countryName: null, isStale: false };

/** Loads the polygons on first use. */
async function findCountryCodeOffline({ position }: PlaceRequest): Promise<string | null> {
  const { findCountryCode } = await import('./findCountryCode');
  return findCountryCode(position.latitude, position.longitude);
}

/** Loads the names on first use. */
async function loadCountryName(countryCode: string, { language }: PlaceRequest): Promise<string | null> {
  const { getCountryName } = await import('./getCountryName');
  return getCountryName(countryCode, language);
}

/** Prefers the current town, then after a failure the last town, then the current country, then the last country. */
export async function getNextPlaceState(
  state: PlaceState,
  request: PlaceRequest,
  result: PlaceResult,
): Promise<PlaceState> {
  const place = result.status === 'success' ? result.place : null;
  if (place?.name) {
    return { townName: place.name, countryCode: place.countryCode, countryName: null, isStale: false };
  }
  if (!place && state.townName !== null) {
    return { ...state, isStale: true };
  }

  const currentCode = place ? place.countryCode : await findCountryCodeOffline(request);
  const countryCode = currentCode ?? state.countryCode;
  const countryName = countryCode === null ? null : await loadCountryName(countryCode, request);
  return { townName: null, countryCode, countryName, isStale: currentCode === null };
}
