import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

interface CommandOptions {
  workingDirectory?: string;
  environment?: Record<string, string>;
}

/** Runs one of Expo's executables offline and without `.env`. Returns its output, or rejects with its error output. */
export async function runExpoCommand(
  [executableName, ...commandArguments]: string[],
  { workingDirectory = PROJECT_DIRECTORY, environment }: CommandOptions = {},
): Promise<string> {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', executableName);
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, {
    cwd: workingDirectory,
    // Inherits nothing else, so that the build settings in a developer's shell cannot change the result.
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      TMPDIR: process.env.TMPDIR,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
  });
  return stdout;
}

export async function runAutolinking(command: 'resolve' | 'verify' | 'react-native-config') {
  return JSON.parse(await runExpoCommand(['expo-modules-autolinking', command, '--platform', 'android', '--json']));
}
