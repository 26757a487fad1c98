import { File, Paths } from 'expo-file-system';
import { CachesDirectoryPath, hash, unlink } from 'react-native-fs';
import uuid from 'react-native-uuid';

/** SHA-256 in hex. react-native-fs hashes only local files, and songs come from shares too. */
export async function hashOf(bytes: Uint8Array): Promise<string> {
  const name = `hash-${uuid.v4()}`;
  const path = `${CachesDirectoryPath}/${name}`;
  await new File(Paths.cache, name).write(bytes);
  return hash(path, 'sha256').finally(() => unlink(path));
}
