import { readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import { BAR, BEAT, midiFile } from './midiBuilder';

export function songOf(title, bytes) {
  const midi = readMidi(bytes);
  return { title, file: { name: `${title}.mid`, bytes }, midi, ...parseSong(midi, title) };
}

/** A file in C with a note on every beat of `bars` bars. */
export function backing(bars) {
  const file = midiFile().tempo(0, 120).keySignature(0, 0);
  for (let beat = 0; beat < 4 * bars; beat++) {
    file.note(beat * BEAT, [60, 64, 67, 72][beat % 4], { length: BEAT / 2 });
  }
  return file;
}

/** Four bars of intro, then "Verse n goes on" in each bar, two seconds to a bar. */
export function countingSong() {
  const file = backing(44);
  for (let bar = 0; bar < 44; bar++) {
    file.xfChord(bar * BAR, ['C', 'Am', 'F', 'G7'][bar % 4]);
    if (bar >= 4) file.lyrics(bar * BAR, ['Verse ', `${bar - 3} `, 'goes ', 'on\r']);
  }
  return songOf('Counting', file.bytes());
}

/** Wide chords on thin syllables, a crowd of chords on one, long words and crowded bars. */
export function awkwardSong() {
  const file = backing(24);
  const crowd = ['F#m7b5/C', 'Bbmaj7#11', 'G#m(maj9)/D#', 'Eb7sus4', 'A7b13', 'Dbdim7', 'E', 'C'];
  const chords = (tick, step) => crowd.forEach((name, i) => file.xfChord(tick + i * step, name));
  chords(0, BEAT / 2);
  chords(BAR, BEAT);
  file.lyrics(4 * BAR, ['I ', 'i', 'mi', 'ta', 'te ', 'a ', 'li', 'ly\r']);
  chords(4 * BAR, BEAT);
  file.lyrics(6 * BAR, ['to', 'geth', 'er\r'], BEAT / 2);
  chords(6 * BAR + BEAT, BEAT / 2);
  file.lyrics(8 * BAR, ['Un', 'wel', 'com', 'ing', 'ness', 'es ', 'Mmmmmmmmmmmmmmmm\r']);
  chords(8 * BAR, BEAT);
  file.lyrics(10 * BAR, ['Of', 'fi', 'cial ', 'waf', 'fle, ', 'pi\xf9 ', 'WAVY ', 'Toy\r']);
  chords(10 * BAR + 100, 2 * BEAT);
  return songOf('Awkward', file.bytes());
}

export async function openBuilt(app, song) {
  await app.addFiles([song.file]);
  await app.openSong(song.title);
}
