import { Observable } from '../observable';

/** Work goes on this long before the screen and the sequencer get their turn. */
const SLICE_MS = 8;
/** While a song plays, a longer stall waits for it to stop. A MIDI port is fed far less ahead. */
const LONGEST_STALL_MS = { synth: 150, port: 40 };
/** Beside a song, work of this length is followed by as long a rest, and shorter work by less. */
const FULL_REST_MS = 40;
/** Until a file has been timed: a slow phone. */
const FIRST_GUESS_MS_PER_BYTE = 0.002;
/** The cost is averaged over about this many bytes. */
const MEMORY_BYTES = 1_000_000;

export const pause = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

/** Shares the one thread between reading files and the song that is playing. */
export class Pacer {
  /** What a song is playing through, if one is. */
  readonly output = new Observable<keyof typeof LONGEST_STALL_MS | null>(null);
  private lastTurn: Promise<unknown> = Promise.resolve();
  private unrestedMs = 0;
  private timed = { ms: FIRST_GUESS_MS_PER_BYTE * 10_000, bytes: 10_000 };

  /** Whether a file of this size would hold up the music. */
  mustWait(size: number) {
    const output = this.output.get();
    return output !== null && (size * this.timed.ms) / this.timed.bytes > LONGEST_STALL_MS[output];
  }

  untilChanged(): Promise<void> {
    return new Promise(resolve => {
      const stop = this.output.subscribe(() => {
        stop();
        resolve();
      });
    });
  }

  /** Runs work that cannot be split, after any rest that earlier work has earned. */
  run<Result>(size: number, work: () => Result): Promise<Result> {
    const turn = this.lastTurn.then(async () => {
      if (this.unrestedMs >= SLICE_MS) {
        const share = this.output.get() ? Math.min(1, this.unrestedMs / FULL_REST_MS) : 0;
        await pause(share * this.unrestedMs);
        this.unrestedMs = 0;
      }
      const start = Date.now();
      const result = work();
      this.learn(size, Date.now() - start);
      return result;
    });
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  private learn(size: number, ms: number) {
    this.unrestedMs += ms;
    const kept = Math.min(1, MEMORY_BYTES / this.timed.bytes);
    this.timed = { ms: this.timed.ms * kept + ms, bytes: this.timed.bytes * kept + size };
  }
}
