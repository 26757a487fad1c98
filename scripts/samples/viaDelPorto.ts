import { bassOf, drum, DRUMS, fifthOf, play, strings, voicing, type Hit } from './band';
import { asSolton } from './dialects';
import { CHANNELS, sungTo, type Bar, type Part, type Score, type Span } from './score';

const VERSE = [
  {
    chords: 'Dm | Dm | Gm | Dm',
    tune: 'd4:2 f4:2 a4:2 | a4:3 g4 f4:2 | g4:2 bb4:2 g4:2 | a4:4 r:2',
  },
  {
    chords: 'Gm | Dm | E7 | A7',
    tune: 'bb4:2 a4:2 g4:2 | a4:3 f4 d4:2 | e4:2 g#4:2 b4:2 | a4:4 r:2',
  },
  {
    chords: 'D7 | D7 | Gm | Gm',
    tune: 'a4:2 c5:2 d5:2 | d5:3 c5 a4:2 | bb4:2 a4:2 bb4:2 | g4:4 r:2',
  },
  {
    chords: 'Gm | Dm/A | A7 | Dm',
    tune: 'g4:2 bb4:2 g4:2 | f4:3 e4 d4:2 | e4:2 g4:2 c#4:2 | d4:4 r:2',
  },
];

const TURNING = {
  chords: 'Gm7 | C7 | F | Bb',
  tune: 'd5:4 bb4:2 | c5:4 g4:2 | a4:4 c5:2 | d5:2 bb4:2 r:2',
};

const CHORUS: Part = {
  energy: 3,
  phrases: sungTo(
    [
      TURNING,
      { chords: 'Gm | A7 | Dm | D7', tune: 'bb4:4 g4:2 | a4:4 e4:2 | f4:4 g4:2 | a4:4 r:2' },
      TURNING,
      { chords: 'Gm | Dm/A | A7 | Dm', tune: 'bb4:4 g4:2 | a4:4 f4:2 | e4:4 c#4:2 | d4:6' },
    ],
    [
      'Gi-ra, gi-ra, Via del Por-to,',
      "gi-ra fin-ché not-te c'è;",
      'que-sto tem-po, sem-pre cor-to,',
      'non fi-ni-sce mai con te.',
    ],
  ),
};

const RUN = {
  chords: 'Dm | Dm | Gm | Dm',
  tune: 'a4 d5 f5 e5 d5 c#5 | d5:4 a4:2 | bb4 d5 g5 f5 e5 d5 | f5:4 r:2',
};
const CADENCE = {
  chords: 'Gm | Dm/A | A7 | Dm',
  tune: 'g5 f5 e5 d5 bb4 g4 | a4:2 d5:2 f5:2 | e5 f5 e5 c#5 a4 c#5 | d5:6',
};

const PARTS: Part[] = [
  { energy: 2, phrases: [RUN, CADENCE] },
  {
    energy: 1,
    phrases: sungTo(VERSE, [
      'Scen-de la se-ra su que-sta cit-tà,',
      "l'ul-ti-ma bar-ca tra po-co ver-rà;",
      'sot-to la ten-da del vec-chio caf-fè',
      're-sta la se-dia che ten-go per te.',
    ]),
  },
  {
    energy: 2,
    phrases: sungTo(VERSE, [
      'Suo-na qual-cu-no, sul mo-lo lag-giù,',
      'quel-la can-zo-ne che sai so-lo tu;',
      'pas-sa la gen-te, sor-ri-de co-sì:',
      'tut-te le stra-de fi-ni-sco-no qui.',
    ]),
  },
  CHORUS,
  {
    energy: 3,
    phrases: [
      RUN,
      {
        chords: 'Gm | Dm | E7 | A7',
        tune: 'g5 a5 bb5 a5 g5 e5 | f5:2 a5:2 d5:2 | e5 g#5 b5 g#5 e5 d5 | c#5:2 e5:2 a5:2',
      },
      {
        chords: 'D7 | D7 | Gm | Gm',
        tune: 'f#5 g5 a5 f#5 d5 c5 | a4:2 c5:2 eb5:2 | d5 eb5 d5 bb4 g4 bb4 | d5:4 r:2',
      },
      CADENCE,
    ],
  },
  {
    energy: 2,
    phrases: sungTo(VERSE, [
      'Quan-do do-ma-ni la neb-bia ca-drà,',
      'for-se la na-ve ti ri-por-te-rà;',
      'sen-za do-man-de né tan-ti per-ché,',
      "c'è que-sto val-zer che suo-na per te.",
    ]),
  },
  CHORUS,
  CHORUS,
  { energy: 2, phrases: [RUN, CADENCE] },
];

const offBeats = (eighths: number, velocity: number): Hit[] => [
  [2, eighths, velocity],
  [4, eighths, velocity - 8],
];

function oomPahPah(span: Span, index: number, spans: Span[]) {
  const { root, bass } = span.harmony;
  const restated = index % 2 === 1 && spans[index - 1]?.harmony.bass === bass && bass === root;
  return [
    ...play(CHANNELS.bass, span, [restated ? fifthOf(span) : bassOf(span)], [[0, 3.5, 100]]),
    ...play(CHANNELS.guitar, span, voicing(span, 53), offBeats(1.5, 76)),
    ...(span.energy > 1 ? play(CHANNELS.keys, span, voicing(span, 57), offBeats(1, 60)) : []),
    ...(span.energy === 3 ? strings(span) : []),
  ];
}

function brushes(bar: Bar) {
  if (bar.energy === 1) return drum(bar, DRUMS.pedalHat, 52, [2, 4]);
  return [
    ...drum(bar, DRUMS.kick, 78, [0]),
    ...drum(bar, DRUMS.snare, 66, bar.closesPart ? [2, 3, 4, 5] : [2, 4]),
    ...drum(bar, DRUMS.ride, 54, bar.energy === 3 ? [0, 2, 3, 4] : []),
    ...drum(bar, DRUMS.crash, 62, bar.energy === 3 && bar.opensPart ? [0] : []),
  ];
}

/** An Italian waltz in D minor, in Solton form. */
export const VIA_DEL_PORTO: Score = {
  fileName: 'via-del-porto.mid',
  title: 'Via del Porto',
  bpm: 144,
  beatsPerBar: 3,
  keySignature: { key: -1, scale: 1 },
  parts: PARTS,
  instruments: [
    { name: 'Piano', channel: CHANNELS.keys, program: 0, volume: 88, pan: 44, reverb: 45 },
    { name: 'Bass', channel: CHANNELS.bass, program: 32, volume: 110, pan: 64, reverb: 10 },
    { name: 'Guitar', channel: CHANNELS.guitar, program: 24, volume: 98, pan: 86, reverb: 40 },
    { name: 'Melody', channel: CHANNELS.melody, program: 71, volume: 104, pan: 64, reverb: 55 },
    { name: 'Accordion', channel: CHANNELS.solo, program: 21, volume: 98, pan: 56, reverb: 55 },
    { name: 'Strings', channel: CHANNELS.strings, program: 48, volume: 70, pan: 72, reverb: 75 },
    { name: 'Drums', channel: CHANNELS.drums, program: 40, volume: 100, pan: 64, reverb: 35 },
  ],
  accompany: (spans, bars) => [...spans.flatMap(oomPahPah), ...bars.flatMap(brushes)],
  annotate: asSolton,
};
