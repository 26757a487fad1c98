import { startsWith } from './bytes';

const META = 0xff;
const END_OF_TRACK = 0x2f;
/** An empty meta event of an unassigned type: it keeps the time of the event that it replaces. */
const FILLER = [META, 0x60, 0];
/** `midi-file` throws for these meta events at any other length. */
const META_LENGTHS: Record<number, number[] | undefined> = {
  0x00: [2],
  0x20: [1],
  0x21: [1],
  0x2f: [0],
  0x51: [3],
  0x54: [5],
  0x58: [2, 4],
  0x59: [2],
};
/** `midi-file` passes a text's bytes as call arguments, which a much longer one would overflow. */
const MAX_TEXT_BYTES = 32_768;
/** Data bytes of the system messages that belong on a cable but stray into files. */
const SYSTEM_DATA_BYTES: Record<number, number | undefined> = { 0xf1: 1, 0xf2: 2, 0xf3: 1 };

/** Events parsed this many bytes at a time are garbage before the collector has to move them. */
const RUN_BYTES = 4096;

export interface MendedTrack {
  /** The track's whole events, in runs that `midi-file` can read one at a time. */
  runs: Uint8Array[];
  eventCount: number;
  isDamaged: boolean;
}

/**
 * `midi-file` gives nothing for a track with one bad event, and half-filled events for a cut one.
 * This steps over the events without reading them, to keep the part that it can read.
 */
export function mendTrack(bytes: Uint8Array, statedLength: number): MendedTrack {
  const size = bytes.length;
  // Without an end-of-track event, only the stated length tells the track from junk after it.
  const knownEnd = startsWith(bytes, [META, END_OF_TRACK, 0], size - 3) ? -1 : statedLength;
  const runs: Uint8Array[] = [];
  let runStart = 0;
  /** Pairs of offsets in this run, each around an event that `midi-file` would reject. */
  let rejected: number[] = [];
  let at = 0;
  let intactEnd = 0;
  let eventCount = 0;
  let runningDataBytes = 0;
  let hasEnded = false;

  function readQuantity(): number {
    let value = 0;
    for (let length = 0; length < 4 && at < size; length++) {
      const byte = bytes[at++]!;
      value = (value << 7) | (byte & 0x7f);
      if (byte < 0x80) return value;
    }
    return Infinity;
  }

  while (at < size && !hasEnded) {
    if (bytes[at]! < 0x80) at++;
    else if (readQuantity() === Infinity) break;

    const eventStart = at;
    const status = bytes[at++] ?? META;
    let isReadable = true;
    if (status < 0x80) {
      if (runningDataBytes === 0) break;
      at += runningDataBytes - 1;
    } else if (status < 0xf0) {
      if (intactEnd - runStart > RUN_BYTES) {
        runs.push(replaceRanges(bytes.subarray(runStart, intactEnd), rejected));
        runStart = intactEnd;
        rejected = [];
      }
      runningDataBytes = status >= 0xc0 && status < 0xe0 ? 1 : 2;
      at += runningDataBytes;
    } else if (status === META) {
      const type = bytes[at++] ?? 0;
      hasEnded = type === END_OF_TRACK;
      const length = readQuantity();
      isReadable = META_LENGTHS[type]?.includes(length) ?? length <= MAX_TEXT_BYTES;
      if (!hasEnded) at += length;
    } else if (status === 0xf0 || status === 0xf7) {
      const length = readQuantity();
      at += length;
    } else {
      at += SYSTEM_DATA_BYTES[status] ?? 0;
      isReadable = false;
    }

    if (at > size) break;
    if (!isReadable) rejected.push(eventStart - runStart, at - runStart);
    intactEnd = at;
    eventCount++;
    if (at === knownEnd) hasEnded = true;
  }

  runs.push(replaceRanges(bytes.subarray(runStart, intactEnd), rejected));
  return { runs, eventCount, isDamaged: !hasEnded && statedLength > 0 };
}

function replaceRanges(bytes: Uint8Array, ranges: number[]): Uint8Array {
  if (ranges.length === 0) return bytes;
  const mended = new Uint8Array(bytes.length + ranges.length * FILLER.length);
  let written = 0;
  let from = 0;
  const append = (part: ArrayLike<number>) => {
    mended.set(part, written);
    written += part.length;
  };
  for (let i = 0; i < ranges.length; i += 2) {
    append(bytes.subarray(from, ranges[i]));
    append(FILLER);
    from = ranges[i + 1]!;
  }
  append(bytes.subarray(from));
  return mended.subarray(0, written);
}
