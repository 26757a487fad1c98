/// <reference lib="dom" />
import { toHex } from '@exodus/bytes/hex.js';

export async function hashOf(bytes: Uint8Array): Promise<string> {
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))));
}
