interface Struck {
  pitch: number;
  patch: { drums: boolean };
}

/** The key that a note sounds at. Drums stay, and a key outside 0 to 127 folds back by octaves. */
export function transposed({ pitch, patch }: Struck, keyOffset: number): number {
  let key = patch.drums ? pitch : pitch + keyOffset;
  while (key > 127) key -= 12;
  while (key < 0) key += 12;
  return key;
}
