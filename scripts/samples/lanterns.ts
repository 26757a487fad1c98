import { bassOf, drum, DRUMS, fifthOf, play, strings, voicing, type Hit } from './band';
import { asXf } from './dialects';
import { CHANNELS, sungTo, type Bar, type Part, type Score, type Span } from './score';

const VERSE = [
  { chords: 'C | G/B', tune: 'c4 | e4:2 f4 g4:3 e4:2 | d4:2 e4 d4:4 r' },
  { chords: 'Am | Em', tune: 'd4 | c4:2 d4 e4:3 a4:2 | g4:2 e4 e4:4 r' },
  { chords: 'F | C/E', tune: 'e4 | f4:2 g4 a4:3 c5:2 | c5:2 a4 g4:4 r' },
  { chords: 'Dm7 | Gsus4 G', tune: 'g4 | a4:2 g4 f4:3 e4:2 | d4:2 c4 d4:4 r' },
].map(phrase => ({ ...phrase, pickup: 1 }));

const CHORUS: Part = {
  energy: 3,
  phrases: sungTo(
    [
      { chords: 'F | G', tune: 'a4 b4 c5:4 c5 a4 | b4:2 d5:2 b4:3 r' },
      { chords: 'C G/B | Am', tune: 'e5:3 c5 d5:2 b4:2 | c5:2 b4 a4:4 r' },
      { chords: 'F | C/E', tune: 'a4:2 a4 c5:3 a4:2 | g4:2 e4 g4:4 r' },
      { chords: 'Dm7 G7 | C', tune: 'f4:3 a4 g4:2 f4:2 | e4:2 d4 c4:4 r' },
    ],
    [
      'Let them go, let the lan-terns go,',
      'o-ver wa-ter dark and slow;',
      'ev-ery light we leave be-hind',
      'is a way back home to find.',
    ],
  ),
};

const HOOK = { chords: 'C | G/B', tune: 'g4:2 c5 d5 e5:3 c5 | d5:3 b4 g4:4' };

const PARTS: Part[] = [
  { energy: 1, phrases: [HOOK, { chords: 'Am | F G', tune: 'a4:2 b4 c5 e5:3 c5 | a4:3 c5 b4:4' }] },
  {
    energy: 1,
    phrases: sungTo(VERSE, [
      "The fer-ry's gone, the tide is low,",
      'the gulls have set-tled for the night;',
      'a-long the wall the neigh-bours go',
      'with pa-per, wire and can-dle-light.',
    ]),
  },
  {
    energy: 2,
    phrases: sungTo(VERSE, [
      'My fa-ther taught me how to fold',
      'a cor-ner so it keeps the flame,',
      'and how to stand out in the cold',
      'and give each lit-tle boat a name.',
    ]),
  },
  CHORUS,
  {
    energy: 2,
    phrases: sungTo(VERSE, [
      "To-mor-row there'll be nets to mend",
      'and rain a-gainst the kitch-en door,',
      "but now they're drift-ing round the bend",
      "and no one's lone-ly an-y-more.",
    ]),
  },
  CHORUS,
  {
    energy: 3,
    phrases: [
      HOOK,
      { chords: 'Am | Em', tune: 'r a4 c5 d5 e5:2 g5 e5 | d5 e5:3 b4:3 r' },
      { chords: 'F | C/E', tune: 'a4 c5 f5 g5 a5:3 g5 | e5:2 d5 c5 g4:3 r' },
      { chords: 'Dm7 | Gsus4 G', tune: 'f4 a4 c5 e5 d5:2 c5 a4 | c5:3 d5 b4:2 a4 g4' },
    ],
  },
  CHORUS,
  {
    energy: 1,
    phrases: [
      { chords: 'F | C/E', tune: 'a4:2 c5 d5 f5:3 e5 | e5:3 c5 g4:4' },
      { chords: 'Dm7 G7 | C', tune: 'f4:2 a4 c5 b4:2 d5:2 | c5:8' },
    ],
  },
];

