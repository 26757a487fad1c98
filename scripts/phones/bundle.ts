import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Platform, run } from './project';

interface SourceMapIndex {
  sections: { map: { sources: string[] } }[];
}

const HERMESC: Partial<Record<string, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Compiles as a release build does. Rejects with the compiler's message. */
export async function compileForHermes(script: string): Promise<void> {
  const hermesc = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  const flags = ['-O', '-w', '-emit-binary', '-out', `${script}.hbc`];
  await run(join('node_modules/hermes-compiler/hermesc', hermesc), [...flags, script]);
}

/** Makes a platform's release bundle, and returns the files in it, as paths from the root. */
export async function bundleAndCompile(platform: Platform): Promise<string[]> {
  const folder = await mkdtemp(join(tmpdir(), 'phone-bundle-'));
  const script = join(folder, `${platform}.js`);
  try {
    await run(process.execPath, [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.ts',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${script}`,
      `--sourcemap-output=${script}.map`,
    ]);
    await compileForHermes(script);
    const index: SourceMapIndex = JSON.parse(await readFile(`${script}.map`, 'utf8'));
    const sources = index.sections.flatMap(section => section.map.sources);
    return sources.map(source => source.replace(/\\/g, '/').replace(/^\//, ''));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The folders of the packages that these files are from. */
export function packagesOf(files: string[]): string[] {
  const folders = files.flatMap(file => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  return [...new Set(folders)];
}

export function standInProblems(files: string[]): string[] {
  const ours = files.filter(file => !file.includes('node_modules/'));
  if (!ours.includes('App.tsx')) {
    return ['The source map does not list App.tsx, so it cannot show what is in the bundle.'];
  }
  return ours
    .filter(file => /^(__tests__|web|scripts)\/|\.web\./.test(file))
    .map(file => `${file} is for tests or the browser, but is in the bundle.`);
}
