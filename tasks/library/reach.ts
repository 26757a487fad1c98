import { appFolder } from '../../platform/appFolder';
import { SourceUnreachable, type FileSource } from '../../platform/fileSource';
import { openFolder } from '../../platform/pickedFolder';
import type { Repository, Source } from '../../storage/repository';
import type { Notices } from '../notices';
import type { Shares } from '../shares';

const FOLDER_GONE = 'The folder cannot be reached. Reconnect its drive, or pick it again.';

/** Opens sources, and keeps their stored status in step with whether they answer. */
export class Reach {
  private readonly opened = new Map<string, FileSource>();
  private readonly checks = new Map<string, Promise<boolean>>();
  private readonly waitingForUser = new Set<string>();

  constructor(
    private readonly stored: Repository['sources'],
    private readonly shares: Shares,
    private readonly notices: Notices,
  ) {}

  open(source: Source): FileSource {
    const files = this.opened.get(source.id) ?? this.connect(source);
    this.opened.set(source.id, files);
    return files;
  }

  /** For a source that is gone, or is now reached in another way. */
  close(sourceId: string) {
    this.opened.delete(sourceId);
    this.checks.delete(sourceId);
  }

  needsUser = (source: Source) => this.waitingForUser.has(source.id);

  /** Whether the source answers now. */
  check(source: Source): Promise<boolean> {
    const check =
      this.checks.get(source.id) ?? this.probe(source).finally(() => this.checks.delete(source.id));
    this.checks.set(source.id, check);
    return check;
  }

  /** Whether `error`, from a call on one path, came from losing the whole source. */
  async isLost(source: Source, error: unknown): Promise<boolean> {
    if (!(error instanceof SourceUnreachable)) return !(await this.check(source));
    await this.record(source, error);
    return true;
  }

  private async probe(source: Source) {
    try {
      await this.open(source).stat('');
      await this.record(source, null);
      return true;
    } catch (error) {
      const explained = error instanceof SourceUnreachable;
      await this.record(source, explained ? error : new SourceUnreachable(FOLDER_GONE));
      return false;
    }
  }

  private async record({ id }: Source, failure: SourceUnreachable | null) {
    if (failure?.needsUser) this.waitingForUser.add(id);
    else this.waitingForUser.delete(id);
    const cause = failure?.message ?? null;
    await this.notices.attempt('The source’s status could not be saved', async () => {
      const source = await this.stored.get(id);
      if (source && source.offlineCause !== cause) await this.stored.setOfflineCause(id, cause);
    });
  }

  private connect(source: Source): FileSource {
    if (source.kind === 'app_folder') return appFolder;
    if (source.kind === 'smb') return this.shares.open(source);
    return openFolder(source.bookmark!, renewed =>
      this.notices.attempt('Access to the folder could not be renewed', () =>
        this.stored.setBookmark(source.id, renewed),
      ),
    );
  }
}
