import type pg from 'pg';

const BATCH_CHARACTER_COUNT = 2_000_000;

/** Runs `statement` once for each batch of `rows`, which it receives as a JSON array in `$1`. */
export async function insertRows(
  client: pg.Client,
  statement: string,
  rows: Iterable<object> | AsyncIterable<object>,
): Promise<void> {
  let batch: string[] = [];
  let characterCount = 0;

  async function flushBatch(): Promise<void> {
    await client.query(statement, [`[${batch.join(',')}]`]);
    batch = [];
    characterCount = 0;
  }

  for await (const row of rows) {
    const json = JSON.stringify(row);
    batch.push(json);
    characterCount += json.length;
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      await flushBatch();
    }
  }
  await flushBatch();
}
