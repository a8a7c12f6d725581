import { getErrorCode } from '../errors.ts';
import type { FindPlace, Place, PlaceQuery } from '../places/findPlace.ts';

class UnavailableError extends Error {
  readonly statusCode = 503;
}

/** Wraps `findPlace` so that a failed lookup or an empty database rejects with a 503. Logs each outage once. */
export function guardAvailability(
  findPlace: FindPlace,
  writeLog: (line: string) => void,
): (query: PlaceQuery) => Promise<Place> {
  let isDatabaseAvailable = true;

  return async (query) => {
    let place: Place | null;
    try {
      place = await findPlace(query);
    } catch (error) {
      // Only the code is logged, because PostgreSQL's messages can quote the coordinates.
      if (isDatabaseAvailable) {
        writeLog(`The database is unavailable (${getErrorCode(error) ?? 'no response'}).`);
      }
      isDatabaseAvailable = false;
      throw new UnavailableError('The database is unavailable');
    }

    if (!isDatabaseAvailable) {
      writeLog('The database is available again.');
    }
    isDatabaseAvailable = true;
    if (place === null) {
      throw new UnavailableError('The place data is not loaded yet');
    }
    return place;
  };
}
