import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

// Paths are from the project's root, where npm runs its scripts.
export const IOS_APP = 'ios/MidiBackingTrackPlayer';
export const ANDROID_APP = 'android/app';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** What a native build leaves among the sources. */
const BUILD_OUTPUT = ['Pods', 'build', '.gradle', '.cxx'];

export function sourceFiles(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) {
      return BUILD_OUTPUT.includes(entry.name) ? [] : sourceFiles(path, pattern);
    }
    return pattern.test(entry.name) ? [path] : [];
  });
}

/** Returns what the program prints. Expo's tools are kept off the network. */
export async function run(program: string, args: string[]): Promise<string> {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1' };
  const { stdout } = await promisify(execFile)(program, args, { env, maxBuffer: Infinity });
  return stdout;
}
