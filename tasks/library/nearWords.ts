import Fuse from 'fuse.js';
import { pause } from './pacer';

const SHORTEST_WORD = 4;
/** A word this long may be two letters out; a shorter one, one. */
const LONG_WORD = 7;
const WORDS_PER_SLICE = 500;
const MOST_WORDS = 20;

const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** The distinct words of the library's search texts, gathered in slices. */
export async function vocabularyOf(texts: string[]): Promise<string[]> {
  const words = new Set<string>();
  for (const text of texts) {
    for (const word of text.split(' ')) words.add(word);
    await pause(0);
  }
  return [...words];
}

/** The library's words that `typed` may be a slip for. It works in slices until `isWanted` fails. */
export async function nearWords(typed: string, vocabulary: string[], isWanted: () => boolean) {
  if (typed.length < SHORTEST_WORD) return [];
  // Two letters the wrong way round are one slip to a typist, but two to fuse.js.
  const swaps = new Set(swapsOf(typed));
  const swapped = vocabulary.filter(word => swaps.has(word.slice(0, typed.length)));
  if (swapped.length > 0) return swapped.slice(0, MOST_WORDS);

  const slips = typed.length < LONG_WORD ? 1 : 2;
  const options = {
    threshold: (slips + 0.5) / typed.length,
    includeScore: true,
    ignoreFieldNorm: true,
    // A match must begin at the word's start, or a letter from it.
    distance: 3 * typed.length,
  };
  const likely = vocabulary.filter(word => word.length >= typed.length - slips);
  const matches: { item: string; score?: number }[] = [];
  for (let at = 0; at < likely.length && isWanted(); at += WORDS_PER_SLICE) {
    matches.push(...new Fuse(likely.slice(at, at + WORDS_PER_SLICE), options).search(typed));
    await pause(0);
  }
  const best = matches.reduce((least, { score = 0 }) => Math.min(least, score), 1);
  return matches
    .filter(({ score }) => score === best)
    .map(({ item }) => item)
    .sort((a, b) => Math.abs(a.length - typed.length) - Math.abs(b.length - typed.length))
    .slice(0, MOST_WORDS);
}
