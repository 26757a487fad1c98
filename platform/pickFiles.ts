import { pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './fileSource';
import { unlessCancelled } from './pickerCancel';

/** Offers every file, as phones know no type for .kar. Empty if the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const picked = await unlessCancelled(pick({ allowMultiSelection: true }));
  return (picked ?? []).map(({ uri, name, size }) => ({
    name: name ?? 'Song',
    size: size ?? 0,
    read: () => new File(uri).bytes(),
  }));
}