const PIANO: Record<Span['energy'], Hit[]> = {
  1: [[0, 8, 56]],
  2: [
    [0, 3, 64],
    [3, 5, 56],
  ],
  3: [0, 2, 4, 6].map(at => [at, 2, at % 4 === 0 ? 74 : 64]),
};
const STRUM = [0, 2, 3, 5, 6, 7].map((at): Hit => [at, at === 0 || at === 3 ? 2 : 1, 70 - at * 2]);
const PICKING_ORDER = [0, 1, 2, 3, 1, 2, 3, 2];

function guitar(span: Span) {
  const chord = voicing(span, 52);
  if (span.energy === 3) return play(CHANNELS.guitar, span, chord, STRUM);
  const notes = [...chord, chord[0]! + 12];
  return PICKING_ORDER.flatMap((string, at) =>
    play(CHANNELS.guitar, span, [notes[string]!], [[at, 2, at % 4 === 0 ? 72 : 60]]),
  );
}

function bass(span: Span) {
  if (span.energy === 1) return play(CHANNELS.bass, span, [bassOf(span)], [[0, 8, 76]]);
  return [
    ...play(
      CHANNELS.bass,
      span,
      [bassOf(span)],
      [
        [0, 3, 96],
        [3, 1, 78],
        [4, 3, 90],
      ],
    ),
    ...play(CHANNELS.bass, span, [fifthOf(span)], [[7, 1, 74]]),
  ];
}

function drums(bar: Bar) {
  if (bar.energy === 1) return drum(bar, DRUMS.hat, 44, [0, 2, 4, 6]);
  const full = bar.energy === 3;
  const eighths = [0, 1, 2, 3, 4, 5, 6, 7].slice(0, bar.closesPart ? 5 : 8);
  return [
    ...drum(bar, DRUMS.kick, 92, [0, 3, 4]),
    ...drum(bar, full ? DRUMS.snare : DRUMS.rim, 84, bar.closesPart ? [2, 5, 5.5] : [2, 6]),
    ...drum(bar, full ? DRUMS.ride : DRUMS.hat, 64, eighths),
    ...drum(bar, DRUMS.tambourine, 56, full ? [2, 6] : []),
    ...drum(bar, DRUMS.crash, 80, full && bar.opensPart ? [0] : []),
    ...drum(bar, DRUMS.highTom, 88, bar.closesPart ? [6, 6.5] : []),
    ...drum(bar, DRUMS.lowTom, 98, bar.closesPart ? [7, 7.5] : []),
  ];
}

/** An English ballad in C, in Yamaha XF form. */
export const LANTERNS: Score = {
  fileName: 'lanterns.mid',
  title: 'Lanterns',
  bpm: 96,
  beatsPerBar: 4,
  keySignature: { key: 0, scale: 0 },
  parts: PARTS,
  instruments: [
    { name: 'Piano', channel: CHANNELS.keys, program: 0, volume: 96, pan: 48, reverb: 45 },
    { name: 'Bass', channel: CHANNELS.bass, program: 33, volume: 100, pan: 64, reverb: 5 },
    { name: 'Guitar', channel: CHANNELS.guitar, program: 25, volume: 90, pan: 88, reverb: 40 },
    { name: 'Melody', channel: CHANNELS.melody, program: 73, volume: 104, pan: 64, reverb: 55 },
    { name: 'Sax', channel: CHANNELS.solo, program: 65, volume: 94, pan: 70, reverb: 60 },
    { name: 'Strings', channel: CHANNELS.strings, program: 49, volume: 78, pan: 56, reverb: 75 },
    { name: 'Drums', channel: CHANNELS.drums, program: 0, volume: 100, pan: 64, reverb: 30 },
  ],
  accompany: (spans, bars) => [
    ...spans.flatMap(span => [
      ...play(CHANNELS.keys, span, voicing(span, 57), PIANO[span.energy]),
      ...guitar(span),
      ...bass(span),
      ...(span.energy > 1 ? strings(span) : []),
    ]),
    ...bars.flatMap(drums),
  ],
  annotate: asXf,
};
