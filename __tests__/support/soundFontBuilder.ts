import type { ByteRanges } from '../../engine/synth/bank/types';

export interface TestZone {
  /** The tone at key 69, before any tuning generator. */
  hertz?: number;
  sampleRate?: number;
  /** A sample with a length plays once; without one it loops. */
  seconds?: number;
  keys?: [number, number];
  velocities?: [number, number];
  /** By SoundFont generator number. */
  generators?: Record<number, number>;
  /** Source, target, amount. */
  modulators?: [number, number, number][];
}

export interface TestPreset {
  /** 128 is the drums'. */
  bank?: number;
  program?: number;
  generators?: Record<number, number>;
  zones?: TestZone[];
}

const SCALE_TUNING = 56;
const LOOP_CYCLES = 44;

const words = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const chunk = (tag: string, ...parts: Buffer[]) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(tag), longs(body.length), body]);
};
const list = (tag: string, ...parts: Buffer[]) => chunk('LIST', Buffer.from(tag), ...parts);
const named = (...fields: Buffer[]) => Buffer.concat([Buffer.alloc(20), ...fields]);
const pairs = (generators: Record<number, number> = {}) =>
  Object.entries(generators).map(([number, value]) => words(Number(number), value));

function sine({ hertz = 440, sampleRate = 44000, seconds }: TestZone): Buffer {
  const length = Math.round(sampleRate * (seconds ?? LOOP_CYCLES / hertz));
  const wave = (_: unknown, i: number) => 16000 * Math.sin((2 * Math.PI * hertz * i) / sampleRate);
  return Buffer.from(Int16Array.from({ length }, wave).buffer);
}

/** An .sf2 of sine tones, whose pitches are easy to measure. A drum sounds alike on every key. */
export function soundFont(
  presets: TestPreset[] = [{}, { bank: 128, zones: [{ hertz: 1000, seconds: 0.4 }] }],
): Uint8Array {
  const table = (): Buffer[] => [];
  // prettier-ignore
  const tables = {
    phdr: table(), pbag: table(), pmod: table(), pgen: table(),
    inst: table(), ibag: table(), imod: table(), igen: table(), shdr: table(),
  };
  const { phdr, pbag, pmod, pgen, inst, ibag, imod, igen, shdr } = tables;
  const samples: Buffer[] = [];
  let frame = 0;
  const openPreset = (program: number, bank: number) => {
    phdr.push(named(words(program, bank, pbag.length), longs(0, 0, 0)));
    pbag.push(words(pgen.length, 0));
    inst.push(named(words(ibag.length)));
  };

  presets.forEach(({ bank = 0, program = 0, generators, zones = [{}] }, index) => {
    openPreset(program, bank);
    pgen.push(...pairs(generators), words(41, index));
    for (const zone of zones) {
      const { keys = [0, 127], velocities = [0, 127], sampleRate = 44000 } = zone;
      ibag.push(words(igen.length, imod.length));
      imod.push(...(zone.modulators ?? []).map(modulator => words(...modulator, 0, 0)));
      igen.push(
        words(43, keys[0] | (keys[1] << 8)),
        words(44, velocities[0] | (velocities[1] << 8)),
        ...pairs({
          [SCALE_TUNING]: bank === 128 ? 0 : 100,
          54: zone.seconds ? 0 : 1,
          ...zone.generators,
        }),
        words(53, shdr.length),
      );
      const data = sine(zone);
      const end = frame + data.length / 2;
      shdr.push(named(longs(frame, end, frame, end, sampleRate), words(69, 0, 1)));
      samples.push(data, Buffer.alloc(92));
      frame = end + 46;
    }
  });
  openPreset(0, 0);
  ibag.push(words(igen.length, imod.length));
  for (const records of [pmod, imod]) records.push(Buffer.alloc(10));
  for (const records of [pgen, igen]) records.push(Buffer.alloc(4));
  shdr.push(Buffer.alloc(46));

  return Uint8Array.from(
    chunk(
      'RIFF',
      Buffer.from('sfbk'),
      list('INFO', chunk('ifil', words(2, 1))),
      list('sdta', chunk('smpl', ...samples)),
      list('pdta', ...Object.entries(tables).map(([tag, records]) => chunk(tag, ...records))),
    ),
  );
}

/** Bytes in memory as a bank's file. `bytesRead` counts what has been asked of it. */
export function rangesOf(bytes: Uint8Array): ByteRanges & { bytesRead: number } {
  return {
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      this.bytesRead += length;
      return bytes.subarray(offset, offset + length);
    },
  };
}
