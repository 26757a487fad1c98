import { GEN } from './generators';
import { RegionReader } from './regions';
import { DAMAGED, findChunks, readView } from './riff';
import type { Bank, ByteRanges, Preset, Region } from './types';
import { Table, type ZoneTables } from './zones';

export const MAX_BANK_BYTES = 500 * 1024 * 1024;
/** Records are indexed by 16 bits, so no sound table comes near this. */
const MAX_TABLE_BYTES = 4 * 1024 * 1024;
const DRUM_BANK = 128;
const NO_PRESETS = 'This SoundFont has no instruments in it.';

export function checkBankSize(byteCount: number): void {
  if (byteCount > MAX_BANK_BYTES) throw new Error('This SoundFont is larger than 500 MB.');
}

/** Reads a bank's tables, but none of its samples. Throws with the cause in a user's words. */
export async function openBank(file: ByteRanges): Promise<Bank> {
  checkBankSize(file.size);
  const chunks = await findChunks(file);
  const table = async (tag: string, recordSize: number) => {
    const chunk = chunks.get(tag);
    if (!chunk || chunk.size > MAX_TABLE_BYTES) throw new Error(DAMAGED);
    return new Table(await readView(file, chunk), recordSize);
  };

  const version = await table('ifil', 4);
  if (version.count === 0 && version.word(0, 0) > 2) {
    throw new Error('This is a compressed SoundFont (.sf3). Only .sf2 banks can be played.');
  }
  const zoneTables = async (level: 'p' | 'i') => ({
    zones: await table(`${level}bag`, 4),
    generators: await table(`${level}gen`, 4),
    modulators: await table(`${level}mod`, 10),
  });
  const headers = await table('phdr', 38);
  const presetTables: ZoneTables = {
    headers,
    zoneField: 24,
    link: GEN.instrument,
    ...(await zoneTables('p')),
  };
  const instrumentTables: ZoneTables = {
    headers: await table('inst', 22),
    zoneField: 20,
    link: GEN.sample,
    ...(await zoneTables('i')),
  };
  const samples = await table('shdr', 46);
  const sampleData = chunks.get('smpl');
  if (!sampleData) throw new Error(NO_PRESETS);

  const reader = new RegionReader(file, sampleData, presetTables, instrumentTables, samples);
  const presets = Array.from({ length: Math.max(0, headers.count) }, (_, index): Preset => {
    let regions: Region[] | undefined;
    const bank = headers.word(index, 22);
    return {
      drums: bank === DRUM_BANK,
      bank: bank === DRUM_BANK ? 0 : bank,
      program: headers.word(index, 20),
      regions: () => (regions ??= reader.regionsOf(index)),
    };
  });
  if (!presets.some(preset => preset.regions().length > 0)) throw new Error(NO_PRESETS);
  return { presets };
}
