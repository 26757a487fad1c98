import { countUpTo } from '../../midi/search';
import type { MidiSong, Note } from '../../midi/types';
import { bestOf, shareOf } from '../stats';
import { wordCount } from './letters';
import { toSyllables, type TimedText } from './timedText';

/** The part that follows the words. */
export interface Melody {
  /** 1 to 16. */
  channel: number;
  onsets: number[];
  /** When it first plays. */
  entry: number;
  /** How far, in ticks, a syllable may be from its note. */
  slack: number;
}

const MIN_AGREEMENT = 0.6;
const itself = (tick: number) => tick;

/** Notes struck together, as in a harmony, are one onset. */
function onsetsOf(notes: Note[], slack: number): number[] {
  const onsets: number[] = [];
  let last = -Infinity;
  for (let i = 0; i < notes.length; i++) {
    const { tick } = notes[i]!;
    if (tick - last > slack) onsets.push((last = tick));
  }
  return onsets;
}

/** Every channel that could carry a tune of about this many syllables. */
export function partsOf(midi: MidiSong, syllableCount: number): Melody[] {
  const slack = midi.ticksPerBeat / 8;
  return midi.notes.flatMap((notes, index) => {
    const notesPerSyllable = notes.length / syllableCount;
    if (midi.drums[index] || !(notesPerSyllable > 1 / 3 && notesPerSyllable < 5)) return [];
    return { channel: index + 1, onsets: onsetsOf(notes, slack), entry: notes[0]!.tick, slack };
  });
}

/** The channel whose notes start where the syllables do, and seldom elsewhere. */
export function findMelody(lines: TimedText[], midi: MidiSong): Melody | null {
  const syllableTicks: number[] = [];
  for (const line of lines) toSyllables(line).forEach(({ tick }) => syllableTicks.push(tick));
  if (syllableTicks.length === 0) return null;
  const agreement = ({ onsets, slack }: Melody) => {
    let matched = 0;
    let note = 0;
    for (let i = 0; i < syllableTicks.length; i++) {
      const tick = syllableTicks[i]!;
      while (note < onsets.length && onsets[note]! < tick - slack) note++;
      if (note < onsets.length && onsets[note]! <= tick + slack) matched++;
    }
    return (2 * matched) / (syllableTicks.length + onsets.length);
  };
  const best = bestOf(partsOf(midi, syllableTicks.length), agreement);
  return best && agreement(best) > MIN_AGREEMENT ? best : null;
}

export function onsetsUpTo({ onsets }: Melody, tick: number): number {
  return countUpTo(onsets, tick, itself);
}

export function isOnNotes(line: TimedText, melody: Melody): boolean {
  const isOnNote = ({ tick }: { tick: number }) =>
    onsetsUpTo(melody, tick + melody.slack) > onsetsUpTo(melody, tick - melody.slack - 1);
  const syllables = toSyllables(line);
  // A whole line in one event meets a note only by chance.
  return (
    syllables.length >= Math.min(wordCount(line.text), 3) && shareOf(syllables, isOnNote) >= 0.7
  );
}
