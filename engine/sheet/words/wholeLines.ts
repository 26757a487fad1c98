import type { MidiSong } from '../../midi/types';
import { bestOf, shareOf, sumOf } from '../stats';
import { onsetsUpTo, partsOf, type Melody } from './melody';
import { isEnglish, syllableStarts } from './syllabify';
import { firstTick, lastTick, type TimedText } from './timedText';

/** Where the makers of line-timed files put the guide melody. */
const USUAL_MELODY_CHANNEL = 4;
const MIN_FIT = 0.6;
/** A line is shown up to this many beats before its first note, or a little after it. */
const EARLY_BEATS = 4;
const LATE_BEATS = 0.5;

interface Phrase {
  line: TimedText;
  tick: number;
  /** Where its syllables start in its text. */
  starts: number[];
}

export function isTimedByLine(lines: TimedText[]): boolean {
  const isWhole = (line: TimedText) => firstTick(line) === lastTick(line);
  return (
    shareOf(lines, isWhole) > 0.8 && shareOf(lines, ({ text }) => /\S \S|.{8}/.test(text)) > 0.5
  );
}

/** Gives syllables the times of the melody's notes, or spreads them evenly if there is no melody. */
export function timeWholeLines(lines: TimedText[], midi: MidiSong) {
  const english = isEnglish(lines.map(({ text }) => text).join(' '));
  const phrases = lines.map(line => ({
    line,
    tick: firstTick(line),
    starts: syllableStarts(line.text, english),
  }));
  const melody = melodyUnder(phrases, midi);
  const firstNotes = melody ? firstNotesOf(phrases, melody, midi.ticksPerBeat) : [];

  let latest = 0;
  const timed = phrases.map((phrase, i) => {
    const notes = melody?.onsets.slice(firstNotes[i], firstNotes[i + 1]) ?? [];
    const sung = withinReach(notes, phrase.starts.length, midi.ticksPerBeat);
    const ticks =
      sung.length >= phrase.starts.length / 3
        ? onNotes(phrase.starts.length, sung)
        : evenly(phrase, phrases[i + 1]?.tick ?? midi.endTick, midi.ticksPerBeat);
    return withTicks(
      phrase,
      ticks.map(tick => (latest = Math.max(latest, tick))),
    );
  });
  return { lines: timed, melody };
}

/** The channel that has about as many notes under each line as the line has syllables. */
function melodyUnder(phrases: Phrase[], midi: MidiSong): Melody | null {
  const syllables = sumOf(phrases, ({ starts }) => starts.length);
  const fit = (part: Melody) => {
    const agreed = sumOf(phrases, ({ tick, starts }, i) => {
      const notes = onsetsUpTo(part, phrases[i + 1]?.tick ?? Infinity) - onsetsUpTo(part, tick);
      return Math.min(notes, starts.length);
    });
    const bonus = part.channel === USUAL_MELODY_CHANNEL ? 0.15 : 0;
    const chordal = 1 - part.onsets.length / midi.notes[part.channel - 1]!.length;
    const isBass = sumOf(midi.notes[part.channel - 1]!, note => note.pitch - 48) < 0;
    return (
      (2 * agreed) / (syllables + part.onsets.length) + bonus - chordal / 4 - (isBass ? 0.5 : 0)
    );
  };
  const best = bestOf(partsOf(midi, syllables), fit);
  return best && fit(best) > MIN_FIT ? best : null;
}

/**
 * The index of each line's first note. A line appears while the last one may still be sung, so of
 * the notes near its time, this takes those that follow a rest and leave each line its share.
 */
function firstNotesOf(phrases: Phrase[], melody: Melody, beat: number): number[] {
  interface Path {
    note: number;
    cost: number;
    before?: Path;
  }
  const { onsets } = melody;
  let paths: Path[] = [];
  phrases.forEach(({ tick }, i) => {
    const from = onsetsUpTo(melody, tick - LATE_BEATS * beat - 1);
    const to = Math.max(
      onsetsUpTo(melody, tick + EARLY_BEATS * beat),
      onsetsUpTo(melody, tick) + 1,
    );
    const wanted = phrases[i - 1]?.starts.length ?? 0;
    const earlier = paths;
    paths = [];
    for (let note = from; note < to; note++) {
      const onset = onsets[note] ?? tick;
      const rest = Math.min((onset - (onsets[note - 1] ?? -Infinity)) / beat, 2);
      const costAfter = (path: Path) =>
        path.cost + (path.note > note ? 100 : Math.min(Math.abs(note - path.note - wanted), 8));
      const before = bestOf(earlier, path => -costAfter(path));
      const own = Math.abs(onset - tick) / beat - 3 * rest + (onset < tick ? 1 : 0);
      paths.push({ note, before, cost: own + (before ? costAfter(before) : 0) });
    }
  });
  const firstNotes: number[] = [];
  for (let path = bestOf(paths, ({ cost }) => -cost); path; path = path.before) {
    firstNotes.push(path.note);
  }
  return firstNotes.reverse();
}

/** The melody's channel may go on into a solo before the next line is shown. */
function withinReach(notes: number[], syllables: number, beat: number): number[] {
  const end = notes.findIndex(
    (tick, i) => i >= 0.8 * syllables && tick - notes[i - 1]! >= 3 * beat,
  );
  return notes.slice(0, Math.min(end < 0 ? notes.length : end, Math.ceil(1.5 * syllables)));
}

/** Spare syllables share notes evenly. Spare notes are mostly a run on the last syllable. */
function onNotes(syllables: number, notes: number[]): number[] {
  const used = notes.length <= syllables ? notes.length : (notes.length + syllables) / 2;
  return Array.from({ length: syllables }, (_, i) => notes[Math.floor((i * used) / syllables)]!);
}

function evenly({ tick, starts }: Phrase, nextTick: number, beat: number): number[] {
  const step = Math.max(0, Math.min(beat, (0.85 * (nextTick - tick)) / starts.length));
  return starts.map((_, i) => Math.round(tick + i * step));
}

function withTicks({ line, starts }: Phrase, ticks: number[]): TimedText {
  let syllable = 0;
  return {
    text: line.text,
    ticks: line.ticks.map((_, at) => ticks[at === starts[syllable + 1] ? ++syllable : syllable]!),
  };
}
