import { connect } from '../platform/database';
import { Database, type CommitListener } from './database';
import { fileStore } from './files';
import { songListing } from './listing';
import { migrate } from './schema';
import { setListStore } from './setLists';
import { sheetStore } from './sheets';
import { songStore } from './songs';
import { sourceStore } from './sources';

export type { EntrySettings, SetList, SetListEntry } from './setLists';
export type { Song } from './songs';
export type { Source } from './sources';

async function openDatabase() {
  const database = new Database(await connect());
  await database.read('PRAGMA foreign_keys = ON');
  await migrate(database);
  return database;
}

/** Everything that the app keeps in SQLite. A database that will not open is left as it is. */
export async function openRepository() {
  const database = await openDatabase().catch(error => {
    throw new Error(`Your library could not be opened, and has not been changed. ${error.message}`);
  });
  return {
    songs: songStore(database),
    listing: songListing(database),
    sheets: sheetStore(database),
    sources: sourceStore(database),
    files: fileStore(database),
    setLists: setListStore(database),
    onWrite: (listener: CommitListener) => database.onCommit(listener),
  };
}

export type Repository = Awaited<ReturnType<typeof openRepository>>;
