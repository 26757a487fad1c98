import { PARSED_VERSION } from '../engine/sheet/parseSong';
import type { Line, ParsedSong } from '../engine/sheet/types';
import type { Database } from './database';
import { replaceFacts } from './songColumns';
import type { Song } from './songs';

/** The cache of parsed sheets. One made from other bytes or by another reader counts as absent. */
export function sheetStore(database: Database) {
  return {
    async get({ id, fileHash }: Song): Promise<Line[] | undefined> {
      const [sheet] = await database.read<{ lines: string }>(
        'SELECT lines FROM sheets WHERE songId = ? AND fileHash = ? AND parsedVersion = ?',
        id,
        fileHash,
        PARSED_VERSION,
      );
      return sheet && JSON.parse(sheet.lines);
    },

    save: ({ id, fileHash }: Song, { facts, lines }: ParsedSong) =>
      database.transaction(async query => {
        const [song] = await query<{ parsedVersion: number }>(
          'SELECT parsedVersion FROM songs WHERE id = ? AND fileHash = ?',
          id,
          fileHash,
        );
        if (!song) return;
        if (song.parsedVersion !== PARSED_VERSION) await replaceFacts(query, id, fileHash, facts);
        await query(
          'REPLACE INTO sheets (songId, fileHash, parsedVersion, lines) VALUES (?, ?, ?, ?)',
          id,
          fileHash,
          PARSED_VERSION,
          JSON.stringify(lines),
        );
      }),
  };
}
