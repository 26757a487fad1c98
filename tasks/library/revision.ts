import type { Repository } from '../../storage/repository';
import { Observable, type Observed } from '../observable';

const DURING_A_SCAN_MS = 1000;

/**
 * Counts up after writes. Every step makes the screens read the whole library again, so a scan's
 * many writes make one step a second, and one when `jobs` shows that it has ended.
 */
export function followWrites(repository: Repository, jobs: Observed<unknown>): Observed<number> {
  const revision = new Observable(0);
  let due: ReturnType<typeof setTimeout> | undefined;

  function step() {
    clearTimeout(due);
    due = undefined;
    revision.set(revision.get() + 1);
  }

  repository.onWrite(more => {
    if (more) due ??= setTimeout(step, DURING_A_SCAN_MS);
    else step();
  });
  jobs.subscribe(() => due !== undefined && step());
  return revision;
}
