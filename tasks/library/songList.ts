import type { Repository, Song } from '../../storage/repository';
import { causeOf } from '../notices';
import { Observable } from '../observable';
import { Search, type SongQuery } from './search';

/** Songs are fetched this far each side of the top of the screen. */
const REACH = 60;

export interface Listing {
  /** What these rows answer. */
  query: SongQuery;
  rows: number[];
  /** The songs near the place in view, by row. */
  songs: Map<number, Song>;
  match: 'exact' | 'searching' | 'near';
}

/** The Library's list: the order of every song, and the details of those near the screen. */
export class SongList {
  readonly query = new Observable<SongQuery>({ text: '', by: 'title', descending: false });
  readonly listing = new Observable<Listing | null>(null);
  readonly failure = new Observable<string | null>(null);
  private readonly search: Search;
  private place = 0;
  private latest = 0;

  constructor(private readonly stored: Repository['listing']) {
    this.search = new Search(stored);
  }

  ask(change: Partial<SongQuery>) {
    this.query.set({ ...this.query.get(), ...change });
    this.place = 0;
    return this.load();
  }

  /** Call when stored songs may have changed. */
  refresh() {
    this.search.forget();
    return this.load();
  }

  async scrollTo(index: number) {
    const listing = this.listing.get();
    if (!listing || Math.abs(index - this.place) < REACH / 4) return;
    this.place = index;
    await this.attempt(async () => {
      const songs = await this.songsInReach(listing.rows);
      const current = this.listing.get();
      if (current?.rows === listing.rows) this.listing.set({ ...current, songs });
    });
  }

  private load() {
    const turn = ++this.latest;
    const isWanted = () => turn === this.latest;
    const query = this.query.get();

    const show = async (rows: number[], match: Listing['match']) => {
      if (!isWanted()) return;
      const place = this.place;
      const songs = await this.songsInReach(rows);
      if (place !== this.place) await show(rows, match);
      else if (isWanted()) this.listing.set({ query, rows, songs, match });
    };

    return this.attempt(async () => {
      const rows = await this.search.exact(query);
      if (rows.length > 0) return show(rows, 'exact');
      // A refresh leaves near matches in place until it has new ones.
      if (this.listing.get()?.query !== query) await show([], 'searching');
      if (isWanted()) await show(await this.search.forgiving(query, isWanted), 'near');
    });
  }

  private async songsInReach(rows: number[]) {
    const place = Math.min(this.place, rows.length);
    const near = rows.slice(Math.max(0, place - REACH), place + REACH);
    const songs = await this.stored.songsAt(near);
    // A song that has not changed stays the same object, so that its row is not drawn again.
    for (const [row, song] of songs) {
      const shown = this.listing.get()?.songs.get(row);
      if (shown && JSON.stringify(shown) === JSON.stringify(song)) songs.set(row, shown);
    }
    return songs;
  }

  private async attempt(work: () => Promise<void>) {
    try {
      await work();
      this.failure.set(null);
    } catch (error) {
      this.failure.set(causeOf(error));
    }
  }
}
