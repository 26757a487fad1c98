import { parseKey } from '../engine/music/keys';
import { PARSED_VERSION } from '../engine/sheet/parseSong';
import type { SongFacts } from '../engine/sheet/types';
import type { SqlValue } from '../platform/connection';
import type { Query } from './database';
import { searchTextOf, sortKeyOf } from './searchText';

export type Columns = Record<string, SqlValue>;

export type SongNames = Pick<SongFacts, 'title' | 'artist'>;

export const nameColumns = ({ title, artist }: SongNames): Columns => ({
  title,
  artist,
  titleOrder: sortKeyOf(title),
  artistOrder: sortKeyOf(artist ?? '') || null,
  searchText: searchTextOf(`${title} ${artist ?? ''}`),
});

export function factColumns(facts: SongFacts): Columns {
  const { tonic, minor } = parseKey(facts.originalKey);
  return {
    parsedVersion: PARSED_VERSION,
    format: facts.format,
    bpm: facts.bpm,
    originalKey: facts.originalKey,
    keyOrder: tonic * 2 + Number(minor),
    durationMs: facts.durationMs,
    hasLyrics: Number(facts.hasLyrics),
    hasChords: Number(facts.hasChords),
    melodyChannel: facts.melodyChannel,
    wordsChannel: facts.wordsChannel,
    warning: facts.warning,
  };
}

export function insertSong(query: Query, identity: Columns, facts: SongFacts) {
  const columns = { ...identity, ...nameColumns(facts), ...factColumns(facts) };
  const names = Object.keys(columns);
  return query(
    `INSERT INTO songs (${names.join()}) VALUES (${names.map(() => '?').join()})`,
    ...Object.values(columns),
  );
}

export function updateSong(query: Query, id: string, columns: Columns, condition = 'TRUE') {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  return query(
    `UPDATE songs SET ${assignments.join()} WHERE id = ? AND ${condition}`,
    ...Object.values(columns),
    id,
  );
}

/** Stores a new reading of a song's file. What the user typed or chose stays. */
export async function replaceFacts(query: Query, id: string, fileHash: string, facts: SongFacts) {
  // An entry that plays the song as written goes on doing so.
  await query(
    'UPDATE entries SET bpm = ? WHERE songId = ? AND bpm = (SELECT bpm FROM songs WHERE id = songId)',
    facts.bpm,
    id,
  );
  await updateSong(query, id, { fileHash, ...factColumns(facts) });
  await updateSong(query, id, nameColumns(facts), 'NOT renamed');
}
