import { chordOf, NO_CHORD } from './chords';
import { LETTER_NAMES, LETTER_PITCHES, pitchClass } from './pitch';
import { normalQuality } from './qualities';
import type { Chord } from './types';

export type NoteNames = 'letters' | 'italian' | 'german';

const NO_CHORD_NAME = /^(n\.\s?c\.?|no\s?chord)$/i;
const KNOWN_SUFFIX =
  /^(?:[Mm]aj|MAJ|[Mm]in|MIN|mi|[Mm]a(?=\d)|dim|au[gm]|sus|add|alt|th|1[13]|[245679mM#b+\-()/,_ø°ºΔ ]|^o)*$/;
const SIGNS: Record<string, string | undefined> = { '♯': '#', '♭': 'b' };
const LONGEST_NAME = 32;

const pitchesOf = (names: string[]) => new Map(names.map((name, i) => [name, LETTER_PITCHES[i]!]));

function grammar(root: string, pitches: Map<string, number>) {
  const note = `(${root})([#bB]?)`;
  // The slash brings a bass only before a note's name: in "6/9" and "7/b9" it joins extensions.
  const pattern = new RegExp(`^${note}(.*?)(?:\\s*[/|]\\s*${note}( .*)?)?$`);
  return { pattern, pitches };
}

const GRAMMARS = {
  letters: grammar('[A-Ga-g]', pitchesOf(LETTER_NAMES.intl)),
  italian: grammar(
    'DO|RE|MI|FA|SOL|LA|SI|[Dd]o|[Rr]e|[Mm]i|[Ff]a|[Ss]ol|[Ll]a|[Ss]i',
    pitchesOf(LETTER_NAMES.italian),
  ),
  german: grammar('[A-H]', pitchesOf(LETTER_NAMES.intl).set('B', 10).set('H', 11)),
};

export interface ChordReading {
  chord: Chord;
  /** False when only the root was understood: "Chorus" is C with the unknown suffix "horus". */
  isWhole: boolean;
}

export function parseChord(name: string, noteNames: NoteNames = 'letters'): ChordReading | null {
  const text = name.trim().replace(/\s+|[♯♭]/g, sign => SIGNS[sign] ?? ' ');
  if (NO_CHORD_NAME.test(text)) return { chord: NO_CHORD, isWhole: true };

  const { pattern, pitches } = GRAMMARS[noteNames];
  const match = text.length <= LONGEST_NAME && pattern.exec(text);
  if (!match) return null;
  const [, root = '', rootSign, middle = '', bass, bassSign, end = ''] = match;
  const suffix = middle + end;
  const bassPitch = bass ? pitchIn(pitches, bass, bassSign) : null;
  // Some programs give minor chords a small letter; any other small letter is just a letter.
  const isRootClear = !/^[a-g]$/.test(root) || /^[mø]|^o/.test(suffix);
  const isKnown = KNOWN_SUFFIX.test(suffix);
  const quality = isKnown ? normalQuality(suffix) : suffix.trim();
  return {
    chord: chordOf(pitchIn(pitches, root, rootSign), quality, bassPitch),
    isWhole: isRootClear && isKnown,
  };
}

function pitchIn(pitches: Map<string, number>, note: string, sign?: string): number {
  return pitchClass(pitches.get(note.toUpperCase())! + (sign === '#' ? 1 : sign ? -1 : 0));
}

/**
 * Reads a song's chord names together, because one alone can be ambiguous: "Do7" is C7 in Italian
 * and D diminished in letters. The naming that makes sense of more of them wins.
 */
export function parseChordNames(names: string[], namings: NoteNames[]): (ChordReading | null)[] {
  const distinct = [...new Set(names)];
  let best = new Map<string, ChordReading | null>();
  let bestCount = -1;
  for (const naming of namings) {
    if (naming === 'german' && distinct.some(name => name.includes('Bb'))) continue;
    const readings = distinct.map(name => parseChord(name, naming));
    const count = readings.filter(reading => reading?.isWhole).length;
    if (count > bestCount) {
      bestCount = count;
      best = new Map(distinct.map((name, i) => [name, readings[i] ?? null]));
    }
    if (count === distinct.length) break;
  }
  return names.map(name => best.get(name) ?? null);
}
