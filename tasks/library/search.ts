import type { SongOrder, Terms } from '../../storage/listing';
import type { Repository } from '../../storage/repository';
import { wordsOf } from '../../storage/searchText';
import { nearWords, vocabularyOf } from './nearWords';

const MOST_WORDS = 12;

export interface SongQuery extends SongOrder {
  text: string;
}

const whole = (word: string) => ` ${word} `;
const start = (word: string) => ` ${word}`;

/** Finds songs by the starts of words, else by any part of them, else by words spelt nearly so. */
export class Search {
  private vocabulary: Promise<string[]> | null = null;

  constructor(private readonly listing: Repository['listing']) {}

  /** Call when titles may have changed. */
  forget() {
    this.vocabulary = null;
  }

  async exact(query: SongQuery): Promise<number[]> {
    const words = wordsOf(query.text).slice(0, MOST_WORDS);
    const terms = (form: (word: string) => string) => words.map(word => [form(word)]);
    const rows = await this.listing.find(query, terms(start), terms(whole));
    return rows.length > 0 ? rows : this.listing.find(query, terms(String), []);
  }

  async forgiving(query: SongQuery, isWanted: () => boolean): Promise<number[]> {
    const vocabulary = await (this.vocabulary ??= this.listing.searchTexts().then(vocabularyOf));
    const terms: Terms = [];
    for (const word of wordsOf(query.text).slice(0, MOST_WORDS)) {
      const isKnown = vocabulary.some(known => known.startsWith(word));
      const texts = isKnown
        ? [start(word)]
        : (await nearWords(word, vocabulary, isWanted)).map(whole);
      if (texts.length === 0) return [];
      terms.push(texts);
    }
    return this.listing.find(query, terms, []);
  }
}
