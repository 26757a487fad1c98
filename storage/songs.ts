import type { SongFacts } from '../engine/sheet/types';
import { now, type Database, type Query, type Stored } from './database';
import { APP_FOLDER_ID } from './schema';
import { insertSong, nameColumns, replaceFacts, updateSong, type SongNames } from './songColumns';

/** `melodyChannel` is the user's choice if there is one, else the file's. */
export interface Song extends SongFacts {
  id: string;
  /** Where one of its copies is, or last was. */
  sourceId: string;
  filePath: string;
  fileHash: string;
  isSample: boolean;
  addedAt: string;
  parsedVersion: number;
  /** Offline when every copy is in an unreachable source; missing when there is no copy. */
  availability: 'ok' | 'offline' | 'missing';
}

export const AVAILABILITY = `iif(isSample, 'ok', coalesce((
  SELECT max(iif(offlineCause IS NULL, 'ok', 'offline'))
  FROM files JOIN sources ON sources.id = files.sourceId WHERE hash = fileHash
), 'missing'))`;

/** With each song, the number by which a listing names it. */
export async function selectSongs(query: Query, condition: string, value: string) {
  const rows = await query<Stored<Song> & { row: number }>(
    `SELECT rowid AS row, id, sourceId, filePath, fileHash, isSample, addedAt, parsedVersion,
      title, artist, format, bpm, originalKey, durationMs, hasLyrics, hasChords, wordsChannel,
      warning, coalesce(chosenMelodyChannel, melodyChannel) AS melodyChannel,
      ${AVAILABILITY} AS availability
    FROM songs WHERE ${condition}`,
    value,
  );
  return rows.map(row => ({
    ...row,
    isSample: row.isSample === 1,
    hasLyrics: row.hasLyrics === 1,
    hasChords: row.hasChords === 1,
  }));
}

/** A removed song keeps its row, so that a rescan knows its file and leaves it out. */
export async function removeSongs(query: Query, condition: string, value: string) {
  const ids = `SELECT id FROM songs WHERE NOT isSample AND ${condition}`;
  await query(`DELETE FROM entries WHERE songId IN (${ids})`, value);
  await query(`DELETE FROM sheets WHERE songId IN (${ids})`, value);
  await query(`UPDATE songs SET removed = 1 WHERE id IN (${ids})`, value);
}

export const sampleId = (fileName: string) => `sample:${fileName}`;

export function songStore(database: Database) {
  return {
    async get(id: string): Promise<Song | undefined> {
      return (await selectSongs(database.read, 'id = ? AND NOT removed', id))[0];
    },

    async isListed(fileHash: string) {
      const sql = 'SELECT 1 FROM songs WHERE fileHash = ? AND NOT removed';
      return (await database.read(sql, fileHash)).length > 0;
    },

    async rename(id: string, names: SongNames) {
      const title = names.title.trim();
      if (!title) throw new Error('Enter a title.');
      const columns = nameColumns({ title, artist: names.artist?.trim() || null });
      await database.transaction(query => updateSong(query, id, { ...columns, renamed: 1 }));
    },

    setMelodyChannel: (id: string, channel: number) =>
      database.write('UPDATE songs SET chosenMelodyChannel = ? WHERE id = ?', channel, id),

    async entryCount(id: string) {
      return (await database.read('SELECT 1 FROM entries WHERE songId = ?', id)).length;
    },

    /** Takes its set-list entries with it. The file is left alone. */
    remove: (id: string) => database.transaction(query => removeSongs(query, 'id = ?', id)),

    saveSample: (filePath: string, fileHash: string, facts: SongFacts) =>
      database.transaction(async query => {
        const id = sampleId(filePath);
        const [known] = await query('SELECT 1 FROM songs WHERE id = ?', id);
        if (known) return replaceFacts(query, id, fileHash, facts);
        const place = { sourceId: APP_FOLDER_ID, filePath, fileHash };
        await insertSong(query, { id, ...place, isSample: 1, addedAt: now() }, facts);
      }),
  };
}
