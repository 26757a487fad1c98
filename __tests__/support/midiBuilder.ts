export const BEAT = 480;
export const BAR = 4 * BEAT;

/** A string is written one byte per character (Windows-1252 for Western letters). */
type Data = string | ArrayLike<number>;

interface Track {
  id: string;
  events: { tick: number; bytes: number[] }[];
}

const dataBytes = (data: Data): number[] =>
  typeof data === 'string' ? Array.from(data, letter => letter.charCodeAt(0)) : Array.from(data);

const bigEndian = (value: number, size: number) =>
  Array.from({ length: size }, (_, i) => (value >>> (8 * (size - 1 - i))) & 0xff);

function quantity(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift(0x80 | (rest & 0x7f));
  return bytes;
}

/** Bytes from their hex, such as "43 7B 01". */
export const hex = (text: string) => text.split(' ').map(byte => parseInt(byte, 16));

export const chunk = (id: string, body: number[]) =>
  dataBytes(id).concat(bigEndian(body.length, 4), body);

const XF_TYPES = (
  ',6,maj7,maj7#11,add9,maj9,6/9,aug,m,m6,m7,m7b5,m(add9),m9,m11,m(maj7),m(maj9),dim,dim7,7,' +
  '7sus4,7b5,9,7#11,13,7b9,7b13,7#9,maj7#5,7#5,1+8,5,sus4,sus2'
).split(',');

/** Yamaha's four bytes for a name such as "F#m7/A" or "N.C.". */
export function yamahaChord(name: string): number[] {
  if (name === 'N.C.') return [0x31, 0x22, 0x7f, 0x7f];
  const [, root, quality, bass] = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/.exec(name)!;
  const note = ([letter, accidental]: string) =>
    (accidental === '#' ? 0x40 : accidental === 'b' ? 0x20 : 0x30) + ' CDEFGAB'.indexOf(letter);
  if (!XF_TYPES.includes(quality)) throw new Error(`XF has no chord type "${quality}"`);
  return [note(root), XF_TYPES.indexOf(quality), bass ? note(bass) : 0x7f, 0x7f];
}

/**
 * Writes a MIDI file. Every event takes its tick first, in any order; those on one tick keep the
 * order of the calls. Channels are 1 to 16.
 *
 *     midiFile().tempo(0, 100).note(0, 60).track().lyric(0, 'Hi ').xfChord(0, 'Am').bytes()
 */
export class MidiBuilder {
  private readonly tracks: Track[] = [{ id: 'MTrk', events: [] }];

  constructor(private readonly header: { division?: number; format?: number } = {}) {}

  /** Later events go to a new track, or to a chunk such as XFKM that is laid out like one. */
  track(id = 'MTrk') {
    this.tracks.push({ id, events: [] });
    return this;
  }

  raw(tick: number, bytes: number[]) {
    this.tracks[this.tracks.length - 1].events.push({ tick: Math.round(tick), bytes });
    return this;
  }

  meta(tick: number, type: number, data: Data) {
    return this.raw(tick, [0xff, type].concat(quantity(data.length), dataBytes(data)));
  }

  /** `data` runs from the manufacturer's id to the closing F7, without the F0. */
  sysEx(tick: number, data: Data) {
    return this.raw(tick, [0xf0].concat(quantity(data.length), dataBytes(data)));
  }

  tempo(tick: number, bpm: number) {
    return this.meta(tick, 0x51, bigEndian(Math.round(60_000_000 / bpm), 3));
  }

  timeSignature(tick: number, beats: number, unit: number) {
    return this.meta(tick, 0x58, [beats, Math.log2(unit), 24, 8]);
  }

  /** Sharps are positive and flats negative. */
  keySignature(tick: number, accidentals: number, minor = false) {
    return this.meta(tick, 0x59, [accidentals & 0xff, minor ? 1 : 0]);
  }

  note(tick: number, pitch: number, { length = BEAT, channel = 1, velocity = 100 } = {}) {
    this.raw(tick, [0x8f + channel, pitch, velocity]);
    return this.raw(tick + length, [0x7f + channel, pitch, 0]);
  }

  program(tick: number, channel: number, program: number) {
    return this.raw(tick, [0xbf + channel, program]);
  }

  controller(tick: number, channel: number, controller: number, value: number) {
    return this.raw(tick, [0xaf + channel, controller, value]);
  }

  /** From −8192 to 8191. */
  pitchBend(tick: number, channel: number, bend: number) {
    return this.raw(tick, [0xdf + channel, (bend + 8192) & 0x7f, (bend + 8192) >> 7]);
  }

  text(tick: number, text: Data) {
    return this.meta(tick, 0x01, text);
  }

  trackName(text: Data) {
    return this.meta(0, 0x03, text);
  }

  lyric(tick: number, text: Data) {
    return this.meta(tick, 0x05, text);
  }

  /** Lyric events at even steps. */
  lyrics(tick: number, syllables: Data[], step = BEAT) {
    syllables.forEach((text, i) => this.lyric(tick + i * step, text));
    return this;
  }

  /** Text events at even steps, as a .kar file has its words. */
  texts(tick: number, syllables: Data[], step = BEAT) {
    syllables.forEach((text, i) => this.text(tick + i * step, text));
    return this;
  }

  marker(tick: number, text: Data) {
    return this.meta(tick, 0x06, text);
  }

  cue(tick: number, text: Data) {
    return this.meta(tick, 0x07, text);
  }

  xfChord(tick: number, name: string) {
    return this.meta(tick, 0x7f, [0x43, 0x7b, 0x01, ...yamahaChord(name)]);
  }

  bytes(): Uint8Array {
    const count = this.tracks.filter(({ id }) => id === 'MTrk').length;
    const { division = BEAT, format = count > 1 ? 1 : 0 } = this.header;
    const header = [format, count, division].flatMap(field => bigEndian(field, 2));
    const chunks = this.tracks.flatMap(({ id, events }) => {
      const sorted = [...events].sort((a, b) => a.tick - b.tick);
      const body = sorted.flatMap(({ tick, bytes }, i) =>
        quantity(tick - (sorted[i - 1]?.tick ?? 0)).concat(bytes),
      );
      return chunk(id, body.concat(0, 0xff, 0x2f, 0));
    });
    return Uint8Array.from(chunk('MThd', header).concat(chunks));
  }
}

export const midiFile = (header?: { division?: number; format?: number }) =>
  new MidiBuilder(header);
