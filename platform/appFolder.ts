import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readDir,
  stat,
  type ReadDirItem,
  type StatResult,
} from 'react-native-fs';
import { FileMissing, type FileStat, type WritableSource } from './fileSource';
import { localFile } from './localFile';

const pathOf = (path: string) => `${DocumentDirectoryPath}/${path}`;

const statOf = (item: ReadDirItem | StatResult): FileStat => ({
  isDirectory: item.isDirectory(),
  size: Number(item.size),
  // Android gives `stat` whole seconds and `readDir` fractions, and the two must compare equal.
  modifiedMs: Math.floor(Number(item.mtime ?? 0) / 1000) * 1000,
});

async function at<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw (await exists(pathOf(path))) ? error : new FileMissing();
  }
}

/** Documents, which iOS shows in Files. Bytes go by expo-file-system, which needs no base64. */
export const appFolder: WritableSource = {
  list: path =>
    at(path, async () =>
      (await readDir(pathOf(path))).map(item => ({ name: item.name, ...statOf(item) })),
    ),
  stat: path => at(path, async () => statOf(await stat(pathOf(path)))),
  read: path => at(path, () => localFile(pathOf(path)).bytes()),
  async write(name, bytes) {
    const unfinished = pathOf('.copying');
    await localFile(unfinished).write(bytes);
    await moveFile(unfinished, pathOf(name));
  },
};
