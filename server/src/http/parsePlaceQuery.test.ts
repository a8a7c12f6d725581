import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePlaceQuery } from './parsePlaceQuery.ts';

const PARAMETERS = { lat: '52.52', lon: '13.40', lang: 'de' };

for (const [lon, longitude] of [
  ['13.40', 13.4],
  ['-180', -180],
  ['1e-3', 0.001],
  ['5e-324', 0],
]) {
  test(`reads lon=${lon} as ${longitude}`, () => {
    assert.deepEqual(parsePlaceQuery({ ...PARAMETERS, lon }), { latitude: 52.52, longitude, language: 'de' });
  });
}

for (const [name, value, message] of [
  ['lat', undefined, 'lat is required'],
  ['lat', '', 'lat must not be empty'],
  ['lat', ['1', '2'], 'lat must be given only once'],
  ['lat', ' ', 'lat must be a decimal number'],
  ['lat', '52,52', 'lat must be a decimal number'],
  ['lat', '0x10', 'lat must be a decimal number'],
  ['lat', 'NaN', 'lat must be a decimal number'],
  ['lat', '90.001', 'lat must be between -90 and 90'],
  ['lon', '-180.001', 'lon must be between -180 and 180'],
  ['lon', '1e999', 'lon must be between -180 and 180'],
  ['lang', undefined, 'lang is required'],
  ['lang', 'xx', 'lang must be one of auto, en, de, fr, es, it, nl, pt'],
]) {
  test(`rejects ${name}=${JSON.stringify(value)}`, () => {
    assert.throws(() => parsePlaceQuery({ ...PARAMETERS, [name]: value }), { message });
  });
}
