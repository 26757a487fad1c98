import type { Database } from './database';
import { selectSongs, type Song } from './songs';

const SORT_COLUMNS = { title: 'titleOrder', artist: 'artistOrder', bpm: 'bpm', key: 'keyOrder' };

export interface SongOrder {
  by: keyof typeof SORT_COLUMNS;
  descending: boolean;
}

/** A song must hold, for every term, at least one of the term's texts. */
export type Terms = string[][];

const holding = (terms: Terms) =>
  terms.map(texts => `(${texts.map(() => 'instr(searchText, ?)').join(' OR ')})`).join(' AND ') ||
  'TRUE';

/** The Library's queries. A listing is only row numbers, so that its length costs little. */
export function songListing(database: Database) {
  return {
    /** The songs that hold `terms`, in order, with those that also hold `best` ahead of the rest. */
    async find({ by, descending }: SongOrder, terms: Terms, best: Terms): Promise<number[]> {
      const direction = descending ? 'DESC' : 'ASC';
      const order = [
        ...(best.length > 0 ? [`NOT (${holding(best)})`] : []),
        `${SORT_COLUMNS[by]} ${direction} ${by === 'artist' ? 'NULLS LAST' : ''}`,
        ...(by === 'title' ? [] : ['titleOrder']),
      ];
      const [found] = await database.read<{ list: string }>(
        `SELECT json_group_array(row) AS list FROM (
          SELECT rowid AS row FROM songs WHERE removed = 0 AND ${holding(terms)}
          ORDER BY ${order.join()}
        )`,
        ...terms.flat(),
        ...best.flat(),
      );
      return JSON.parse(found!.list);
    },

    async songsAt(rows: number[]): Promise<Map<number, Song>> {
      const listed = 'rowid IN (SELECT value FROM json_each(?))';
      const songs = await selectSongs(database.read, listed, JSON.stringify(rows));
      return new Map(songs.map(song => [song.row, song]));
    },

    /** The words of every title and artist, in pieces that are each quick to go through. */
    async searchTexts(): Promise<string[]> {
      const pieces = await database.read<{ text: string }>(
        `SELECT group_concat(searchText, '') AS text FROM songs WHERE removed = 0
        GROUP BY rowid / 500`,
      );
      return pieces.map(({ text }) => text);
    },
  };
}
