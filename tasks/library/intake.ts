import { checkMidiSize, readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import type { SongFacts } from '../../engine/sheet/types';
import { fileNameOf } from '../../platform/fileSource';
import { hashOf } from '../../platform/hash';
import type { Finding } from '../../storage/files';
import { causeOf } from '../notices';
import type { Pacer } from './pacer';
import type { ScanProgress } from './progress';

const SAVE_EVERY_MS = 1000;
const MOST_PER_SAVE = 50;

type Refused = { refusal: string };

export function refusalOfSize(size: number): Refused | null {
  try {
    checkMidiSize(size);
    return null;
  } catch (error) {
    return { refusal: causeOf(error) };
  }
}

/** What a file holds, or why it is no song. */
export async function examine(
  pacer: Pacer,
  path: string,
  bytes: Uint8Array,
): Promise<{ hash: string; facts: SongFacts } | Refused> {
  const parse = () => parseSong(readMidi(bytes), fileNameOf(path)).facts;
  const [hash, reading] = await Promise.all([
    hashOf(bytes),
    pacer.run(bytes.length, parse).catch(error => ({ refusal: causeOf(error) })),
  ]);
  return 'refusal' in reading ? reading : { hash, facts: reading };
}

/** Saves findings a few at a time: a job that is cut short keeps all but its last second. */
export class Batch {
  private findings: Finding[] = [];
  private savedAt = Date.now();
  private saving?: Promise<void>;

  constructor(private readonly record: (findings: Finding[]) => Promise<void>) {}

  async add(finding: Finding) {
    const count = this.findings.push(finding);
    if (count >= MOST_PER_SAVE || Date.now() - this.savedAt >= SAVE_EVERY_MS) await this.save();
    // Parsing on meanwhile would hold up each statement, and the screen's queries behind them.
    else await this.saving;
  }

  async save() {
    this.savedAt = Date.now();
    if (this.findings.length > 0) await (this.saving = this.record(this.findings.splice(0)));
  }
}

export interface Job {
  pacer: Pacer;
  batch: Batch;
  tally: ScanProgress;
}

/**
 * Turns each file into a finding (or none), `atOnce` at a time, and saves them. Files too large to
 * read beside a playing song go last, once it has stopped. An error ends the job; what was found is kept.
 */
export async function takeIn<File extends { size: number }>(
  { pacer, batch, tally }: Job,
  files: File[],
  atOnce: number,
  find: (file: File) => Promise<Finding | null>,
) {
  const left = [...files];
  const mayGo = ({ size }: File) => !pacer.mustWait(size) || refusalOfSize(size) !== null;
  const errors: unknown[] = [];

  async function work() {
    while (errors.length === 0) {
      const next = left.findIndex(mayGo);
      if (next < 0) return;
      const finding = await find(left.splice(next, 1)[0]!);
      if (finding) await batch.add(finding);
      tally.parsed++;
    }
  }

  while (left.length > 0) {
    await Promise.all(Array.from({ length: atOnce }, () => work().catch(e => errors.push(e))));
    await batch.save();
    if (errors.length > 0) throw errors[0];
    tally.waitingForStop = left.length > 0 && !left.some(mayGo);
    if (tally.waitingForStop) await pacer.untilChanged();
    tally.waitingForStop = false;
  }
}
