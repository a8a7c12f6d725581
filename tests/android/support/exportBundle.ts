import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCommand } from './runExpoCommand';

/** Exports the Android bundle as a release does. Without a source map, the bytecode would hold debug information. */
export async function exportBundle() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'car-dock-export-'));
  try {
    await runExpoCommand(['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
    return { bytecode: readFileSync(bundlePath), sourceMap: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
