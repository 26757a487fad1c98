import { readMidi } from '../../engine/midi/readMidi';
import { PARSED_VERSION, parseSong } from '../../engine/sheet/parseSong';
import { hashOf } from '../../platform/hash';
import { readSample } from '../../platform/samples';
import type { Repository } from '../../storage/repository';
import { sampleId } from '../../storage/songs';

const SAMPLES = ['lanterns.mid', 'via-del-porto.mid'];

/** Lists the bundled songs, and reads them again if an update changed them or the reader. */
export function installSamples({ songs }: Repository) {
  return Promise.all(
    SAMPLES.map(async name => {
      const [song, bytes] = await Promise.all([songs.get(sampleId(name)), readSample(name)]);
      const hash = await hashOf(bytes);
      if (song?.fileHash === hash && song.parsedVersion === PARSED_VERSION) return;
      await songs.saveSample(name, hash, parseSong(readMidi(bytes), name).facts);
    }),
  );
}
