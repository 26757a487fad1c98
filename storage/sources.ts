import uuid from 'react-native-uuid';
import { PARSED_VERSION } from '../engine/sheet/parseSong';
import { now, type Database, type Stored } from './database';
import { followMovedFiles } from './followFiles';
import { APP_FOLDER_ID } from './schema';
import { removeSongs } from './songs';

export interface SourceAddress {
  kind: 'app_folder' | 'cloud' | 'usb' | 'smb';
  name: string;
  /** Tells one source from another. */
  uri: string;
  bookmark: string | null;
  host: string | null;
  share: string | null;
  user: string | null;
}

export interface Source extends SourceAddress {
  id: string;
  status: 'ok' | 'unreachable' | 'scanning';
  /** Why it is unreachable, in words for the user. */
  offlineCause: string | null;
  /** It is new, or a scan found changes and has not reached its end. */
  scanDue: boolean;
  lastScanAt: string | null;
}

export interface SourceSummary extends Source {
  songCount: number;
  refusedCount: number;
}

const SOURCE = `*, CASE WHEN offlineCause IS NOT NULL THEN 'unreachable'
  WHEN scanDue THEN 'scanning' ELSE 'ok' END AS status`;

const ONLY_IN_SOURCE = `sourceId = ?1 AND NOT isSample AND NOT removed
  AND NOT EXISTS (SELECT 1 FROM files WHERE hash = fileHash AND files.sourceId != ?1)`;

const toSource = <Row extends Stored<Source>>(row: Row) => ({ ...row, scanDue: row.scanDue === 1 });

export function sourceStore(database: Database) {
  return {
    async all(): Promise<Source[]> {
      const rows = await database.read<Stored<Source>>(`SELECT ${SOURCE} FROM sources`);
      return rows.map(toSource);
    },

    async get(id: string): Promise<Source | undefined> {
      const sql = `SELECT ${SOURCE} FROM sources WHERE id = ?`;
      return (await database.read<Stored<Source>>(sql, id)).map(toSource)[0];
    },

    async summaries(): Promise<SourceSummary[]> {
      const rows = await database.read<Stored<SourceSummary>>(
        `SELECT ${SOURCE},
          (SELECT count(DISTINCT hash) FROM files WHERE sourceId = sources.id
            AND hash NOT IN (SELECT fileHash FROM songs WHERE removed)) AS songCount,
          (SELECT count(*) FROM files
            WHERE sourceId = sources.id AND refusal IS NOT NULL) AS refusedCount
        FROM sources ORDER BY rowid`,
      );
      return rows.map(toSource);
    },

    /** Adding a known source again renews how it is reached. Resolves to its id. */
    add: ({ kind, name, uri, bookmark, host, share, user }: SourceAddress) =>
      database.transaction(async query => {
        const [source] = await query<{ id: string }>(
          `INSERT INTO sources (id, kind, name, uri, bookmark, host, share, user)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?)
          ON CONFLICT (uri) DO UPDATE SET bookmark = excluded.bookmark, user = excluded.user
          RETURNING id`,
          ...[uuid.v4(), kind, name, uri, bookmark, host, share, user],
        );
        return source!.id;
      }),

    setBookmark: (id: string, bookmark: string) =>
      database.write('UPDATE sources SET bookmark = ? WHERE id = ?', bookmark, id),

    /** Null when it is reachable. */
    setOfflineCause: (id: string, cause: string | null) =>
      database.write('UPDATE sources SET offlineCause = ? WHERE id = ?', cause, id),

    /** Sources with files that another version of the reader has read. */
    async outdated(): Promise<string[]> {
      const rows = await database.read<{ sourceId: string }>(
        'SELECT DISTINCT sourceId FROM files WHERE parsedVersion != ?',
        PARSED_VERSION,
      );
      return rows.map(({ sourceId }) => sourceId);
    },

    beginScan: (id: string) => database.write('UPDATE sources SET scanDue = 1 WHERE id = ?', id),

    finishScan: (id: string) =>
      database.write('UPDATE sources SET scanDue = 0, lastScanAt = ? WHERE id = ?', now(), id),

    /** What `remove` would take: the songs that have no copy elsewhere, and their entries. */
    async removalCost(id: string) {
      const [cost] = await database.read<{ songs: number; entries: number }>(
        `SELECT count(DISTINCT songs.id) AS songs, count(entries.id) AS entries
        FROM songs LEFT JOIN entries ON songId = songs.id WHERE ${ONLY_IN_SOURCE}`,
        id,
      );
      return cost!;
    },

    /** No file is deleted. The app's folder loses its songs but stays, for what is picked next. */
    remove: (id: string) =>
      database.transaction(async query => {
        if (id === APP_FOLDER_ID) return removeSongs(query, ONLY_IN_SOURCE, id);
        await query('DELETE FROM files WHERE sourceId = ?', id);
        await followMovedFiles(query);
        await query('DELETE FROM sources WHERE id = ?', id);
      }),
  };
}
