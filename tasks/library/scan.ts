import type { Finding } from '../../storage/files';
import type { Repository, Source } from '../../storage/repository';
import { causeOf } from '../notices';
import { Batch, examine, refusalOfSize, takeIn } from './intake';
import type { Pacer } from './pacer';
import type { ScanProgress } from './progress';
import type { Reach } from './reach';
import { walk, type FoundFile } from './walk';

/** Enough that a file is on its way while another is parsed. */
const READS_AT_ONCE = 4;

export interface Workshop {
  repository: Repository;
  reach: Reach;
  pacer: Pacer;
}

class SourceLost extends Error {}

/**
 * Brings the library in step with a source, and resolves to whether it got to the end. If the
 * source vanishes no song is marked missing, and the next scan reads only what this one did not save.
 */
export async function scan(workshop: Workshop, source: Source, tally: ScanProgress) {
  const { repository, reach, pacer } = workshop;
  const files = reach.open(source);
  // Adding a source is asking for all of its songs, also those once removed from another.
  const restore = source.lastScanAt === null;
  const batch = new Batch(findings => repository.files.record(source.id, findings, restore));

  async function confirmReachable() {
    if (!(await reach.check(source))) throw new SourceLost();
  }

  async function explain(error: unknown) {
    await confirmReachable();
    return `It could not be read: ${causeOf(error)}`;
  }

  async function find({ path, size, stamp }: FoundFile): Promise<Finding> {
    const tooLarge = refusalOfSize(size);
    if (tooLarge) return { path, stamp, ...tooLarge };
    const bytes = await files.read(path).catch(explain);
    if (typeof bytes === 'string') return { path, refusal: bytes };
    return { path, stamp, ...(await examine(pacer, path, bytes)) };
  }

  try {
    await confirmReachable();
    const unseen = await repository.files.stamps(source.id);
    const changed: FoundFile[] = [];
    const onFile = (file: FoundFile) => {
      tally.found++;
      if (unseen.get(file.path) === file.stamp) tally.parsed++;
      else changed.push(file);
      unseen.delete(file.path);
    };
    const closedFolders = await walk(files, { onFile, explain });
    const gone = [...unseen.keys()].filter(
      path => !closedFolders.some(folder => path.startsWith(folder.path)),
    );

    if (source.scanDue || changed.length + closedFolders.length + gone.length > 0) {
      await repository.sources.beginScan(source.id);
      await takeIn({ pacer, batch, tally }, changed, READS_AT_ONCE, find);
      // A drive that was pulled can list as empty, so ask once more before anything is called gone.
      await confirmReachable();
      await repository.files.record(source.id, closedFolders, false);
      await repository.files.settle(source.id, gone);
    }
    await repository.sources.finishScan(source.id);
    return true;
  } catch (error) {
    if (error instanceof SourceLost) return false;
    throw error;
  }
}
