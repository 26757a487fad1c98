import { defaultGenerators, GEN, GENERATOR_COUNT, INSTRUMENT_ONLY } from './generators';
import { actsAtNoteOn, DEFAULT_MODULATORS, overridden } from './modulators';
import type { Chunk } from './riff';
import type { ByteRanges, Clip, Range, Region } from './types';
import { zonesOf, type Table, type Zone, type ZoneTables } from './zones';

const SAMPLE = {
  start: 20,
  end: 24,
  loopStart: 28,
  loopEnd: 32,
  rate: 36,
  key: 40,
  correction: 41,
  type: 44,
};
const IN_ROM = 0x8000;
const LOOPED = 1;
const MIDDLE_C = 60;
/** The hardware that banks are voiced for applies only this share of a zone's attenuation. */
const ATTENUATION_SCALE = 0.4;

/** Works out presets' regions from a bank's tables. Zones that point nowhere are passed over. */
export class RegionReader {
  private readonly clips = new Map<string, Clip>();
  private readonly instrumentZones = new Map<number, Zone[]>();

  constructor(
    private readonly file: ByteRanges,
    private readonly sampleData: Chunk,
    private readonly presets: ZoneTables,
    private readonly instruments: ZoneTables,
    private readonly samples: Table,
  ) {}

  regionsOf(preset: number): Region[] {
    return zonesOf(this.presets, preset).flatMap(outer => {
      const zones = this.instrumentZones.get(outer.link) ?? zonesOf(this.instruments, outer.link);
      this.instrumentZones.set(outer.link, zones);
      return zones.flatMap(inner => this.region(outer, inner) ?? []);
    });
  }

  private region(outer: Zone, inner: Zone): Region | null {
    const { samples } = this;
    const sample = inner.link;
    const keys = overlap(outer, inner, GEN.keyRange);
    const velocities = overlap(outer, inner, GEN.velocityRange);
    if (!keys || !velocities || sample >= samples.count) return null;

    const generators = defaultGenerators();
    inner.generators.forEach((value, generator) => (generators[generator] = value));
    outer.generators.forEach((value, generator) => {
      if (!INSTRUMENT_ONLY.includes(generator)) generators[generator]! += value;
    });
    generators[GEN.attenuation]! *= ATTENUATION_SCALE;

    const clip = this.clip(sample, generators);
    const sampleRate = this.long(sample, SAMPLE.rate);
    if (!clip || sampleRate === 0 || samples.word(sample, SAMPLE.type) & IN_ROM) return null;
    const recordedKey = samples.view.getUint8(samples.at(sample, SAMPLE.key));
    const rootKey = generators[GEN.rootKey]!;
    return {
      keys,
      velocities,
      generators,
      modulators: [...overridden(DEFAULT_MODULATORS, inner.modulators), ...outer.modulators].filter(
        modulator => actsAtNoteOn(modulator) && modulator.target < GENERATOR_COUNT,
      ),
      clip,
      sampleRate,
      rootKey: rootKey >= 0 ? rootKey : recordedKey > 127 ? MIDDLE_C : recordedKey,
      correctionCents: samples.view.getInt8(samples.at(sample, SAMPLE.correction)),
    };
  }

  private clip(sample: number, generators: number[]): Clip | null {
    const frame = (field: number, fine: number, coarse: number) => {
      const moved = this.long(sample, field) + generators[fine]! + generators[coarse]! * 32768;
      return Math.max(0, Math.min(moved, this.sampleData.size >> 1));
    };
    const start = frame(SAMPLE.start, GEN.startOffset, GEN.startCoarseOffset);
    const end = frame(SAMPLE.end, GEN.endOffset, GEN.endCoarseOffset);
    const loopStart = Math.max(
      start,
      frame(SAMPLE.loopStart, GEN.loopStartOffset, GEN.loopStartCoarseOffset),
    );
    const loopEnd = Math.min(
      end,
      frame(SAMPLE.loopEnd, GEN.loopEndOffset, GEN.loopEndCoarseOffset),
    );
    if (end <= start) return null;

    const loops = (generators[GEN.sampleModes]! & LOOPED) !== 0 && loopEnd > loopStart;
    const clip: Clip = {
      file: this.file,
      byteOffset: this.sampleData.offset + 2 * start,
      frames: (loops ? loopEnd : end) - start,
      loopStart: loops ? loopStart - start : null,
    };
    const id = `${start} ${clip.frames} ${clip.loopStart}`;
    if (!this.clips.has(id)) this.clips.set(id, clip);
    return this.clips.get(id)!;
  }

  private long(sample: number, field: number): number {
    return this.samples.view.getUint32(this.samples.at(sample, field), true);
  }
}

const WHOLE_RANGE = 127 << 8;

function overlap(outer: Zone, inner: Zone, generator: number): Range | null {
  const a = outer.generators.get(generator) ?? WHOLE_RANGE;
  const b = inner.generators.get(generator) ?? WHOLE_RANGE;
  const low = Math.max(a & 0xff, b & 0xff);
  const high = Math.min((a >> 8) & 0xff, (b >> 8) & 0xff);
  return low <= high ? { low, high } : null;
}
