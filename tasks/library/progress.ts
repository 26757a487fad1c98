import { Observable } from '../observable';

export interface ScanProgress {
  found: number;
  parsed: number;
  /** Only files too large to read beside a playing song are left. */
  waitingForStop: boolean;
}

const SHOW_EVERY_MS = 200;

/** Adds up the jobs under way. A job that is over before the first showing is never seen. */
export class ProgressBoard {
  readonly shown = new Observable<ScanProgress | null>(null);
  private readonly jobs = new Set<ScanProgress>();
  private ticker?: ReturnType<typeof setInterval>;

  /** The work counts in the tally that it is given. */
  async track<Result>(work: (tally: ScanProgress) => Promise<Result>): Promise<Result> {
    const tally = { found: 0, parsed: 0, waitingForStop: false };
    if (this.jobs.add(tally).size === 1) this.ticker = setInterval(this.show, SHOW_EVERY_MS);
    try {
      return await work(tally);
    } finally {
      this.jobs.delete(tally);
      if (this.jobs.size === 0) {
        clearInterval(this.ticker);
        this.shown.set(null);
      }
    }
  }

  private readonly show = () => {
    const jobs = [...this.jobs];
    this.shown.set({
      found: jobs.reduce((sum, job) => sum + job.found, 0),
      parsed: jobs.reduce((sum, job) => sum + job.parsed, 0),
      waitingForStop: jobs.every(job => job.waitingForStop),
    });
  };
}
