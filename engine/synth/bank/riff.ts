import type { ByteRanges } from './types';

export interface Chunk {
  offset: number;
  size: number;
}

const HEADER = 8;
/** A real bank has under 30. */
const MAX_CHUNKS = 200;

const CUT_OFF = 'This SoundFont is cut off: part of the file is missing.';
export const DAMAGED = 'This SoundFont is damaged and cannot be read.';
const NOT_A_BANK = 'This is not a SoundFont (.sf2) file: its RIFF header is not valid.';

export async function readView(file: ByteRanges, { offset, size }: Chunk): Promise<DataView> {
  const bytes = await file.read(offset, size);
  if (bytes.length < size) throw new Error(CUT_OFF);
  return new DataView(bytes.buffer, bytes.byteOffset, size);
}

const tagAt = (view: DataView, at: number) =>
  String.fromCharCode(...[0, 1, 2, 3].map(i => view.getUint8(at + i)));

/** Where each chunk's body lies, by its tag. Reads only their headers. */
export async function findChunks(file: ByteRanges): Promise<Map<string, Chunk>> {
  if (file.size < HEADER + 4) throw new Error(NOT_A_BANK);
  const riff = await readView(file, { offset: 0, size: HEADER + 4 });
  if (tagAt(riff, 0) !== 'RIFF' || tagAt(riff, HEADER) !== 'sfbk') throw new Error(NOT_A_BANK);
  const end = HEADER + riff.getUint32(4, true);
  // Some editors count the RIFF header in its size.
  if (end > file.size + HEADER) throw new Error(CUT_OFF);

  const chunks = new Map<string, Chunk>();
  let offset = HEADER + 4;
  for (let count = 0; offset + HEADER <= Math.min(end, file.size); count++) {
    if (count === MAX_CHUNKS) throw new Error(DAMAGED);
    const header = await readView(file, { offset, size: HEADER });
    const tag = tagAt(header, 0);
    const size = header.getUint32(4, true);
    offset += HEADER;
    if (offset + size > file.size) throw new Error(CUT_OFF);
    chunks.set(tag, { offset, size });
    // No tag occurs in two lists, so a list's chunks are walked as if they were the file's.
    offset += tag === 'LIST' ? 4 : size + (size % 2);
  }
  return chunks;
}
