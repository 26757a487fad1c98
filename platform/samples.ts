import { File, Paths } from 'expo-file-system';

export const readSample = (name: string): Promise<Uint8Array> =>
  new File(Paths.bundle, 'samples', name).bytes();
