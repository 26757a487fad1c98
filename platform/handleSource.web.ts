/// <reference lib="dom" />
/// <reference lib="dom.asynciterable" />
import { FileMissing, fileNameOf, type FileSource, type FileStat } from './fileSource';

const FOLDER: FileStat = { isDirectory: true, size: 0, modifiedMs: 0 };

const statOf = (file: File): FileStat => ({
  isDirectory: false,
  size: file.size,
  modifiedMs: file.lastModified,
});

function explain(error: Error): never {
  throw ['NotFoundError', 'TypeMismatchError'].includes(error.name) ? new FileMissing() : error;
}

/** A folder of the browser's File System API. */
export function handleSource(openTop: () => Promise<FileSystemDirectoryHandle>): FileSource {
  // Each step down a path is a round trip to the browser's own process.
  const folders = new Map<string, FileSystemDirectoryHandle>();

  async function folderAt(path: string): Promise<FileSystemDirectoryHandle> {
    if (!path) return openTop();
    const folder =
      folders.get(path) ?? (await (await parentOf(path)).getDirectoryHandle(fileNameOf(path)));
    folders.set(path, folder);
    return folder;
  }

  const parentOf = (path: string) => folderAt(path.split('/').slice(0, -1).join('/'));

  const fileAt = async (path: string) =>
    (await (await parentOf(path)).getFileHandle(fileNameOf(path))).getFile();

  async function list(path: string) {
    const entries = [];
    for await (const handle of (await folderAt(path)).values()) {
      const { name } = handle;
      // A file that will not open is still listed, so that reading it tells the user why.
      const unopened = () => ({ isDirectory: false, size: 0, modifiedMs: 0 });
      const known = handle.kind === 'file' ? handle.getFile().then(statOf, unopened) : FOLDER;
      entries.push(Promise.resolve(known).then(facts => ({ name, ...facts })));
    }
    return Promise.all(entries);
  }

  async function stat(path: string) {
    if (path) return statOf(await fileAt(path));
    // A handle outlives its folder, so only looking inside shows that the folder is there.
    await (await openTop()).keys().next();
    return FOLDER;
  }

  const read = async (path: string) => new Uint8Array(await (await fileAt(path)).arrayBuffer());

  return {
    list: path => list(path).catch(explain),
    stat: path => stat(path).catch(explain),
    read: path => read(path).catch(explain),
  };
}
