interface Stretch {
  at: number;
  ms: number;
  rate: number;
}

/** Enough to look back past a quick run of tempo presses. */
const KEPT_STRETCHES = 32;

/** Maps a sink's seconds to the song's milliseconds, through changes of rate. */
export class SongClock {
  private readonly stretches: Stretch[];
  private latest: Stretch;

  constructor(at: number, ms: number, rate: number) {
    this.latest = { at, ms, rate };
    this.stretches = [this.latest];
  }

  /** Holds at the starting place until the start. */
  msAt(time: number): number {
    let index = this.stretches.length - 1;
    while (index > 0 && this.stretches[index]!.at > time) index--;
    const { at, ms, rate } = this.stretches[index]!;
    return ms + Math.max(0, time - at) * 1000 * rate;
  }

  /** For places that the last change of rate has not passed. */
  timeOf(ms: number): number {
    return this.latest.at + (ms - this.latest.ms) / 1000 / this.latest.rate;
  }

  setRate(rate: number, from: number): void {
    const at = Math.max(from, this.latest.at);
    this.latest = { at, ms: this.msAt(at), rate };
    if (this.stretches.push(this.latest) > KEPT_STRETCHES) this.stretches.shift();
  }
}
