import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { contractProblems } from './contract';
import { type Platform, run, sourceFiles } from './project';

/** The packages that a native build links, each with the classes that it registers with Expo. */
export type Links = Map<string, string[]>;

interface ExpoModule {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
}

async function autolinking(command: string, platform: string) {
  const tool = require.resolve('expo/bin/autolinking');
  return JSON.parse(await run(process.execPath, [tool, command, '--platform', platform, '--json']));
}

/** Asks the same two commands that the Podfile and settings.gradle ask. */
export async function linksOf(platform: Platform): Promise<Links> {
  const [expo, reactNative]: [{ modules: ExpoModule[] }, { dependencies: object }] =
    await Promise.all([
      autolinking('resolve', platform === 'ios' ? 'apple' : platform),
      autolinking('react-native-config', platform),
    ]);
  const links: Links = new Map(Object.keys(reactNative.dependencies).map(name => [name, []]));
  for (const { packageName, modules = [], projects = [] } of expo.modules) {
    links.set(packageName, [
      ...modules.map(module => module.class),
      ...projects.flatMap(project => project.modules.map(module => module.classifier)),
    ]);
  }
  return links;
}

function isDefined(registered: string, sources: string[]): boolean {
  const [, kotlinPackage, name] = registered.match(/^(?:\w+::|(.*)\.)?(\w+)$/) ?? [];
  return sources.some(
    source =>
      new RegExp(`\\bclass ${name} ?: Module\\b`).test(source) &&
      (!kotlinPackage || source.includes(`package ${kotlinPackage}\n`)),
  );
}

function problemsOfModule(folder: string, platform: Platform, classes: string[]): string[] {
  const typescript = readFileSync(`${folder}/index.ts`, 'utf8');
  if (!existsSync(`${folder}/${platform}`)) {
    return typescript.includes('requireOptionalNativeModule<') ? [] : ['has no native code'];
  }
  const paths = sourceFiles(`${folder}/${platform}`, /\.(swift|kt)$/);
  const sources = paths.map(path => readFileSync(path, 'utf8'));
  return [
    ...(classes.length > 0 ? [] : ['is not linked']),
    ...classes.filter(name => !isDefined(name, sources)).map(name => `lacks the class ${name}`),
    ...contractProblems(typescript, sources.join('\n')),
  ];
}

export function moduleProblems(platform: Platform, links: Links, modules = 'modules'): string[] {
  return readdirSync(modules, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .flatMap(({ name }) =>
      problemsOfModule(`${modules}/${name}`, platform, links.get(name) ?? []).map(
        problem => `${name} ${problem}.`,
      ),
    );
}

/** A library in the bundle whose native half was left out would fail as the app starts. */
export function libraryProblems(packages: string[], links: Links): string[] {
  return packages
    .filter(folder => existsSync(`${folder}/android/build.gradle`))
    .map(folder => folder.replace(/.*node_modules\//, ''))
    .filter(name => !links.has(name))
    .map(name => `${name} is in the bundle but not linked.`);
}
