import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { checkMidiSize, readMidi } from '../engine/midi/readMidi';
import { parseSong } from '../engine/sheet/parseSong';
import { sheetAsText } from './sheet/asText';

const USAGE = 'Usage: npm run -s sheet -- [--json] FILE...';

function open(file: string) {
  // npm runs scripts from the project's root, wherever the user stands.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error('There is no such file.');
  if (!stats.isFile()) throw new Error('This is not a file.');
  checkMidiSize(stats.size);
  const midi = readMidi(new Uint8Array(readFileSync(path)));
  return { midi, song: parseSong(midi, basename(file)) };
}

function print(file: string, asJson: boolean): void {
  try {
    const { midi, song } = open(file);
    const { warning, ...facts } = song.facts;
    const record = {
      file,
      ticksPerBeat: midi.ticksPerBeat,
      warning,
      song: facts,
      lines: song.lines,
    };
    console.log(asJson ? JSON.stringify(record) : `${sheetAsText(song, midi.bars)}\n`);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    if (asJson) console.log(JSON.stringify({ file, error: cause }));
    else console.error(`${file}: ${cause}`);
    process.exitCode = 1;
  }
}

// A reader such as `head` may leave before the sheet ends.
process.stdout.on('error', () => process.exit());

const args = process.argv.slice(2);
const files = args.filter(arg => arg !== '--json');
if (files.length === 0 || files.some(arg => arg.startsWith('--'))) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  for (const file of files) print(file, args.includes('--json'));
}
