import { collectTranslations, type Language, type Translations } from '../places/languages.ts';

import type { SkippedFeature } from './skipReport.ts';

const WOF_PLACE_TYPES = ['locality', 'localadmin'];
const WOF_LANGUAGE_CODES = { en: 'eng', de: 'deu', fr: 'fra', es: 'spa', it: 'ita', nl: 'nld', pt: 'por' };
const MAX_LISTED_PROPERTY_COUNT = 20;

export type Properties = Record<string, unknown>;
export type ParsedNames = { name: string; translations: Translations } | SkippedFeature;

export function parseWhosOnFirstNames(properties: Properties): ParsedNames {
  if ('src:alt_label' in properties) {
    return { skipReason: 'alternate geometry' };
  }

  const placeType = normalizeText(properties['wof:placetype']);
  if (placeType === null) {
    return { skipReason: "not a Who's On First place record" };
  }
  if (!WOF_PLACE_TYPES.includes(placeType)) {
    return { skipReason: `place type is ${placeType}` };
  }

  const isSuperseded = getFirstElement(properties['wof:superseded_by']) !== undefined;
  // An unknown date is written as "uuuu" or left empty.
  const isDeprecated = /^\d/.test(normalizeText(properties['edtf:deprecated']) ?? '');
  // An `mz:is_current` of -1 means unverified, which applies to cities as large as Cologne.
  if (properties['mz:is_current'] === 0 || isSuperseded || isDeprecated) {
    return { skipReason: 'no longer current' };
  }

  return buildNames(properties['wof:name'], (language) =>
    getFirstElement(properties[`name:${WOF_LANGUAGE_CODES[language]}_x_preferred`]),
  );
}

export function parseOpenStreetMapNames(properties: Properties, adminLevels: number[]): ParsedNames {
  if (properties.boundary !== 'administrative') {
    return { skipReason: 'not tagged boundary=administrative' };
  }

  const adminLevel = Number(properties.admin_level);
  if (!adminLevels.includes(adminLevel)) {
    return { skipReason: `admin_level is ${adminLevel || 'missing'}, not ${adminLevels.join(' or ')}` };
  }
  return buildNames(properties.name, (language) => properties[`name:${language}`]);
}

export function parsePlainNames(properties: Properties, nameProperty: string): ParsedNames {
  if (!Object.hasOwn(properties, nameProperty)) {
    const propertyNames = Object.keys(properties).slice(0, MAX_LISTED_PROPERTY_COUNT).join(', ') || 'none';
    return { skipReason: `no property "${nameProperty}" (found: ${propertyNames})` };
  }
  return buildNames(properties[nameProperty], (language) => properties[`name:${language}`]);
}

function buildNames(rawName: unknown, getRawTranslation: (language: Language) => unknown): ParsedNames {
  const name = normalizeText(rawName);
  if (name === null) {
    return { skipReason: 'no name' };
  }
  return { name, translations: collectTranslations((language) => normalizeText(getRawTranslation(language))) };
}

/** Returns one line of text that PostgreSQL can store, or null if `value` is blank or not a string. */
function normalizeText(value: unknown): string | null {
  if (typeof value !== 'string') {
    return null;
  }
  const line = value.replaceAll(/[\s\p{Control}]+/gu, ' ').trim();
  return line === '' ? null : line.toWellFormed().normalize();
}

function getFirstElement(value: unknown): unknown {
  return Array.isArray(value) ? value[0] : undefined;
}
