/// <reference lib="dom" />
/// <reference lib="dom.asynciterable" />
/// <reference types="vite/client" />
import builtInUrl from '../assets/bank/GeneralUser.sf2?url';
import type { ByteRanges } from '../engine/synth/bank/types';
import type { BankStore } from './bankStore';
import { chooseFiles } from './chooseFiles.web';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('banks', { create: true });

const rangesOf = (blob: Blob): ByteRanges => ({
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

export const banks: BankStore = {
  openBuiltIn: async () => rangesOf(await (await fetch(builtInUrl)).blob()),
  open: async path => rangesOf(await (await (await folder()).getFileHandle(path)).getFile()),
  async pick() {
    const [file] = await chooseFiles({ multiple: false });
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      async copyTo(path) {
        const copy = await (await folder()).getFileHandle(path, { create: true });
        await file.stream().pipeTo(await copy.createWritable());
      },
    };
  },
  async keepOnly(path) {
    const imported = await folder();
    for await (const name of imported.keys()) {
      if (name !== path) await imported.removeEntry(name);
    }
  },
};
