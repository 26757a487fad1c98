import type { Database } from './database';

export const APP_FOLDER_ID = 'app-folder';

const VERSION_1 = [
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    uri TEXT NOT NULL UNIQUE,
    bookmark TEXT,
    host TEXT,
    share TEXT,
    user TEXT,
    offlineCause TEXT,
    scanDue INTEGER NOT NULL DEFAULT 1,
    lastScanAt TEXT
  ) STRICT`,
  `INSERT INTO sources (id, kind, name, uri)
    VALUES ('${APP_FOLDER_ID}', 'app_folder', 'App folder', '')`,

  `CREATE TABLE files (
    sourceId TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    stamp TEXT,
    parsedVersion INTEGER,
    hash TEXT,
    refusal TEXT,
    PRIMARY KEY (sourceId, path)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX filesByHash ON files (hash)',
  'CREATE INDEX refusedFiles ON files (sourceId) WHERE refusal IS NOT NULL',

  `CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    sourceId TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    fileHash TEXT NOT NULL UNIQUE,
    isSample INTEGER NOT NULL,
    addedAt TEXT NOT NULL,
    replaces TEXT,
    removed INTEGER NOT NULL DEFAULT 0,
    renamed INTEGER NOT NULL DEFAULT 0,
    chosenMelodyChannel INTEGER CHECK (chosenMelodyChannel BETWEEN 1 AND 16),
    title TEXT NOT NULL,
    artist TEXT,
    titleOrder TEXT NOT NULL,
    artistOrder TEXT,
    searchText TEXT NOT NULL,
    parsedVersion INTEGER NOT NULL,
    format TEXT NOT NULL,
    bpm REAL NOT NULL,
    originalKey TEXT NOT NULL,
    keyOrder INTEGER NOT NULL,
    durationMs REAL NOT NULL,
    hasLyrics INTEGER NOT NULL,
    hasChords INTEGER NOT NULL,
    melodyChannel INTEGER NOT NULL,
    wordsChannel INTEGER,
    warning TEXT
  ) STRICT`,
  'CREATE INDEX songsByPlace ON songs (sourceId, filePath)',
  // Each holds the search text too, so that a search in any order reads one index and no rows.
  'CREATE INDEX songsByTitle ON songs (titleOrder, searchText) WHERE removed = 0',
  'CREATE INDEX songsByArtist ON songs (artistOrder, titleOrder, searchText) WHERE removed = 0',
  'CREATE INDEX songsByBpm ON songs (bpm, titleOrder, searchText) WHERE removed = 0',
  'CREATE INDEX songsByKey ON songs (keyOrder, titleOrder, searchText) WHERE removed = 0',

  `CREATE TABLE sheets (
    songId TEXT PRIMARY KEY REFERENCES songs ON DELETE CASCADE,
    fileHash TEXT NOT NULL,
    parsedVersion INTEGER NOT NULL,
    lines TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE setLists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    setListId TEXT NOT NULL REFERENCES setLists ON DELETE CASCADE,
    songId TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
    position INTEGER NOT NULL,
    keyOffset INTEGER NOT NULL DEFAULT 0 CHECK (keyOffset BETWEEN -24 AND 24),
    bpm REAL NOT NULL CHECK (bpm > 0),
    melodyMuted INTEGER NOT NULL DEFAULT 0,
    mixer TEXT NOT NULL DEFAULT '[]',
    note TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  'CREATE INDEX entriesByList ON entries (setListId, position)',
  'CREATE INDEX entriesBySong ON entries (songId)',
];

/** The statements that lead to each version. Add a step for a change; never edit a released one. */
export const MIGRATIONS = [VERSION_1];

/** Brings the database up to date, whole or not at all. */
export async function migrate(database: Database, migrations = MIGRATIONS) {
  const [header] = await database.read<{ user_version: number }>('PRAGMA user_version');
  const version = header!.user_version;
  if (version > migrations.length) {
    throw new Error('It was saved by a newer version of the app. Update the app.');
  }
  if (version === migrations.length) return;
  await database.transaction(async query => {
    for (const statement of migrations.slice(version).flat()) await query(statement);
    await query(`PRAGMA user_version = ${migrations.length}`);
  });
}
