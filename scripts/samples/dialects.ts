import {
  accidentalOf,
  CHANNELS,
  LETTERS,
  type Harmony,
  type Placed,
  type Span,
  type SungSyllable,
} from './score';

// midi-file writes one byte per character.
const lyric = (tick: number, text: string): Placed => [
  tick,
  { deltaTime: 0, type: 'lyrics', text: Buffer.from(text).toString('latin1') },
];

const yamaha = (tick: number, ...data: number[]): Placed => [
  tick,
  { deltaTime: 0, type: 'sequencerSpecific', data: [0x43, 0x7b, ...data] },
];

const XF_TYPES = { '': 0x00, m: 0x08, '7': 0x13, m7: 0x0a, sus4: 0x20 };
const XF_NONE = 0x7f;
const xfNote = (note: string) => ((3 + accidentalOf(note)) << 4) | (LETTERS.indexOf(note[0]!) + 1);

export function asXf(spans: Span[], syllables: SungSyllable[]): Placed[] {
  return [
    yamaha(0, 0x00, ...Buffer.from('XF02'), 0x00, 0x1a),
    [0, { deltaTime: 0, type: 'cuePoint', text: `$Lyrc:${CHANNELS.melody}:0:L1` }],
    ...spans.map(({ tick, harmony: { root, quality, bass } }) =>
      yamaha(tick, 0x01, xfNote(root), XF_TYPES[quality], xfNote(bass), XF_NONE),
    ),
    ...syllables.map(({ tick, text, closesWord, closesLine }) =>
      lyric(tick, text + (closesWord ? '^' : '') + (closesLine ? '/' : '')),
    ),
  ];
}

const SOLFEGE = ['DO', 'RE', 'MI', 'FA', 'SOL', 'LA', 'SI'];
const solfege = (note: string) => SOLFEGE[LETTERS.indexOf(note[0]!)] + note.slice(1);

const soltonName = ({ root, quality, bass }: Harmony) =>
  solfege(root) + quality.replace(/^m/, '-') + (bass === root ? '' : `/${solfege(bass)}`);

export function asSolton(spans: Span[], syllables: SungSyllable[]): Placed[] {
  return [
    ...spans.map(({ tick, harmony }) => lyric(tick, `%${soltonName(harmony)}`)),
    ...syllables.map(({ tick, text, opensLine, closesWord }) =>
      lyric(tick, (opensLine ? '<' : '') + text + (closesWord ? ' ' : '')),
    ),
  ];
}
