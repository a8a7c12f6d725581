import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getCellId, getDistanceKm, getUnitVector } from '../places/grid.ts';

import { listTownCandidates } from './listTownCandidates.ts';

function createCoordinateArbitrary(centerDeg) {
  return fc.noBias(fc.integer({ min: -6000, max: 6000 })).map((offset) => centerDeg + offset / 10_000);
}

function getBestScore(towns, position) {
  const scores = towns
    .map((town) => ({ ...town, distanceKm: getDistanceKm(getUnitVector(town), getUnitVector(position)) }))
    .filter((town) => town.distanceKm <= 50)
    .map((town) => town.distanceKm / town.weight);
  return Math.min(...scores);
}

for (const [region, latitude, longitude] of [
  ['around the origin', 0, 0],
  ['in the Arctic', 78, 15],
  ['across the antimeridian', -17, 180],
]) {
  test(`keeps the best town for every position ${region}`, () => {
    const coordinates = {
      latitude: createCoordinateArbitrary(latitude),
      longitude: createCoordinateArbitrary(longitude).map((value) => ((value + 180) % 360) - 180),
    };
    const town = fc.record({ ...coordinates, weight: fc.integer({ min: 10, max: 250 }) });

    const property = fc.property(
      fc.array(town, { maxLength: 30, size: 'max' }),
      fc.record(coordinates),
      (towns, position) => {
        const candidates = [...listTownCandidates(towns)].filter(({ cellId }) => cellId === getCellId(position));
        assert.equal(getBestScore(candidates, position), getBestScore(towns, position));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 150 });
  });
}
