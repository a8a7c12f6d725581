export interface PlaceQuery {
  latitude: number;
  longitude: number;
  /** An ISO 639-1 code, or `auto` for the main language of the country. */
  language: string;
}

export interface Place {
  /** Null if no town is near. */
  name: string | null;
  /** ISO 3166 alpha-2 code, or null on the open sea. */
  countryCode: string | null;
}

export type PlaceResult =
  { status: 'success'; place: Place } | { status: 'rateLimited'; retryAfterMs: number } | { status: 'unavailable' };

export interface PlaceLookup {
  /** Never rejects: a failed or aborted request resolves as `unavailable`. */
  findPlace: (query: PlaceQuery, signal: AbortSignal) => Promise<PlaceResult>;
}
