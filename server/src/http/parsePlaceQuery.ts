import type { PlaceQuery } from '../places/findPlace.ts';
import { LANGUAGES, type RequestedLanguage } from '../places/languages.ts';

/** Stricter than `Number`, which also accepts blanks, `0x10` and `Infinity`. */
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const REQUESTED_LANGUAGES: RequestedLanguage[] = ['auto', ...LANGUAGES];

export type QueryParameters = Record<string, string | string[] | undefined>;

/** Its message names the parameter and omits the value, which may be a coordinate. */
class ParameterError extends Error {
  readonly statusCode = 400;
}

export function parsePlaceQuery(parameters: QueryParameters): PlaceQuery {
  return {
    latitude: parseCoordinate(parameters, 'lat', 90),
    longitude: parseCoordinate(parameters, 'lon', 180),
    language: parseLanguage(parameters),
  };
}

function parseCoordinate(parameters: QueryParameters, name: string, limitDeg: number): number {
  const text = getParameter(parameters, name);
  if (!DECIMAL_PATTERN.test(text)) {
    throw new ParameterError(`${name} must be a decimal number`);
  }
  const valueDeg = Number(text);
  if (Math.abs(valueDeg) > limitDeg) {
    throw new ParameterError(`${name} must be between -${limitDeg} and ${limitDeg}`);
  }
  // Rounds to about a centimeter. PostgreSQL raises an underflow error on arithmetic with a value such as 5e-324.
  return Math.round(valueDeg * 1e7) / 1e7;
}

function parseLanguage(parameters: QueryParameters): RequestedLanguage {
  const text = getParameter(parameters, 'lang');
  const language = REQUESTED_LANGUAGES.find((candidate) => candidate === text);
  if (language === undefined) {
    throw new ParameterError(`lang must be one of ${REQUESTED_LANGUAGES.join(', ')}`);
  }
  return language;
}

function getParameter(parameters: QueryParameters, name: string): string {
  const value = parameters[name];
  if (value === undefined) {
    throw new ParameterError(`${name} is required`);
  }
  if (Array.isArray(value)) {
    throw new ParameterError(`${name} must be given only once`);
  }
  if (value === '') {
    throw new ParameterError(`${name} must not be empty`);
  }
  return value;
}
