import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createCollection,
  createFeature,
  createRectangle,
  writeDirectory,
  writeFile,
} from '../../tests/fileFixtures.ts';

import { readBoundaries } from './readBoundaries.ts';

const OSM_TAGS = { boundary: 'administrative', admin_level: '8', name: 'Genève', 'name:de': 'Genf' };
const OSM_RECORD = JSON.stringify(createFeature(OSM_TAGS));
const WOF_PROPERTIES = { 'wof:placetype': 'locality', 'wof:name': 'Genève', 'name:deu_x_preferred': ['Genf'] };
const GENEVA = { name: 'Genève', translations: { de: 'Genf' } };

function readNames(inputPath, options) {
  return Array.fromAsync(readBoundaries({ inputPath, ...options }), ({ geometry, ...result }) => result);
}

for (const [format, fileName, content] of [
  ['a sequence', 'a.geojsonl', `${OSM_RECORD}\n`],
  ['a sequence with record separators', 'a.geojsonseq', `\x1e${OSM_RECORD}\n`],
  ['a sequence with a byte order mark, CRLF and blank lines', 'a.geojsonl', `\ufeff${OSM_RECORD}\r\n\r\n`],
  ['a FeatureCollection', 'a.geojson', createCollection(createFeature(OSM_TAGS))],
  ['a feature without a type', 'a.geojson', createCollection({ ...createFeature(OSM_TAGS), type: undefined })],
  ['a single feature', 'a.geojson', OSM_RECORD],
]) {
  test(`reads ${format}`, async () => {
    assert.deepEqual(await readNames(writeFile(fileName, content)), [GENEVA]);
  });
}

for (const [problem, content] of [
  ['truncated', `{"features":[${OSM_RECORD},`],
  ['not UTF-8', Buffer.from(OSM_RECORD, 'latin1')],
  ['not JSON', '<osm version="0.6">'],
]) {
  test(`rejects a file that is ${problem}`, async () => {
    await assert.rejects(readNames(writeFile('a.geojson', content)), /Cannot read .*a\.geojson as UTF-8 GeoJSON/);
  });
}

test('takes the name from the chosen property', async () => {
  const file = writeFile('a.geojson', createFeature({ name: '67043', nom: 'Bischheim' }));

  assert.deepEqual(await readNames(file, { nameProperty: 'nom' }), [{ name: 'Bischheim', translations: {} }]);
});

test('removes padding and control characters from a name', async () => {
  const file = writeFile('a.geojson', createFeature({ name: ' La\nWantzenau\0\0' }));

  assert.deepEqual(await readNames(file), [{ name: 'La Wantzenau', translations: {} }]);
});

test('reads the chosen admin levels', async () => {
  const file = writeFile('a.geojsonl', createFeature({ ...OSM_TAGS, admin_level: '7' }));

  assert.deepEqual(await readNames(file, { adminLevels: [6, 7] }), [GENEVA]);
});

for (const [skipReason, feature] of [
  ['admin_level is 2, not 8', createFeature({ ...OSM_TAGS, admin_level: '2' })],
  ['not tagged boundary=administrative', createFeature({ ...OSM_TAGS, boundary: 'historic' })],
  ['no name', createFeature({ ...OSM_TAGS, name: ' ' })],
  ['no property "name" (found: code, nom)', createFeature({ code: '67043', nom: 'Bischheim' })],
  ['not a polygon with numeric coordinates', createFeature(OSM_TAGS, { type: 'Point', coordinates: [6, 46] })],
  ['coordinates are not WGS 84 longitude and latitude', createFeature(OSM_TAGS, createRectangle(5e6, 4e5, 6e6, 5e5))],
  ['not split at the antimeridian', createFeature(OSM_TAGS, createRectangle(-17, 179.9, -16, -179.9))],
  ['not a GeoJSON feature', null],
]) {
  test(`skips a feature with the reason: ${skipReason}`, async () => {
    assert.partialDeepStrictEqual(await readNames(writeFile('a.geojson', createCollection(feature))), [{ skipReason }]);
  });
}

test('names a municipality that is skipped for its geometry', async () => {
  const [skipped] = await readNames(writeFile('a.geojson', createFeature(OSM_TAGS, null)));

  assert.equal(skipped.name, 'Genève');
});

for (const [title, properties, expected] of [
  ['reads an unchecked', { 'mz:is_current': -1, 'edtf:deprecated': 'uuuu', 'wof:superseded_by': [] }, GENEVA],
  ['skips a superseded', { 'wof:superseded_by': [7] }, { skipReason: 'no longer current' }],
  ['skips a deprecated', { 'edtf:deprecated': '2019-05-01' }, { skipReason: 'no longer current' }],
  ['skips a former', { 'mz:is_current': 0 }, { skipReason: 'no longer current' }],
  ['skips an alternate', { 'src:alt_label': 'quattroshapes' }, { skipReason: 'alternate geometry' }],
  ["skips a county's", { 'wof:placetype': 'county' }, { skipReason: 'place type is county' }],
]) {
  test(`${title} Who's On First record`, async () => {
    const record = createFeature({ ...WOF_PROPERTIES, ...properties });

    assert.deepEqual(await readNames(writeDirectory({ 'data/101/1/1011.geojson': record, 'README.md': '' })), [
      expected,
    ]);
  });
}
