import {
  type Cell,
  getCellId,
  getCellRadiusKm,
  getDistanceKm,
  getUnitVector,
  listCellsInRange,
  MAX_TOWN_DISTANCE_KM,
  splitCell,
  type UnitVector,
} from '../places/grid.ts';

import type { Town } from './buildTowns.ts';

/** Each level of quartering a cell tightens the bounds, and so removes more of the towns that never win. */
const SPLIT_DEPTH = 3;

type LocatedTown = Town & { vector: UnitVector };
type TownCandidate = Town & UnitVector & { cellId: number };

/**
 * Yields, cell by cell, the towns that can have the lowest distance / weight of their country somewhere in the cell.
 * Only towns that provably cannot are left out, so searching a cell's candidates equals searching all towns.
 */
export function* listTownCandidates(towns: Town[]): Generator<TownCandidate> {
  for (const countryTowns of Map.groupBy(towns, (town) => town.countryCode).values()) {
    for (const [cellId, { cell, townsInRange }] of groupByCell(countryTowns)) {
      for (const { vector, ...town } of selectCandidates(townsInRange, cell, SPLIT_DEPTH)) {
        yield { ...town, ...vector, cellId };
      }
    }
  }
}

function groupByCell(towns: Town[]): Map<number, { cell: Cell; townsInRange: LocatedTown[] }> {
  const groups = new Map<number, { cell: Cell; townsInRange: LocatedTown[] }>();
  for (const town of towns) {
    const locatedTown = { ...town, vector: getUnitVector(town) };
    for (const cell of listCellsInRange(town)) {
      const cellId = getCellId(cell);
      const group = groups.get(cellId) ?? { cell, townsInRange: [] };
      group.townsInRange.push(locatedTown);
      groups.set(cellId, group);
    }
  }
  return groups;
}

function selectCandidates(towns: LocatedTown[], cell: Cell, splitDepth: number): LocatedTown[] {
  const candidates = removeDominatedTowns(towns, cell);
  if (splitDepth === 0 || candidates.length <= 2) {
    return candidates;
  }
  return [...new Set(splitCell(cell).flatMap((quarter) => selectCandidates(candidates, quarter, splitDepth - 1)))];
}

/** A town is dominated if its best score in `cell` is worse than the worst score of a town in range of all of it. */
function removeDominatedTowns(towns: LocatedTown[], cell: Cell): LocatedTown[] {
  const center = getUnitVector(cell);
  const radiusKm = getCellRadiusKm(cell);

  let guaranteedScore = Infinity;
  for (const town of towns) {
    const farthestKm = getDistanceKm(town.vector, center) + radiusKm;
    if (farthestKm <= MAX_TOWN_DISTANCE_KM) {
      guaranteedScore = Math.min(guaranteedScore, farthestKm / town.weight);
    }
  }

  return towns.filter((town) => {
    const nearestKm = getDistanceKm(town.vector, center) - radiusKm;
    return nearestKm <= MAX_TOWN_DISTANCE_KM && nearestKm / town.weight <= guaranteedScore;
  });
}
