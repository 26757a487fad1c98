import { pickFolder } from '../../platform/pickedFolder';
import { pickFiles } from '../../platform/pickFiles';
import type { Source } from '../../storage/repository';
import type { SourceAddress } from '../../storage/sources';
import type { Shares } from '../shares';
import type { Workshop } from './scan';
import type { Scanner } from './scanner';

/** What the Sources screen does. Adding resolves once the source is stored; its scan goes on. */
export function sourceActions({ repository, reach }: Workshop, scanner: Scanner, shares: Shares) {
  async function add(address: SourceAddress) {
    const id = await repository.sources.add(address);
    reach.close(id);
    void scanner.scan(id);
  }

  return {
    add,
    busy: scanner.busy,
    progress: scanner.progress.shown,
    refusedPicks: scanner.refusedPicks,
    summaries: repository.sources.summaries,
    refusals: repository.files.refusals,
    removalCost: repository.sources.removalCost,
    rescan: (sourceId: string) => scanner.scan(sourceId),

    async pickFiles() {
      const files = await pickFiles();
      if (files.length > 0) await scanner.import(files);
    },

    async pickFolder() {
      const folder = await pickFolder();
      if (folder) await add({ ...folder, host: null, share: null, user: null });
    },

    async remove(source: Source) {
      await repository.sources.remove(source.id);
      reach.close(source.id);
      if (source.kind === 'smb') await shares.forgetPassword(source);
    },
  };
}
