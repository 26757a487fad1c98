import { chooseFiles } from './chooseFiles.web';
import type { PickedFile } from './fileSource';

export async function pickFiles(): Promise<PickedFile[]> {
  return (await chooseFiles({ multiple: true })).map(file => ({
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}
