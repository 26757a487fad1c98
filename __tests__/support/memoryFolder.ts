import { FileMissing } from '../../platform/fileSource';

/** A folder of files that can be switched to fail. */
export class MemoryFolder {
  /** While set, every call rejects with it. */
  failure: Error | null = null;
  /** Sees each call before it is answered, and may throw or wait. */
  before = (_call: string, _path: string): unknown => undefined;
  readonly reads: string[] = [];
  readonly files = new Map<string, { bytes: Uint8Array; modifiedMs: number }>();
  private clock = 0;

  constructor(files: Record<string, Uint8Array> = {}) {
    Object.entries(files).forEach(([path, bytes]) => this.put(path, bytes));
  }

  put(path: string, bytes: Uint8Array) {
    this.files.set(path, { bytes, modifiedMs: ++this.clock });
  }

  move(from: string, to: string) {
    this.files.set(to, this.files.get(from));
    this.files.delete(from);
  }

  async list(path: string) {
    await this.answer('list', path);
    const prefix = path && `${path}/`;
    const inside = [...this.files.keys()].filter(file => file.startsWith(prefix));
    const names = new Set(inside.map(file => file.slice(prefix.length).split('/')[0]));
    return [...names].map(name => ({ name, ...this.statOf(prefix + name) }));
  }

  async stat(path: string) {
    await this.answer('stat', path);
    if (path && !this.files.has(path)) throw new FileMissing();
    return this.statOf(path);
  }

  async read(path: string) {
    await this.answer('read', path);
    if (!this.files.has(path)) throw new FileMissing();
    this.reads.push(path);
    return this.files.get(path).bytes;
  }

  async write(name: string, bytes: Uint8Array) {
    await this.answer('write', name);
    this.put(name, bytes);
  }

  private statOf(path: string) {
    const file = this.files.get(path);
    return { isDirectory: !file, size: file?.bytes.length ?? 0, modifiedMs: file?.modifiedMs ?? 0 };
  }

  private async answer(call: string, path: string) {
    await this.before(call, path);
    if (this.failure) throw this.failure;
  }
}
