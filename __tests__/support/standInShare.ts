import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Secrets } from '../../platform/secrets';
import type { ShareClient, ShareErrorCode, ShareLogin } from '../../platform/share';

export const SHARE_LOGIN = { host: 'nas', share: 'Music', user: 'band', password: 'sotto voce' };

const refusal = (code: ShareErrorCode) => Object.assign(new Error(code), { code });

function statOf(path: string) {
  const stat = fs.statSync(path);
  return { isDirectory: stat.isDirectory(), size: stat.size, modifiedMs: stat.mtimeMs };
}

/** A network share that is a temporary folder, and can be switched to fail or never to answer. */
export class StandInShare implements Omit<ShareClient, 'openPermissions'> {
  failure: ShareErrorCode | 'silence' | null = null;
  readonly logins: ShareLogin[] = [];
  private folder: string | null = null;

  put(path: string, bytes: Uint8Array) {
    this.folder ??= fs.mkdtempSync(join(tmpdir(), 'midi-player-share-'));
    fs.mkdirSync(dirname(join(this.folder, path)), { recursive: true });
    fs.writeFileSync(join(this.folder, path), bytes);
  }

  reset() {
    if (this.folder) fs.rmSync(this.folder, { recursive: true });
    this.folder = null;
    this.failure = null;
    this.logins.length = 0;
  }

  async list(login: ShareLogin, path: string) {
    const folder = await this.reach(login, path);
    return fs.readdirSync(folder).map(name => ({ name, ...statOf(join(folder, name)) }));
  }

  async stat(login: ShareLogin, path: string) {
    return statOf(await this.reach(login, path));
  }

  async read(login: ShareLogin, path: string) {
    return new Uint8Array(fs.readFileSync(await this.reach(login, path)));
  }

  private async reach(login: ShareLogin, path: string) {
    this.logins.push(login);
    if (this.failure === 'silence') return new Promise<never>(() => {});
    if (this.failure) throw refusal(this.failure);
    if (login.host !== SHARE_LOGIN.host) throw refusal('ERR_UNREACHABLE');
    if (login.user !== SHARE_LOGIN.user || login.password !== SHARE_LOGIN.password) {
      throw refusal('ERR_LOGIN_REFUSED');
    }
    if (login.share !== SHARE_LOGIN.share) throw refusal('ERR_NO_SUCH_SHARE');
    if (!this.folder || !fs.existsSync(join(this.folder, path))) throw refusal('ERR_NOT_FOUND');
    return join(this.folder, path);
  }
}

/** A secure store in memory, as strict about keys as the real one. */
export class StandInSecrets implements Secrets {
  readonly kept = new Map<string, string>();

  async read(key: string) {
    return this.kept.get(key) ?? null;
  }

  async write(key: string, secret: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    this.kept.set(key, secret);
  }

  async remove(key: string) {
    this.kept.delete(key);
  }
}
