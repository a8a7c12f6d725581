import { statSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import { OperatorError } from '../errors.ts';
import type { Area } from '../places/areas.ts';

import { parseGeometry } from './parseGeometry.ts';
import {
  type ParsedNames,
  parseOpenStreetMapNames,
  parsePlainNames,
  parseWhosOnFirstNames,
  type Properties,
} from './parseNames.ts';
import { readFeatureCollection, readFeatureDirectory, readFeatureSequence } from './readFeatures.ts';
import type { SkippedFeature } from './skipReport.ts';

/** The level of municipalities in most countries. */
const DEFAULT_ADMIN_LEVELS = [8];
const SEQUENCE_EXTENSIONS = ['.geojsonl', '.geojsons', '.geojsonseq', '.jsonl', '.jsonseq', '.ndjson'];

const featureSchema = type({ 'properties?': 'Record<string, unknown> | null', geometry: 'unknown' });

export interface BoundaryInput {
  inputPath: string;
  /** Makes any file plain GeoJSON, with the name in this property. */
  nameProperty?: string;
  adminLevels?: number[];
}

interface BoundaryFormat {
  readFeatures: (inputPath: string) => AsyncIterable<unknown>;
  parseNames: (properties: Properties) => ParsedNames;
}

/** Yields, for each feature of the input, its municipality or the reason why it is not one. */
export async function* readBoundaries(input: BoundaryInput): AsyncGenerator<Area | SkippedFeature> {
  const format = selectFormat(input);
  for await (const feature of format.readFeatures(input.inputPath)) {
    yield parseFeature(feature, format);
  }
}

function selectFormat({ inputPath, nameProperty, adminLevels = DEFAULT_ADMIN_LEVELS }: BoundaryInput): BoundaryFormat {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (stats === undefined) {
    throw new OperatorError(`${inputPath} does not exist.`);
  }
  const isSequence = SEQUENCE_EXTENSIONS.includes(path.extname(inputPath).toLowerCase());
  const readFile = isSequence ? readFeatureSequence : readFeatureCollection;

  return {
    readFeatures: stats.isDirectory() ? readFeatureDirectory : readFile,
    parseNames(properties) {
      if (nameProperty !== undefined) {
        return parsePlainNames(properties, nameProperty);
      }
      if (stats.isDirectory()) {
        return parseWhosOnFirstNames(properties);
      }
      // osmium also writes FeatureCollections, whose countries and counties must not become municipalities.
      if (isSequence || 'boundary' in properties) {
        return parseOpenStreetMapNames(properties, adminLevels);
      }
      return parsePlainNames(properties, 'name');
    },
  };
}

function parseFeature(feature: unknown, format: BoundaryFormat): Area | SkippedFeature {
  if (!featureSchema.allows(feature)) {
    return { skipReason: 'not a GeoJSON feature' };
  }
  const names = format.parseNames(feature.properties ?? {});
  if ('skipReason' in names) {
    return names;
  }
  const geometry = parseGeometry(feature.geometry);
  return 'skipReason' in geometry ? { ...geometry, name: names.name } : { ...names, geometry };
}
