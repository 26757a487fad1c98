import { parseMidi, type MidiEvent } from 'midi-file';
import { bytesOf } from './bytes';

const ONE_TRACK_FILE = bytesOf('MThd\0\0\0\x06..\0\x01..MTrk....');
const FORMAT_AT = 8;
const DIVISION_AT = 12;
const LENGTH_AT = 18;

/** `midi-file` reads only whole files, so each run of events goes to it as a file of one track. */
export function runParser(headerBytes: Uint8Array) {
  // One buffer serves all the runs, as `midi-file` copies what it keeps.
  let file = new Uint8Array();
  let fields = new DataView(file.buffer);

  function parseAsFile(run: Uint8Array) {
    if (file.length < ONE_TRACK_FILE.length + run.length) {
      file = new Uint8Array(ONE_TRACK_FILE.length + 2 * run.length);
      fields = new DataView(file.buffer);
      file.set(ONE_TRACK_FILE);
      file.set(headerBytes.subarray(0, 2), FORMAT_AT);
      file.set(headerBytes.subarray(4), DIVISION_AT);
    }
    fields.setUint32(LENGTH_AT, run.length);
    file.set(run, ONE_TRACK_FILE.length);
    return parseMidi(file);
  }

  return {
    header: parseAsFile(new Uint8Array()).header,
    parse: (run: Uint8Array): MidiEvent[] => parseAsFile(run).tracks[0] ?? [],
  };
}
