import type { Query } from './database';
import { replaceFacts } from './songColumns';
import { selectSongs } from './songs';

/** Points each song whose file has moved at a copy that is still there. */
export async function followMovedFiles(query: Query) {
  await query(
    `UPDATE songs SET (sourceId, filePath) = (SELECT sourceId, path FROM files WHERE hash = fileHash)
    WHERE NOT isSample
      AND NOT EXISTS (SELECT 1 FROM files
        WHERE hash = fileHash AND files.sourceId = songs.sourceId AND path = filePath)
      AND EXISTS (SELECT 1 FROM files WHERE hash = fileHash)`,
  );
}

/**
 * New bytes at a known path are first listed as a new song. Only after the whole source has been
 * seen is it clear that the old bytes did not just move; then the old song takes over the new ones.
 */
export async function followChangedFiles(query: Query) {
  const changes = await query<{ oldId: string; newId: string }>(
    `SELECT old.id AS oldId, new.id AS newId
    FROM songs new JOIN songs old ON old.id = new.replaces
    JOIN files ON files.sourceId = old.sourceId AND path = old.filePath AND hash = new.fileHash
    WHERE new.replaces IS NOT NULL AND NOT old.isSample
      AND NOT EXISTS (SELECT 1 FROM files WHERE hash = old.fileHash)`,
  );
  for (const { oldId, newId } of changes) {
    const [newer] = await selectSongs(query, 'id = ?', newId);
    const moved = await query(
      'UPDATE entries SET songId = ? WHERE songId = ? RETURNING id',
      oldId,
      newId,
    );
    if (moved.length > 0) await query('UPDATE songs SET removed = 0 WHERE id = ?', oldId);
    await query('DELETE FROM songs WHERE id = ?', newId);
    await replaceFacts(query, oldId, newer!.fileHash, newer!);
  }
}
