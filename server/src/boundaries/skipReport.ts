const MAX_LISTED_NAME_COUNT = 5;

export interface SkippedFeature {
  skipReason: string;
  /** Present if the feature is a municipality whose geometry was the problem. */
  name?: string;
}

/** The number of skipped features for each reason, and the first of their names. */
export type SkipReport = Record<string, { count: number; names: string[] }>;

export function recordSkip(report: SkipReport, { skipReason, name }: SkippedFeature): void {
  const entry = (report[skipReason] ??= { count: 0, names: [] });
  entry.count += 1;
  if (name !== undefined && entry.names.length < MAX_LISTED_NAME_COUNT) {
    entry.names.push(name);
  }
}

/** Returns one line for each reason. */
export function formatSkipReport(report: SkipReport): string[] {
  return Object.entries(report).map(([reason, { count, names }]) => {
    const listedNames = names.length < count ? [...names, '…'] : names;
    return `Skipped, ${reason}: ${count}` + (names.length > 0 ? ` (${listedNames.join(', ')})` : '');
  });
}
