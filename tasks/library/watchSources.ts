import { isInForeground, onForeground } from '../../platform/foreground';
import type { Source } from '../../storage/repository';
import { APP_FOLDER_ID } from '../../storage/schema';
import type { Notices } from '../notices';
import type { Workshop } from './scan';
import type { Scanner } from './scanner';

export const CHECK_EVERY_MS = 5000;

/** Keeps statuses true and finishes scans that were cut short. Returns how to stop. */
export function watchSources({ repository, reach }: Workshop, scanner: Scanner, notices: Notices) {
  const attempt = (work: () => Promise<unknown>) =>
    notices.attempt('The sources could not be checked', work);

  async function check(source: Source) {
    if (source.kind === 'app_folder' || reach.needsUser(source)) return;
    const answers = await reach.check(source);
    if (answers && scanner.interrupted.has(source.id)) await scanner.scan(source.id);
  }

  async function resume() {
    const outdated = await repository.sources.outdated();
    for (const source of await repository.sources.all()) {
      const due = source.kind === 'app_folder' || source.scanDue || outdated.includes(source.id);
      void (due ? scanner.scan(source.id) : check(source));
    }
  }

  void attempt(resume);
  const timer = setInterval(() => {
    if (isInForeground()) void attempt(async () => (await repository.sources.all()).forEach(check));
  }, CHECK_EVERY_MS);
  // The user may have been in Files, putting songs in the app's folder.
  const unsubscribe = onForeground(() => scanner.scan(APP_FOLDER_ID));
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
