/// <reference lib="dom" />
import type { WritableSource } from './fileSource';
import { handleSource } from './handleSource.web';

const openTop = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('songs', { create: true });

export const appFolder: WritableSource = {
  ...handleSource(openTop),
  async write(name, bytes) {
    const folder = await openTop();
    const file = await folder.getFileHandle(name, { create: true });
    try {
      const stream = await file.createWritable();
      await new Blob([new Uint8Array(bytes)]).stream().pipeTo(stream);
    } catch (error) {
      await folder.removeEntry(name);
      throw error;
    }
  },
};
