/** Each quality as we store it, with what its other spellings come to after `simplify`. */
const QUALITIES: Record<string, string[]> = {
  '': ['M'],
  m: [],
  '5': [],
  '6': ['M6', 'add6'],
  m6: [],
  '6/9': ['6add9'],
  'm6/9': ['m6add9'],
  '7': [],
  maj7: ['Δ'],
  m7: [],
  'm(maj7)': [],
  'm(maj9)': ['mM79'],
  m7b5: ['ø', 'ø7', 'm7m5', 'm75'],
  dim: ['mb5'],
  dim7: [],
  aug: ['#5', '+'],
  'm#5': [],
  '6#5': [],
  '7#5': ['aug7', '+7', '7aug', '7aug5'],
  '7b5': [],
  'maj7#5': ['M7aug'],
  maj7b5: [],
  '(b5)': [],
  sus4: ['sus', '4'],
  'm(add4)': ['m4'],
  sus2: ['2', 'sus9'],
  '7sus4': ['7sus', 'sus47', 'sus7', '47', '74'],
  add9: ['add2'],
  'm(add9)': [],
  '9': ['79'],
  maj9: ['M79'],
  m9: ['m79'],
  '7b9': ['b9'],
  '7sus4(b9)': ['47b9'],
  '7#9': ['#9'],
  '11': ['711'],
  m11: ['m711', 'm47'],
  '#11': [],
  '7#11': [],
  'maj7#11': [],
  '13': ['713', '7add13'],
  '7b13': [],
  '13#11': ['79#1113'],
  alt: ['7alt'],
};

const REWRITES: [RegExp, string][] = [
  [/th/g, ''],
  [/^\s*(?:[Mm]in|MIN|mi|-)/, 'm'],
  [/[Mm]aj|MAJ|[Mm]a(?=\d)|Δ(?=\d)/g, 'M'],
  [/aum/, 'aug'],
  [/^\s*[o°º]/, 'dim'],
  // To Italian players "7+" is the major seventh.
  [/7[+#M](?!\d)/, 'M7'],
  // A ninth that is set apart, with no seventh before it, is an added one.
  [/^(m?)\s*[(/]9\)?$/, '$1add9'],
  // An alteration may follow its number, and may be written as a sign.
  [/(5|9|11|13)([#b+-])(?!\d)/g, '$2$1'],
  [/\+(?=5|9|11)/g, '#'],
  [/-(?=5|9|13)/g, 'b'],
  [/[\s()/,_]/g, ''],
];

function simplify(suffix: string): string {
  return REWRITES.reduce((text, [pattern, to]) => text.replace(pattern, to), suffix);
}

const BY_SPELLING = new Map(
  Object.entries(QUALITIES).flatMap(([quality, others]) =>
    [simplify(quality), ...others].map(spelling => [spelling, quality]),
  ),
);

/** The one spelling of a chord's suffix. An unknown suffix is kept as written. */
export function normalQuality(suffix: string): string {
  const written = suffix.trim();
  if (Object.hasOwn(QUALITIES, written)) return written;
  return BY_SPELLING.get(simplify(written)) ?? written;
}

export const hasMinorThird = (quality: string) => /^(m(?!aj)|dim)/.test(quality);

/** The semitones above the root of a chord's three main notes. */
export function triadOf(quality: string): number[] {
  const third = /sus2/.test(quality) ? 2 : /sus/.test(quality) ? 5 : hasMinorThird(quality) ? 3 : 4;
  const fifth = /dim|b5/.test(quality) ? 6 : /aug|#5/.test(quality) ? 8 : 7;
  return [0, third, fifth];
}
