/** A request that returns sooner was resolved by Android: a dialog takes longer to appear and be dismissed. */
const MIN_DIALOG_DURATION_MS = 750;

/** Runs `request` and infers from its duration whether the user saw a dialog, which Android does not report. */
export async function showSystemDialog(request: () => Promise<void>): Promise<{ wasShown: boolean }> {
  const startMs = performance.now();
  await request();
  return { wasShown: performance.now() - startMs >= MIN_DIALOG_DURATION_MS };
}
