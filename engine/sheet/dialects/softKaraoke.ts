import { eventsOfKind, streamsOfKind, type TextEvent } from '../source';
import { countOf, shareOf } from '../stats';
import { readMarks } from '../words/marks';
import type { Dialect } from './types';

/** With no header to vouch for it, a shorter stream cannot be told from an arranger's notes. */
const MIN_UNMARKED_EVENTS = 30;
const MIN_BREAKS = 4;

const startsLine = ({ text }: TextEvent) => /^[/\\]/.test(text);
const isSyllable = ({ text }: TextEvent) => /^\s*[^\s\d]{0,12}\s*$/.test(text);

function holdsWords(events: TextEvent[], hasHeader: boolean): boolean {
  const timed = events.filter(({ tick }) => tick > 0);
  const isLong = timed.length >= MIN_UNMARKED_EVENTS;
  const areSyllables = shareOf(timed, isSyllable) > 0.8;
  if (hasHeader && (events.some(startsLine) || (areSyllables && timed.length > 3))) return true;
  if (countOf(timed, startsLine) >= MIN_BREAKS) return true;
  return isLong && areSyllables && new Set(timed.map(({ text }) => text)).size >= 20;
}

/** Soft Karaoke (.kar): text events, with "@" before a header and "/" or "\" before a line. */
export const softKaraoke: Dialect = {
  format: 'kar',

  voices({ streams }) {
    const hasHeader = eventsOfKind(streams, 'text').some(({ text }) => /^@[KTL]/.test(text));
    return streamsOfKind(streams, 'text')
      .map(({ events }) => events.filter(({ text }) => !/^[@%]/.test(text)))
      .filter(events => holdsWords(events, hasHeader))
      .map(events => readMarks(events, { isMarked: true }));
  },

  names({ streams }) {
    const [title, artist] = eventsOfKind(streams, 'text')
      .filter(({ text }) => text.startsWith('@T'))
      .map(({ text }) => text.slice(2));
    return { title, artist };
  },
};
