import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compileForHermes, packagesOf, standInProblems } from '../../scripts/phones/bundle';
import { licenceList, licenceProblems } from '../../scripts/phones/licences/list';
import { libraryProblems, moduleProblems } from '../../scripts/phones/linking';
import { assetProblems, readNativeProjects } from '../../scripts/phones/packedAssets';
import { syntaxProblems } from '../../scripts/phones/syntax';

const SWIFT = 'midi-ports/ios/MidiPortsModule.swift';
const KOTLIN =
  'midi-ports/android/src/main/java/com/midibackingtrackplayer/midiports/MidiPortsModule.kt';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'phone-checks-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

describe('the syntax check', () => {
  test.each([
    [SWIFT, 'Name("MidiPorts")', 'Name("MidiPorts"'],
    [SWIFT, 'public func definition', 'public func func definition'],
    [SWIFT, /\}\n$/, ''],
    [KOTLIN, 'Name("MidiPorts")', 'Name("MidiPorts)'],
    [KOTLIN, 'manager: MidiManager)', 'manager MidiManager)'],
    [KOTLIN, /\}\n$/, ''],
  ])('passes %s, and fails it without %s', (path, good, bad) => {
    const source = readFileSync(`modules/${path}`, 'utf8');
    expect(syntaxProblems(path, source)).toEqual([]);
    expect(syntaxProblems(path, source.replace(good, bad))).not.toEqual([]);
  });
});

describe('the module check', () => {
  const CLASSES = {
    ios: 'MidiPorts::MidiPortsModule',
    android: 'com.midibackingtrackplayer.midiports.MidiPortsModule',
  };
  const check = (platform, classes = [CLASSES[platform]]) =>
    moduleProblems(platform, new Map([['midi-ports', classes]]), folder).join('\n');
  const edit = (path, from, to) =>
    writeFileSync(join(folder, path), readFileSync(join(folder, path), 'utf8').replace(from, to));

  beforeEach(() => cpSync('modules/midi-ports', join(folder, 'midi-ports'), { recursive: true }));

  describe.each([
    ['ios', SWIFT],
    ['android', KOTLIN],
  ])('on %s', (platform, path) => {
    test('passes the real module', () => expect(check(platform)).toBe(''));

    test.each([
      ['Name("MidiPorts")', 'Name("Midi")', 'lacks the name MidiPorts'],
      ['Function("now")', 'Function("time")', 'lacks the method now'],
      ['Function("now")', '// Function("now")', 'lacks the method now'],
      ['Function("now")', 'AsyncFunction("now")', 'undeclared async method now'],
      [', atMs: Double', '', 'lacks the method send of 2'],
      ['Events("onPortsChanged", ', 'Events(', 'lacks the event onPortsChanged'],
      ['sendEvent("onBytes"', 'sendEvent("onData"', 'lacks the sending of onBytes'],
      ['class MidiPortsModule', 'class PortsModule', 'lacks the class'],
    ])('notices %s turned into %s', (from, to, problem) => {
      edit(path, from, to);
      expect(check(platform)).toContain(problem);
    });

    test('notices a module that is not linked', () => {
      expect(check(platform, [])).toBe('midi-ports is not linked.');
    });

    test('allows a missing platform only where TypeScript expects that', () => {
      rmSync(join(folder, 'midi-ports', platform), { recursive: true });
      expect(check(platform)).toBe('midi-ports has no native code.');
      edit('midi-ports/index.ts', /requireNativeModule/g, 'requireOptionalNativeModule');
      expect(check(platform)).toBe('');
    });

    test('compares the fields of records, and error codes', () => {
      cpSync('modules/network-share', join(folder, 'network-share'), { recursive: true });
      edit('network-share/index.ts', 'domain: string', 'realm: string');
      edit('network-share/index.ts', 'ERR_NOT_FOUND', 'ERR_MISSING');
      expect(check(platform)).toContain('network-share lacks the field realm.');
      expect(check(platform)).toContain('network-share has an undeclared error ERR_NOT_FOUND.');
    });
  });

  test('notices a Kotlin class in another package than the registered one', () => {
    edit(KOTLIN, 'package com.midibackingtrackplayer.midiports', 'package com.example');
    expect(check('android')).toContain('lacks the class');
  });
});

