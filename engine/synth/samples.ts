import { readView } from './bank/riff';
import type { Clip } from './bank/types';
import type { Sample, SynthContext } from './context';

/** The phones' engine leaves a loop that is shorter than one step through it, so short ones repeat. */
const MIN_LOOP_FRAMES = 4400;
const SLICE_FRAMES = 1 << 16;
/** Loading shares its thread with the sheet and the sequencer. */
const SLICE_MS = 20;
const PARALLEL_READS = 4;
/** Samples of earlier songs and keys are kept up to this, since the next song needs many again. */
const SPARE_BYTES = 24 * 1024 * 1024;

interface Loaded {
  sample: Sample;
  bytes: number;
}

/** The samples in memory. */
export class SampleCache {
  /** Least recently needed first. */
  private readonly loaded = new Map<Clip, Loaded>();
  private lastPause = 0;

  constructor(private readonly context: SynthContext) {}

  get(clip: Clip): Sample | undefined {
    return this.loaded.get(clip)?.sample;
  }

  /** Gives up early once `isWanted` says no. */
  async load(clips: Set<Clip>, isWanted: () => boolean): Promise<void> {
    const missing = [...clips].filter(clip => !this.loaded.has(clip));
    const work = async () => {
      for (let clip = missing.pop(); clip && isWanted(); clip = missing.pop()) {
        this.loaded.set(clip, await this.read(clip));
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_READS }, work));
  }

  keep(needed: Set<Clip>): void {
    let spare = 0;
    for (const [clip, entry] of [...this.loaded].reverse()) {
      if (!needed.has(clip) && (spare += entry.bytes) > SPARE_BYTES) this.loaded.delete(clip);
    }
    for (const clip of needed) {
      const entry = this.loaded.get(clip)!;
      this.loaded.delete(clip);
      this.loaded.set(clip, entry);
    }
  }

  /** Lets other work run, if loading has had the thread for a while. */
  async pause(): Promise<void> {
    if (Date.now() - this.lastPause < SLICE_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.lastPause = Date.now();
  }

  private async read({ file, byteOffset, frames: length, loopStart }: Clip): Promise<Loaded> {
    const period = length - (loopStart ?? 0);
    const end =
      loopStart === null ? length : loopStart + period * Math.ceil(MIN_LOOP_FRAMES / period);
    // One frame more, for interpolation at the very end.
    const frames = this.context.frames(1, end + 1);
    const data = frames.getChannelData(0);
    for (let done = 0; done < length; done += SLICE_FRAMES) {
      const count = Math.min(SLICE_FRAMES, length - done);
      const view = await readView(file, { offset: byteOffset + 2 * done, size: 2 * count });
      data.set(wordsOf(view), done);
      await this.pause();
    }
    if (loopStart !== null) {
      for (let at = length; at <= end; at += period) data.copyWithin(at, loopStart, length);
    }
    const loop = loopStart === null ? null : { start: loopStart, end };
    return { sample: { frames, length, loop }, bytes: data.byteLength };
  }
}

/** Samples keep their 16-bit values, so that converting is one native copy. The output scales them. */
export const FULL_SCALE = 32768;

function wordsOf({ buffer, byteOffset, byteLength }: DataView): Int16Array {
  return byteOffset % 2 === 0
    ? new Int16Array(buffer, byteOffset, byteLength / 2)
    : new Int16Array(buffer.slice(byteOffset, byteOffset + byteLength));
}
