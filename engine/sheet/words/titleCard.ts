import type { Names } from '../dialects/types';
import { lettersOf } from './letters';

/** A title in quotes, with at most a name beside it: sung speech has small words around it. */
const QUOTED_TITLE = /^([^a-z"]*)"\s*([^"]+?)\s*"\s*((?:[(A-Z\d][^"]*)?)$/;
const BRACKETED = /^\W{0,3}?[(<[]\s*(.+?)\s*[)>\]]\W{0,3}$/;

export const isQuotedTitle = (line: string) => QUOTED_TITLE.test(line);
export const isBracketed = (line: string) => BRACKETED.test(line);
export const isProperName = (line: string) =>
  /^[A-ZÀ-Þ][^\s,!?]*( [A-ZÀ-Þ][^\s,!?]*){1,5}$/.test(line);

/** Whether a line gives this name. Either may hold two names, as in "Title (Artist)". */
export function isNameIn(line: string, name: string | null | undefined): boolean {
  if (!name) return false;
  const partsOf = (text: string) => [text, ...text.split(/ - |[(:/]/)].map(lettersOf);
  const shown = partsOf(line);
  return partsOf(name).some(part => part.length >= 3 && shown.includes(part));
}

/** Reads a card that opens with the title in quotes, with the artist beside it or below it. */
export function namesOnCard([first = '', below = '']: string[]): Names {
  const [, before = '', title, after = ''] = QUOTED_TITLE.exec(first.trim()) ?? [];
  if (!title) return {};
  const beside = after || before.trim();
  return { title, artist: BRACKETED.exec(beside || below)?.[1] ?? beside };
}
