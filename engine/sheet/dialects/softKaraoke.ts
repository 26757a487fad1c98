import { eventsStarting, streamsOfKind, type TextEvent } from '../source';
import { countOf, shareOf } from '../stats';
import { readMarks } from '../words/marks';
import type { Dialect } from './types';

/** With no header to vouch for it, fewer different syllables could be an arranger's notes. */
const MIN_VARIETY = 24;
const MIN_BREAKS = 4;

const startsLine = ({ text }: TextEvent) => text[0] === '/' || text[0] === '\\';
const isSyllable = ({ text }: TextEvent) => /^\s*[^\s\d]{0,12}\s*$/.test(text);

function holdsWords(events: TextEvent[], hasHeader: boolean): boolean {
  const timed = events.filter(({ tick }) => tick > 0);
  if (hasHeader ? events.some(startsLine) : countOf(timed, startsLine) >= MIN_BREAKS) return true;
  const variety = new Set(timed.map(({ text }) => text)).size;
  return variety >= (hasHeader ? MIN_BREAKS : MIN_VARIETY) && shareOf(timed, isSyllable) > 0.8;
}

/** Soft Karaoke (.kar): text events, with "@" before a header and "/" or "\" before a line. */
export const softKaraoke: Dialect = {
  format: 'kar',

  words({ streams }) {
    const hasHeader = eventsStarting(streams, 'text', '@').some(({ text }) => /^@[KTL]/.test(text));
    return streamsOfKind(streams, 'text')
      .map(({ events }) => events.filter(({ text }) => text[0] !== '@' && text[0] !== '%'))
      .filter(events => holdsWords(events, hasHeader))
      .map(events => ({ voice: readMarks(events, { isMarked: true }) }));
  },

  names({ streams }) {
    const [title, artist] = eventsStarting(streams, 'text', '@T').map(({ text }) => text.slice(2));
    return { title, artist };
  },
};
