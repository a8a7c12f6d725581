import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readMergedManifest } from './readMergedManifest';
import { PROJECT_DIRECTORY, runExpoCommand } from './runExpoCommand';

const EXCLUDED_DIRECTORIES = ['.git', 'android', 'dev', 'node_modules', 'server', 'test-results', 'tests'];

/**
 * Generates the Android project in a temporary copy, with `environment` as the build-time variables, and returns what
 * the tests assert on. Rejects with Expo's error output if the configuration is invalid.
 */
export async function runPrebuild(environment: Record<string, string> = {}) {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'car-dock-prebuild-'));
  const androidDirectory = path.join(workingDirectory, 'android');
  try {
    await cp(PROJECT_DIRECTORY, workingDirectory, {
      recursive: true,
      filter: (sourcePath) => !EXCLUDED_DIRECTORIES.includes(path.relative(PROJECT_DIRECTORY, sourcePath)),
    });
    await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(workingDirectory, 'node_modules'));
    await runExpoCommand(['expo', 'prebuild', '--platform', 'android', '--no-install'], {
      workingDirectory,
      environment,
    });

    return {
      manifest: await readMergedManifest(path.join(androidDirectory, 'app')),
      gradleProperties: await readFile(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
      stylesXml: await readFile(path.join(androidDirectory, 'app/src/main/res/values/styles.xml'), 'utf8'),
    };
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}
