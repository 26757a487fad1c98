export function startsWith(data: ArrayLike<number>, prefix: readonly number[], at = 0): boolean {
  for (let i = 0; i < prefix.length; i++) {
    if (data[at + i] !== prefix[i]) return false;
  }
  return true;
}

/** The bytes of a text as `midi-file` gives it, which is one character per byte. */
export function bytesOf(raw: string): Uint8Array {
  const bytes = new Uint8Array(raw.length);
  for (let i = 0; i < raw.length; i++) bytes[i] = raw.charCodeAt(i);
  return bytes;
}
