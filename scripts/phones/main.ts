// Checks all that can be checked of the phone builds without Xcode or the Android SDK.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { bundleAndCompile, packagesOf, standInProblems } from './bundle';
import { LICENCE_FILE, licenceList, licenceProblems } from './licences/list';
import { libraryProblems, type Links, linksOf, moduleProblems } from './linking';
import { assetProblems, readNativeProjects } from './packedAssets';
import { PLATFORMS, sourceFiles } from './project';
import { syntaxProblems } from './syntax';

const read = (path: string) => readFileSync(path, 'utf8');

function report(check: string, problems: string[]) {
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${check}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

async function main() {
  const { values } = parseArgs({ options: { 'write-licences': { type: 'boolean' } } });

  const native = ['modules', ...PLATFORMS].flatMap(folder => sourceFiles(folder, /\.(swift|kt)$/));
  report(
    `${native.length} Swift and Kotlin files parse`,
    native.flatMap(path => syntaxProblems(path, read(path))),
  );
  report('both projects pack the fonts, samples and bank', assetProblems(readNativeProjects()));

  const bundled: string[] = [];
  const linked: Links[] = [];
  for (const platform of PLATFORMS) {
    const links = await linksOf(platform);
    report(`${platform}: our modules are linked as declared`, moduleProblems(platform, links));
    const files = await bundleAndCompile(platform);
    console.log(`ok   ${platform}: Metro bundles ${files.length} files and Hermes compiles them`);
    report(`${platform}: no stand-in is in the bundle`, standInProblems(files));
    report(`${platform}: bundled libraries are linked`, libraryProblems(packagesOf(files), links));
    bundled.push(...files);
    linked.push(links);
  }

  const licences = licenceList(bundled, linked);
  if (values['write-licences']) {
    writeFileSync(LICENCE_FILE, `${JSON.stringify(licences, null, 2)}\n`);
  }
  report(`${LICENCE_FILE} is current`, licenceProblems(licences, JSON.parse(read(LICENCE_FILE))));
}

main().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
