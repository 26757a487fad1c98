import { startsWith } from './bytes';
import { checkEventCount } from './limits';
import { mendTrack, type MendedTrack } from './mendTrack';

const CHUNK_IDS = ['MThd', 'MTrk', 'XFIH', 'XFKM'] as const;
type ChunkId = (typeof CHUNK_IDS)[number];

const ID_BYTES = CHUNK_IDS.map(id => Array.from(id, letter => letter.charCodeAt(0)));
const CHUNK_HEAD = 8;
const HEADER_BODY = 6;
/** RMID, MacBinary and mail wrappers all end well within this. */
const MAX_WRAPPER_BYTES = 8192;

export interface Chunk {
  id: ChunkId;
  runs: MendedTrack['runs'];
}

export interface Container {
  /** The header's six bytes: format, track count and time division. */
  header: Uint8Array;
  chunks: Chunk[];
  /** Tracks that are cut short, garbled or missing. */
  damagedTracks: number;
}

/**
 * Finds a file's chunks by their names. Stated lengths and track counts are wrong in so many real
 * files that a track is taken to run to its own end-of-track event.
 */
export function findChunks(bytes: Uint8Array): Container {
  const headerAt = findHeader(bytes);
  const header = bytes.subarray(headerAt + CHUNK_HEAD, headerAt + CHUNK_HEAD + HEADER_BODY);
  if (header.length < HEADER_BODY) throw new Error('The file is cut off before its music starts.');

  const chunks: Chunk[] = [];
  let damagedTracks = 0;
  let eventCount = 0;
  let next = findChunk(bytes, headerAt + CHUNK_HEAD + HEADER_BODY);
  // A second header starts another song that was joined to this one.
  while (next && next.id !== 'MThd') {
    const start = next.at + CHUNK_HEAD;
    const statedEnd = start + uint32At(bytes, next.at + 4);
    const isLengthRight = statedEnd === bytes.length || chunkIdAt(bytes, statedEnd) !== undefined;
    const following = findChunk(bytes, isLengthRight ? statedEnd : start);
    const track = mendTrack(bytes.subarray(start, following?.at), statedEnd - start);
    checkEventCount((eventCount += Math.max(track.eventCount, 1)));
    chunks.push({ id: next.id, runs: track.runs });
    if (track.isDamaged) damagedTracks++;
    next = following;
  }

  const statedTracks = (header[2]! << 8) | header[3]!;
  const missing = statedTracks - chunks.filter(chunk => chunk.id === 'MTrk').length;
  return { header, chunks, damagedTracks: damagedTracks + Math.max(missing, 0) };
}

function findHeader(bytes: Uint8Array): number {
  if (bytes.length === 0) throw new Error('The file is empty.');
  const first = findChunk(bytes.subarray(0, MAX_WRAPPER_BYTES), 0);
  if (first?.id !== 'MThd') throw new Error('This is not a MIDI file.');
  return first.at;
}

function findChunk(bytes: Uint8Array, from: number): { id: ChunkId; at: number } | undefined {
  for (let at = from; at + CHUNK_HEAD <= bytes.length; at++) {
    const byte = bytes[at];
    const id = (byte === 0x4d || byte === 0x58) && chunkIdAt(bytes, at);
    if (id) return { id, at };
  }
  return undefined;
}

function chunkIdAt(bytes: Uint8Array, at: number): ChunkId | undefined {
  return CHUNK_IDS[ID_BYTES.findIndex(id => startsWith(bytes, id, at))];
}

function uint32At(bytes: Uint8Array, at: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset + at, 4).getUint32(0);
}
