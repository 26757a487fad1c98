import uuid from 'react-native-uuid';
import type { Performance } from '../engine/playback/performance';
import { now, type Database, type Query, type Stored } from './database';
import { sortKeyOf } from './searchText';
import { AVAILABILITY, type Song } from './songs';

export const MAX_NOTE_LENGTH = 500;

export interface SetList {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  songCount: number;
}

export interface EntrySettings extends Performance {
  note: string;
}

export interface SetListEntry extends EntrySettings, Pick<Song, 'title' | 'availability'> {
  id: string;
  setListId: string;
  songId: string;
  /** Rises through the list, not always by one. */
  position: number;
  /** The song's own tempo. */
  songBpm: number;
}

const SET_LIST = '*, (SELECT count(*) FROM entries WHERE setListId = setLists.id) AS songCount';

function checkedName(name: string) {
  if (!name.trim()) throw new Error('Enter a name.');
  return name.trim();
}

function checkedNote(note: string) {
  if ([...note].length > MAX_NOTE_LENGTH) {
    throw new Error(`A note can have at most ${MAX_NOTE_LENGTH} characters.`);
  }
  return note;
}

async function insertEntry(query: Query, setListId: string, songId: string) {
  const added = await query(
    `INSERT INTO entries (id, setListId, songId, bpm, position)
    SELECT ?1, ?2, id, bpm, (SELECT coalesce(max(position) + 1, 0) FROM entries WHERE setListId = ?2)
    FROM songs WHERE id = ?3 AND NOT removed RETURNING id`,
    uuid.v4(),
    setListId,
    songId,
  );
  if (added.length === 0) throw new Error('The song is no longer in the library.');
}

const touch = (query: Query, id: string) =>
  query('UPDATE setLists SET updatedAt = ? WHERE id = ?', now(), id);

export function setListStore(database: Database) {
  const changeEntry = (id: string, change: (query: Query, setListId: string) => Promise<unknown>) =>
    database.transaction(async query => {
      const sql = 'SELECT setListId FROM entries WHERE id = ?';
      const [entry] = await query<{ setListId: string }>(sql, id);
      if (!entry) throw new Error('The song is no longer in the set list.');
      await change(query, entry.setListId);
      await touch(query, entry.setListId);
    });

  return {
    async all(): Promise<SetList[]> {
      const lists = await database.read<SetList>(`SELECT ${SET_LIST} FROM setLists`);
      return lists.sort((a, b) => (sortKeyOf(a.name) < sortKeyOf(b.name) ? -1 : 1));
    },

    async get(id: string): Promise<SetList | undefined> {
      return (await database.read<SetList>(`SELECT ${SET_LIST} FROM setLists WHERE id = ?`, id))[0];
    },

    /** In order; empty for a list that is gone. */
    async entries(setListId: string): Promise<SetListEntry[]> {
      const rows = await database.read<Omit<Stored<SetListEntry>, 'mixer'> & { mixer: string }>(
        `SELECT entries.*, title, songs.bpm AS songBpm, ${AVAILABILITY} AS availability
        FROM entries JOIN songs ON songs.id = songId WHERE setListId = ? ORDER BY position`,
        setListId,
      );
      return rows.map(row => ({
        ...row,
        melodyMuted: row.melodyMuted === 1,
        mixer: JSON.parse(row.mixer),
      }));
    },

    /** Resolves to the new list's id. */
    create: (name: string, firstSongId?: string) =>
      database.transaction(async query => {
        const id = uuid.v4();
        const sql = 'INSERT INTO setLists (id, name, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?3)';
        await query(sql, id, checkedName(name), now());
        if (firstSongId) await insertEntry(query, id, firstSongId);
        return id;
      }),

    rename: (id: string, name: string) =>
      database.transaction(async query => {
        await query('UPDATE setLists SET name = ? WHERE id = ?', checkedName(name), id);
        await touch(query, id);
      }),

    remove: (id: string) => database.write('DELETE FROM setLists WHERE id = ?', id),

    /** At the end, to be played as written. */
    addEntry: (setListId: string, songId: string) =>
      database.transaction(async query => {
        await insertEntry(query, setListId, songId);
        await touch(query, setListId);
      }),

    saveEntry: (id: string, { keyOffset, bpm, melodyMuted, mixer, note }: EntrySettings) =>
      changeEntry(id, query =>
        query(
          'UPDATE entries SET keyOffset = ?, bpm = ?, melodyMuted = ?, mixer = ?, note = ? WHERE id = ?',
          ...[keyOffset, bpm, Number(melodyMuted), JSON.stringify(mixer), checkedNote(note), id],
        ),
      ),

    saveNote: (id: string, note: string) =>
      changeEntry(id, query =>
        query('UPDATE entries SET note = ? WHERE id = ?', checkedNote(note), id),
      ),

    moveEntry: (id: string, toIndex: number) =>
      changeEntry(id, async (query, setListId) => {
        const others = await query<{ id: string }>(
          'SELECT id FROM entries WHERE setListId = ? AND id != ? ORDER BY position',
          setListId,
          id,
        );
        const order = others.map(entry => entry.id);
        order.splice(toIndex, 0, id);
        await query(
          'UPDATE entries SET position = key FROM json_each(?) WHERE entries.id = value',
          JSON.stringify(order),
        );
      }),

    removeEntry: (id: string) =>
      changeEntry(id, query => query('DELETE FROM entries WHERE id = ?', id)),
  };
}
