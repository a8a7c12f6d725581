import { createReadStream } from 'node:fs';
import { glob } from 'node:fs/promises';
import path from 'node:path';
import { type Duplex, PassThrough, pipeline, Readable } from 'node:stream';

import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';

import { getErrorMessage, OperatorError } from '../errors.ts';
import { readJsonFile } from '../readJsonFile.ts';

/** RFC 8142 puts this character before each record of a sequence. */
const RECORD_SEPARATOR = '\x1e';

/** Streams a GeoJSON sequence, with or without record separators. */
export function readFeatureSequence(file: string): AsyncGenerator<unknown, number> {
  return readValues(file, [streamValues.withParserAsStream({ streamValues: false })]);
}

/** Streams a FeatureCollection. A file without one is read as bare features. */
export async function* readFeatureCollection(file: string): AsyncGenerator {
  const featureCount = yield* readValues(file, [
    pick.withParserAsStream({ filter: 'features', jsonStreaming: true, streamValues: false }),
    streamArray.asStream(),
  ]);
  if (featureCount === 0) {
    yield* readFeatureSequence(file);
  }
}

/** Reads a directory tree that holds one feature in each `.geojson` file. */
export async function* readFeatureDirectory(directory: string): AsyncGenerator {
  for await (const file of glob('**/*.geojson', { cwd: directory })) {
    yield await readJsonFile(path.join(directory, file));
  }
}

function readText(file: string): Readable {
  const text = Readable.toWeb(createReadStream(file)).pipeThrough(new TextDecoderStream('utf-8', { fatal: true }));
  return Readable.from(text).map((chunk: string) => chunk.replaceAll(RECORD_SEPARATOR, '\n'));
}

async function* readValues(file: string, parsers: Duplex[]): AsyncGenerator<unknown, number> {
  const items = new PassThrough({ objectMode: true });
  // An error in any stage reaches the loop below, so the callback has nothing to do.
  pipeline([readText(file), ...parsers, items], () => undefined);
  let valueCount = 0;
  try {
    for await (const { value } of items) {
      valueCount += 1;
      yield value;
    }
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${file} as UTF-8 GeoJSON (features read: ${valueCount}): ${getErrorMessage(error)}`,
    );
  }
  return valueCount;
}
