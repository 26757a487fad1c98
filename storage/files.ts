import uuid from 'react-native-uuid';
import { PARSED_VERSION } from '../engine/sheet/parseSong';
import type { SongFacts } from '../engine/sheet/types';
import { now, type Database, type Query } from './database';
import { followChangedFiles, followMovedFiles } from './followFiles';
import { insertSong, replaceFacts } from './songColumns';

export interface Refusal {
  path: string;
  refusal: string;
}

/** A `stamp` is a file's size and date: while it stays the same, the file is not read again. */
export interface SongFile {
  path: string;
  stamp: string;
  hash: string;
  facts: SongFacts;
}

/** A refusal without a stamp is a failure to read, which the next scan tries again. */
export type Finding = SongFile | (Refusal & { stamp?: string });

export interface Copy {
  sourceId: string;
  path: string;
  stamp: string | null;
}

async function recordSong(query: Query, sourceId: string, file: SongFile, restore: boolean) {
  const { path, hash, facts } = file;
  const [song] = await query<{ id: string; parsedVersion: number; removed: number }>(
    'SELECT id, parsedVersion, removed FROM songs WHERE fileHash = ?',
    hash,
  );
  if (song) {
    if (song.parsedVersion !== PARSED_VERSION) await replaceFacts(query, song.id, hash, facts);
    if (song.removed && restore) await query('UPDATE songs SET removed = 0 WHERE id = ?', song.id);
    return;
  }
  const [earlier] = await query<{ id: string }>(
    `SELECT id FROM songs WHERE NOT (removed AND ?3) AND (sourceId = ?1 AND filePath = ?2
      OR fileHash = (SELECT hash FROM files WHERE sourceId = ?1 AND path = ?2)) ORDER BY +rowid`,
    sourceId,
    path,
    Number(restore),
  );
  const place = { sourceId, filePath: path, fileHash: hash, replaces: earlier?.id ?? null };
  await insertSong(query, { id: uuid.v4(), ...place, isSample: 0, addedAt: now() }, facts);
}

function recordFile(query: Query, sourceId: string, finding: Finding) {
  return query(
    `INSERT INTO files (sourceId, path, stamp, parsedVersion, hash, refusal)
    VALUES (?, ?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET stamp = excluded.stamp, parsedVersion = excluded.parsedVersion,
      refusal = excluded.refusal, hash = iif(excluded.stamp IS NULL, hash, excluded.hash)`,
    sourceId,
    finding.path,
    finding.stamp ?? null,
    PARSED_VERSION,
    'hash' in finding ? finding.hash : null,
    'refusal' in finding ? finding.refusal : null,
  );
}

const forgetFiles = (query: Query, sourceId: string, paths: string[]) =>
  query(
    'DELETE FROM files WHERE sourceId = ? AND path IN (SELECT value FROM json_each(?))',
    sourceId,
    JSON.stringify(paths),
  );

/** What scans have found. A song has as many copies as there are files with its hash. */
export function fileStore(database: Database) {
  return {
    /** Each known path's stamp; null where the file must be read again. */
    async stamps(sourceId: string): Promise<Map<string, string | null>> {
      const [known] = await database.read<{ pairs: string }>(
        `SELECT json_group_array(json_array(path, iif(parsedVersion = ?, stamp, NULL))) AS pairs
        FROM files WHERE sourceId = ?`,
        PARSED_VERSION,
        sourceId,
      );
      return new Map(JSON.parse(known!.pairs));
    },

    /** `restore` brings back songs that the user had removed. */
    record: (sourceId: string, findings: Finding[], restore: boolean) =>
      database.transaction(
        async query => {
          for (const finding of findings) {
            if ('hash' in finding) await recordSong(query, sourceId, finding, restore);
            await recordFile(query, sourceId, finding);
          }
        },
        { more: true },
      ),

    forget: (sourceId: string, path: string) =>
      database.transaction(query => forgetFiles(query, sourceId, [path])),

    /** Ends a scan that saw the whole source: what it did not find is gone. */
    settle: (sourceId: string, gonePaths: string[]) =>
      database.transaction(async query => {
        await forgetFiles(query, sourceId, gonePaths);
        await followMovedFiles(query);
        await followChangedFiles(query);
      }),

    /** The likeliest to answer comes first. */
    copiesOf: (hash: string) =>
      database.read<Copy>(
        `SELECT sourceId, path, stamp FROM files JOIN sources ON sources.id = sourceId
        WHERE hash = ? ORDER BY offlineCause IS NOT NULL, kind != 'app_folder', kind = 'smb'`,
        hash,
      ),

    refusals: (sourceId: string) =>
      database.read<Refusal>(
        'SELECT path, refusal FROM files WHERE sourceId = ? AND refusal IS NOT NULL ORDER BY path',
        sourceId,
      ),
  };
}
