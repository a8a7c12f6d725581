import { clamp } from 'es-toolkit/math';
import { trimEnd } from 'es-toolkit/string';

import type { Place, PlaceLookup, PlaceResult } from '../platform/PlaceLookup';

const TOO_MANY_REQUESTS = 429;
const DEFAULT_RETRY_AFTER_MS = 60_000;
/** A home app runs for weeks, so one wrong header must not suspend its lookups indefinitely. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_AFTER_MS : clamp(delayMs, 0, MAX_RETRY_AFTER_MS);
}

function isPlace(body: unknown): body is Place {
  const { name, countryCode } = (body ?? {}) as Record<string, unknown>;
  const isNameValid = name === null || (typeof name === 'string' && name !== '');
  const isCodeValid =
    countryCode === null || (typeof countryCode === 'string' && COUNTRY_CODE_PATTERN.test(countryCode));
  return isNameValid && isCodeValid;
}

async function parseResponse(response: Response): Promise<PlaceResult> {
  if (response.status === TOO_MANY_REQUESTS) {
    return { status: 'rateLimited', retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After') ?? '') };
  }
  const body: unknown = response.ok ? await response.json() : null;
  return isPlace(body) ? { status: 'success', place: body } : { status: 'unavailable' };
}

/** Queries the place server at `baseUrl`. Without a `baseUrl`, every lookup is `unavailable`. */
export function createHttpPlaceLookup(baseUrl: string | undefined): PlaceLookup {
  return {
    async findPlace({ latitude, longitude, language }, signal) {
      if (!baseUrl) {
        return { status: 'unavailable' };
      }
      const url = `${trimEnd(baseUrl, '/')}/place?lat=${latitude}&lon=${longitude}&lang=${language}`;
      try {
        return await parseResponse(await fetch(url, { signal, credentials: 'omit' }));
      } catch {
        // No network, an abort or a captive portal's HTML. All are normal on the road, so none is reported.
        return { status: 'unavailable' };
      }
    },
  };
}
