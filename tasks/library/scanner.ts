import type { PickedFile } from '../../platform/fileSource';
import type { Refusal } from '../../storage/files';
import { APP_FOLDER_ID } from '../../storage/schema';
import { causeOf, type Notices } from '../notices';
import { Observable } from '../observable';
import { describeImport, importFiles } from './importFiles';
import { ProgressBoard, type ScanProgress } from './progress';
import { scan, type Workshop } from './scan';

/** Runs scans and imports: one at a time in a source, and sources side by side. It never rejects. */
export class Scanner {
  readonly progress = new ProgressBoard();
  /** The sources with a job under way. */
  readonly busy = new Observable<string[]>([]);
  /** What the last pick of files left out. */
  readonly refusedPicks = new Observable<Refusal[]>([]);
  /** The sources that were out of reach when their scan needed them. */
  readonly interrupted = new Set<string>();
  private readonly lastJobs = new Map<string, Promise<void>>();
  private readonly waitingScans = new Map<string, Promise<void>>();

  constructor(
    private readonly workshop: Workshop,
    private readonly notices: Notices,
  ) {}

  /** A scan that has yet to start serves everyone who asks for one. */
  scan(sourceId: string): Promise<void> {
    const { sources } = this.workshop.repository;
    const waiting =
      this.waitingScans.get(sourceId) ??
      this.enqueue(sourceId, 'The scan stopped', async tally => {
        this.waitingScans.delete(sourceId);
        this.interrupted.delete(sourceId);
        const source = await sources.get(sourceId);
        if (source && !(await scan(this.workshop, source, tally))) this.interrupted.add(sourceId);
      });
    this.waitingScans.set(sourceId, waiting);
    return waiting;
  }

  import(files: PickedFile[]): Promise<void> {
    return this.enqueue(APP_FOLDER_ID, 'The files could not be added', async tally => {
      const report = await importFiles(this.workshop, files, tally);
      this.refusedPicks.set(report.refused);
      const text = describeImport(report);
      if (text) this.notices.show(report.refused.length > 0 ? 'danger' : 'active', text);
    });
  }

  private enqueue(sourceId: string, failure: string, work: (tally: ScanProgress) => Promise<void>) {
    const job: Promise<void> = Promise.resolve(this.lastJobs.get(sourceId))
      .then(() => this.progress.track(work))
      .catch(async error => {
        // Removing a source makes its scan's next write fail, which is how that scan ends.
        const source = await this.workshop.repository.sources.get(sourceId).catch(() => true);
        if (source) this.notices.show('danger', `${failure}: ${causeOf(error)}`);
      })
      .finally(() => {
        if (this.lastJobs.get(sourceId) === job) this.lastJobs.delete(sourceId);
        this.busy.set([...this.lastJobs.keys()]);
      });
    this.lastJobs.set(sourceId, job);
    this.busy.set([...this.lastJobs.keys()]);
    return job;
  }
}
