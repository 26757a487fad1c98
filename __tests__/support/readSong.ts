import { readMidi } from '../../engine/midi/readMidi';
import { chordName } from '../../engine/music/chords';
import { parseKey } from '../../engine/music/keys';
import { attachChords } from '../../engine/sheet/attach';
import { parseSong } from '../../engine/sheet/parseSong';
import type { ChordMark } from '../../engine/sheet/types';
import { midiFile, type MidiBuilder } from './midiBuilder';

/** A file with one drum beat, so that it opens, and then an empty track to write to. */
export const playableFile = () => midiFile().track().note(0, 36, { channel: 10 }).track();

/** Reads a built file, and gives its sheet in forms that are short to assert on. */
export function readSong(file: MidiBuilder, { fileName = 'a.mid', keyOffset = 0 } = {}) {
  const { facts, lines } = parseSong(readMidi(file.bytes()), fileName);
  const nameOf = (chord: ChordMark) =>
    chordName(chord, parseKey(facts.originalKey), keyOffset, 'intl');
  const inBrackets = (chords: ChordMark[]) => chords.map(chord => `[${nameOf(chord)}]`).join('');
  const chords = lines.flatMap(line => line.chords);
  return {
    facts,
    lines,
    words: lines
      .filter(line => !line.instrumental)
      .map(line => line.syllables.map(s => s.text).join('')),
    /** As "Hel@480". */
    syllables: lines.flatMap(line =>
      line.syllables.map(({ text, tick }) => `${text.trim()}@${tick}`),
    ),
    chordNames: chords.map(nameOf),
    chordTicks: chords.map(chord => chord.tick),
    /** Each line, with its chords in brackets before their syllables and "|" after a lead-in. */
    sheet: lines.map(line => {
      const { leadIn, bySyllable } = attachChords(line);
      const sung = line.syllables.map(({ text }, i) => inBrackets(bySyllable[i]) + text).join('');
      return inBrackets(leadIn) + (leadIn.length > 0 && sung ? '|' : '') + sung;
    }),
  };
}
