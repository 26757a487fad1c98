import { pick } from '@react-native-documents/picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  MainBundlePath,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from 'react-native-fs';
import type { ByteRanges } from '../engine/synth/bank/types';
import type { BankStore } from './bankStore';
import { localFile } from './localFile';
import { unlessCancelled } from './pickerCancel';

const BUILT_IN = 'bank/GeneralUser.sf2';
// iOS shows Documents in Files, where a bank in use could be deleted.
const PRIVATE = Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath;
const IMPORTED = `${PRIVATE}/banks`;

function rangesOf(path: string): ByteRanges {
  const file = localFile(path);
  if (!file.exists) throw new Error('The SoundFont is no longer on this device.');
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** An Android asset cannot be read by ranges, so it is copied out once. */
async function unpackBuiltIn() {
  const path = `${PRIVATE}/GeneralUser-1.471.sf2`;
  if (!(await exists(path))) {
    await copyFileAssets(BUILT_IN, `${path}.unfinished`);
    await moveFile(`${path}.unfinished`, path);
  }
  return path;
}

export const banks: BankStore = {
  openBuiltIn: async () =>
    rangesOf(Platform.OS === 'ios' ? `${MainBundlePath}/${BUILT_IN}` : await unpackBuiltIn()),
  open: async path => rangesOf(`${IMPORTED}/${path}`),
  async pick() {
    const [picked] = (await unlessCancelled(pick())) ?? [];
    if (!picked) return null;
    return {
      name: picked.name ?? 'SoundFont',
      size: picked.size ?? 0,
      async copyTo(path) {
        await mkdir(IMPORTED);
        await new File(picked.uri).copy(localFile(`${IMPORTED}/${path}`));
      },
    };
  },
  async keepOnly(path) {
    await mkdir(IMPORTED);
    for (const item of await readDir(IMPORTED)) {
      if (item.name !== path) await unlink(item.path);
    }
  },
};
