import { parseMidi, type MidiData } from 'midi-file';
import { bytesOf } from './bytes';

const ONE_TRACK_FILE = bytesOf('MThd\0\0\0\x06......MTrk....');

/** `midi-file` reads only whole files, so a chunk is handed to it as a file of one track. */
export function parseChunk(header: Uint8Array, body: Uint8Array): MidiData {
  const file = new Uint8Array(ONE_TRACK_FILE.length + body.length);
  file.set(ONE_TRACK_FILE);
  file.set(header, 8);
  file.set(body, ONE_TRACK_FILE.length);
  const fields = new DataView(file.buffer);
  fields.setUint16(10, 1);
  fields.setUint32(18, body.length);
  return parseMidi(file);
}
