import { type, type Type } from 'arktype';

/** Far above any real name or address. It keeps a file from putting megabytes of text on a tile. */
const MAX_TEXT_LENGTH = 10_000;

interface InclusiveRange {
  min: number;
  max: number;
}

export const textSchema = type.string.atMostLength(MAX_TEXT_LENGTH);

export const packageNameSchema = textSchema.matching(/^[A-Za-z][\w.]*$/);

export function createNumberSchema({ min, max }: InclusiveRange): Type<number> {
  return type.number.atLeast(min).atMost(max);
}

export function createIntegerSchema(range: InclusiveRange): Type<number> {
  return createNumberSchema(range).divisibleBy(1);
}