describe('the bundle checks', () => {
  const APP = ['App.tsx', 'platform/store.ts', 'node_modules/some-library/index.web.js'];

  test('pass the app alone', () => expect(standInProblems(APP)).toEqual([]));

  test.each(['platform/store.web.ts', '__tests__/support/share.ts', 'web/main.tsx'])(
    'refuse %s',
    file => expect(standInProblems([...APP, file])).toEqual([expect.stringContaining(file)]),
  );

  test('do not pass a file list that they cannot read', () => {
    expect(standInProblems(APP.map(file => `/elsewhere/${file}`))).toHaveLength(1);
  });

  test('notice a native library that is bundled but not linked', () => {
    const packages = packagesOf(['node_modules/expo-font/a.js', 'node_modules/fuse.js/a.js']);
    expect(libraryProblems(packages, new Map([['expo-font', []]]))).toEqual([]);
    expect(libraryProblems(packages, new Map())).toEqual([
      'expo-font is in the bundle but not linked.',
    ]);
  });

  test('fail on a script that Hermes cannot compile', async () => {
    const script = join(folder, 'bundle.js');
    writeFileSync(script, 'var pattern = /a/g;');
    await expect(compileForHermes(script)).resolves.toBeUndefined();
    writeFileSync(script, 'var here = import.meta.url;');
    await expect(compileForHermes(script)).rejects.toThrow(/error/);
  });
});

test.each([
  ['xcodeProject', /\t+\w+ \/\* bank in Resources \*\/,\n/, '', 'does not pack ../assets/bank'],
  ['xcodeProject', '../assets/samples;', '../assets/songs;', 'songs, which does not exist'],
  ['infoPlist', 'Roboto-Light.ttf', 'Roboto.ttf', 'does not list Roboto-Light.ttf'],
  ['infoPlist', 'MaterialDesignIcons.ttf', 'Icons.ttf', 'does not list MaterialDesignIcons.ttf'],
  ['appGradle', 'main.assets', '// main.assets', 'Gradle does not pack'],
])('the asset check notices a change to %s (%s)', (file, from, to, problem) => {
  const projects = readNativeProjects();
  expect(assetProblems(projects)).toEqual([]);
  const changed = { ...projects, [file]: projects[file].replace(from, to) };
  expect(assetProblems(changed).join('\n')).toContain(problem);
});

describe('the licence list', () => {
  const without = licenceList([], []);
  const withFuse = licenceList(['node_modules/fuse.js/dist/fuse.cjs'], []);

  test('has the text of what is bundled, and of the sound bank', () => {
    const find = start => withFuse.find(item => item.name.startsWith(start));
    expect(find('fuse.js ')).toMatchObject({
      licence: 'Apache-2.0',
      text: expect.stringContaining('Apache License'),
    });
    expect(find('GeneralUser').text).toContain('License v2.0');
    expect(find('SMBClient').text).toMatch(/Kishikawa.*Permission is hereby granted/s);
    expect(find('SMBClient').text).not.toContain('<year>');
  });

  test('names the licence of a package that declares it the old way', () => {
    expect(licenceList(['node_modules/base-64/base64.js'], [])).toContainEqual(
      expect.objectContaining({ name: expect.stringMatching(/^base-64 /), licence: 'MIT' }),
    );
  });

  test('is out of date once a library comes or goes', () => {
    expect(licenceProblems(withFuse, withFuse)).toEqual([]);
    expect(licenceProblems(withFuse, without)).toEqual([expect.stringContaining('fuse.js')]);
    expect(licenceProblems(without, withFuse)).toEqual([expect.stringContaining('fuse.js')]);
  });
});
