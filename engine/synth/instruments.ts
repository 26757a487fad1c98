import type { Patch } from '../playback/channelState';
import type { Score, ScoreNote } from '../playback/score';
import { transposed } from '../playback/transpose';
import { includes, presetFor, regionsAtKey } from './bank/presets';
import type { Bank, Clip, Preset, Region } from './bank/types';
import type { Sample, SynthContext } from './context';
import { SampleCache } from './samples';

/** Finds a note's regions in a bank, and remembers the way. */
class Zones {
  private readonly patches = new WeakMap<Patch, { preset: Preset; keys: Region[][] }>();
  private readonly presets = new Map<number, { preset: Preset; keys: Region[][] }>();

  constructor(readonly bank: Bank) {}

  /** At every velocity. */
  atKey(note: ScoreNote, keyOffset: number): Region[] {
    const { preset, keys } = this.patches.get(note.patch) ?? this.find(note.patch);
    const key = transposed(note, keyOffset);
    return (keys[key] ??= regionsAtKey(preset, key));
  }

  private find(patch: Patch) {
    const id = (patch.drums ? 128 : patch.bank) * 128 + patch.program;
    const found = this.presets.get(id) ?? { preset: presetFor(this.bank, patch), keys: [] };
    this.presets.set(id, found);
    this.patches.set(patch, found);
    return found;
  }
}

interface Setting {
  zones: Zones;
  score: Score | null;
  keyOffset: number;
}

const CUES_PER_SLICE = 256;

/** Keeps in memory the samples that the song needs, in its key, from the chosen bank. */
export class Instruments {
  private readonly cache: SampleCache;
  private wanted: Setting;
  /** Whose samples are all in memory. Notes are played from it until the wanted one is. */
  private ready: Setting;
  private work = Promise.resolve();

  constructor(context: SynthContext, bank: Bank) {
    this.cache = new SampleCache(context);
    this.wanted = this.ready = { zones: new Zones(bank), score: null, keyOffset: 0 };
  }

  /** Resolves when the song can be played, and rejects if the bank cannot be read. */
  prepare(change: { bank?: Bank; score?: Score; keyOffset?: number }): Promise<void> {
    const { zones } = this.wanted;
    const {
      bank = zones.bank,
      score = this.wanted.score,
      keyOffset = this.wanted.keyOffset,
    } = change;
    if (bank !== zones.bank || score !== this.wanted.score || keyOffset !== this.wanted.keyOffset) {
      this.wanted = { zones: bank === zones.bank ? zones : new Zones(bank), score, keyOffset };
    }
    const load = () => this.loadWanted();
    return (this.work = this.work.then(load, load));
  }

  /** While a new key's samples are on their way, the old key's are played at the new pitch. */
  layersOf(note: ScoreNote, keyOffset: number): { region: Region; sample: Sample }[] {
    const { zones } = this.ready;
    const struck = (region: Region) => includes(region.velocities, note.velocity);
    let regions = zones.atKey(note, keyOffset).filter(struck);
    if (regions.some(region => !this.cache.get(region.clip))) {
      regions = zones.atKey(note, this.ready.keyOffset).filter(struck);
    }
    return regions.flatMap(region => {
      const sample = this.cache.get(region.clip);
      return sample ? { region, sample } : [];
    });
  }

  private async loadWanted(): Promise<void> {
    while (this.wanted !== this.ready) {
      const setting = this.wanted;
      const clips = await this.clipsFor(setting);
      await this.cache.load(clips, () => setting === this.wanted);
      if (setting !== this.wanted) continue;
      this.ready = setting;
      this.cache.keep(clips);
    }
  }

  private async clipsFor({ zones, score, keyOffset }: Setting): Promise<Set<Clip>> {
    const clips = new Set<Clip>();
    const cues = score?.cues ?? [];
    for (let from = 0; from < cues.length; from += CUES_PER_SLICE) {
      for (const cue of cues.slice(from, from + CUES_PER_SLICE)) {
        if (cue.kind !== 'note') continue;
        const regions = zones.atKey(cue, keyOffset);
        for (let i = 0; i < regions.length; i++) {
          if (includes(regions[i]!.velocities, cue.velocity)) clips.add(regions[i]!.clip);
        }
      }
      await this.cache.pause();
    }
    return clips;
  }
}
