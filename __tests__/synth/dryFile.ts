import { midiFile } from '../support/midiBuilder';

/** A file with the reverb off, so that silence is silent. */
export function dryFile() {
  const file = midiFile();
  for (let channel = 1; channel <= 16; channel++) file.controller(0, channel, 91, 0);
  return file;
}
