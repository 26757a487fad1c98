import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { ANDROID_APP, IOS_APP } from './project';

const ICON_FONT = 'MaterialDesignIcons.ttf';
const FOLDERS = ['samples', 'bank'];

export interface NativeProjects {
  xcodeProject: string;
  infoPlist: string;
  appGradle: string;
}

export const readNativeProjects = (): NativeProjects => ({
  xcodeProject: readFileSync(`${IOS_APP}.xcodeproj/project.pbxproj`, 'utf8'),
  infoPlist: readFileSync(`${IOS_APP}/Info.plist`, 'utf8'),
  appGradle: readFileSync(`${ANDROID_APP}/build.gradle`, 'utf8'),
});

/** Follows the Resources phase to its build files, and those to the paths that they refer to. */
function xcodeResources(project: string): string[] {
  const field = (id: string, name: string) =>
    project.match(new RegExp(`^\\t\\t${id} .*\\b${name} = "?([^"; ]+)`, 'm'))?.[1] ?? '';
  const phase = project.match(/isa = PBXResourcesBuildPhase;[^)]*/)?.[0] ?? '';
  return (phase.match(/\b[0-9A-F]{24}\b/g) ?? []).map(id => field(field(id, 'fileRef'), 'path'));
}

export function assetProblems({ xcodeProject, infoPlist, appGradle }: NativeProjects): string[] {
  const fonts = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
  const resources = xcodeResources(xcodeProject);
  const wanted = [...FOLDERS, ...fonts.map(font => `fonts/${font}`)].map(p => `../assets/${p}`);
  const listedFonts = infoPlist.match(/<key>UIAppFonts<\/key>\s*<array>(.*?)<\/array>/s)?.[1] ?? '';
  const packsAssets = /^\s*main\.assets\.srcDirs \+= \['\.\.\/\.\.\/assets'\]/m.test(appGradle);
  return [
    ...wanted.filter(path => !resources.includes(path)).map(path => `Xcode does not pack ${path}.`),
    ...resources
      .filter(path => !existsSync(`ios/${path}`))
      .map(path => `Xcode packs ${path}, which does not exist.`),
    ...[...fonts, ICON_FONT]
      .filter(font => !listedFonts.includes(`<string>${font}</string>`))
      .map(font => `Info.plist does not list ${font}.`),
    ...(packsAssets ? [] : ['Gradle does not pack assets/.']),
  ];
}
