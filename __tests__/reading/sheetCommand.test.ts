import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BAR } from '../support/midiBuilder';
import { playableFile } from '../support/readSong';

const folder = mkdtempSync(join(tmpdir(), 'sheet-'));
const [song, page] = [join(folder, 'Gulls - Tide.mid'), join(folder, 'page.mid')];
const sheet = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/sheet.ts', ...args], {
    encoding: 'utf8',
  });

beforeAll(() => {
  const file = playableFile().lyrics(2 * BAR, ['Low ', 'ti', 'de']);
  file
    .xfChord(0, 'C')
    .xfChord(2 * BAR + 480, 'Fmaj7')
    .xfChord(2 * BAR + 960, 'C');
  writeFileSync(song, file.bytes());
  writeFileSync(page, '<html>');
});
afterAll(() => rmSync(folder, { recursive: true }));

test('prints chords over words, and names a file that it cannot read', () => {
  const { stdout, stderr, status } = sheet(page, song);
  expect(stdout.trim().split('\n')).toEqual([
    'Tide - Gulls',
    'xf, key of C, 120 BPM, 0:05',
    '',
    '| C | % |',
    '    Fmaj7 C',
    'Low ti----de',
  ]);
  expect(stderr).toContain(`${page}: This is not a MIDI file.`);
  expect(status).toBe(1);
});

test('prints one line of JSON for each file', () => {
  const [read, refused] = sheet('--json', song, page)
    .stdout.trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(read).toMatchObject({
    file: song,
    ticksPerBeat: 480,
    warning: null,
    song: { title: 'Tide' },
  });
  expect(read.lines[1].syllables[0]).toEqual({ tick: 2 * BAR, text: 'Low ' });
  expect(refused).toEqual({ file: page, error: 'This is not a MIDI file.' });
});
