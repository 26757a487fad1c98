import { checkMidiSize, readMidi } from '../../engine/midi/readMidi';
import type { MidiSong } from '../../engine/midi/types';
import { PARSED_VERSION, parseSong } from '../../engine/sheet/parseSong';
import type { Line } from '../../engine/sheet/types';
import { FileMissing, fileNameOf } from '../../platform/fileSource';
import { hashOf } from '../../platform/hash';
import { readSample } from '../../platform/samples';
import type { Copy } from '../../storage/files';
import type { Song, Source } from '../../storage/repository';
import type { Notices } from '../notices';
import type { Workshop } from './scan';
import type { Scanner } from './scanner';
import { stampOf } from './walk';

export interface LoadedSong {
  song: Song;
  midi: MidiSong;
  lines: Line[];
}

/** How long a tap waits for a source that was offline to answer, and for a moved file to be found. */
const RECONNECT_MS = 1000;
const SEARCH_MS = 3000;

class SourceOffline extends Error {
  constructor() {
    super('Source offline');
  }
}

/** The path holds other bytes than the song's. Only a scan can tell a new version from a swap. */
class FileChanged extends Error {
  constructor() {
    super('The file has changed, and its folder is being scanned. Try again in a moment.');
  }
}

function within<Result>(ms: number, work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function songLoader({ repository, reach }: Workshop, scanner: Scanner, notices: Notices) {
  async function readCopy(song: Song, source: Source, copy: Copy) {
    const wasOffline = source.status === 'unreachable';
    if (wasOffline && !(await within(RECONNECT_MS, reach.check(source)))) throw new SourceOffline();
    try {
      const files = reach.open(source);
      const stat = await files.stat(copy.path);
      checkMidiSize(stat.size);
      const bytes = await files.read(copy.path);
      if (stampOf(stat) === copy.stamp || (await hashOf(bytes)) === song.fileHash) return bytes;
    } catch (error) {
      if (await reach.isLost(source, error)) throw new SourceOffline();
      if (error instanceof FileMissing) await repository.files.forget(source.id, copy.path);
      throw error;
    }
    throw new FileChanged();
  }

  /** With `maySearch`, a file that is not where it was has its source scanned for it. */
  async function readSong(
    songId: string,
    maySearch: boolean,
  ): Promise<{ song: Song; bytes: Uint8Array }> {
    const song = await repository.songs.get(songId);
    if (!song) throw new Error('The song is no longer in the library.');
    if (song.isSample) return { song, bytes: await readSample(song.filePath) };

    const copies = await repository.files.copiesOf(song.fileHash);
    const astray = new Set(copies.length > 0 ? [] : [song.sourceId]);
    let failure: unknown = new FileMissing();
    for (const copy of copies) {
      const source = await repository.sources.get(copy.sourceId);
      try {
        if (source) return { song, bytes: await readCopy(song, source, copy) };
      } catch (error) {
        if (error instanceof FileMissing || error instanceof FileChanged) astray.add(copy.sourceId);
        if (failure instanceof FileMissing) failure = error;
      }
    }
    if (!maySearch || astray.size === 0) throw failure;
    await within(SEARCH_MS, Promise.all([...astray].map(id => scanner.scan(id))));
    return readSong(songId, false);
  }

  return async function loadSong(songId: string): Promise<LoadedSong> {
    const { song, bytes } = await readSong(songId, true);
    const midi = readMidi(bytes);
    const cached = await repository.sheets.get(song);
    if (cached) return { song, midi, lines: cached };

    const parsed = parseSong(midi, fileNameOf(song.filePath));
    const saving = notices.attempt('The song’s sheet could not be saved', () =>
      repository.sheets.save(song, parsed),
    );
    if (song.parsedVersion === PARSED_VERSION) return { song, midi, lines: parsed.lines };
    await saving;
    return { song: (await repository.songs.get(songId)) ?? song, midi, lines: parsed.lines };
  };
}
