import { eventsStarting, streamsOfKind, type TextEvent } from '../source';
import { readMarks } from '../words/marks';
import type { Dialect, Voice } from './types';

/** RP-026's ways to name a character set: a tag, or a byte order mark. */
const CHARSETS: [RegExp, string][] = [
  [/^\{@jp\}/i, 'shift_jis'],
  [/^\{@latin\}/i, 'windows-1252'],
  [/^\{@utf-8\}/i, 'utf-8'],
  [/^\xff\xfe/, 'utf-16le'],
  [/^\xfe\xff/, 'utf-16be'],
];
/** A tag that is left open ends at the next one. */
const TAG = /\{[@#][^{}]*\}?/g;

const hasTag = ({ text }: TextEvent) => text[0] === '{' && (text[1] === '@' || text[1] === '#');

function voiceOf(events: TextEvent[]): Voice {
  if (!events.some(hasTag)) return readMarks(events, {});
  const untagged = events.map(({ tick, text }) => ({ tick, text: text.replace(TAG, '') }));
  return readMarks(untagged, { hasEscapes: true });
}

/** GM karaoke (RP-017 and RP-026): a syllable in each lyric event, and CR or LF after a line. */
export const gmKaraoke: Dialect = {
  format: 'gm_karaoke',

  charset(streams) {
    const opening = streamsOfKind(streams, 'lyrics').flatMap(({ events }) => events.slice(0, 8));
    return CHARSETS.find(([sign]) => opening.some(({ raw }) => sign.test(raw)))?.[1];
  },

  words: ({ streams }) =>
    streamsOfKind(streams, 'lyrics').map(({ events }) => ({ voice: voiceOf(events) })),

  names({ streams }) {
    const tags = eventsStarting(streams, 'lyrics', '{')
      .map(({ text }) => text)
      .join('');
    return {
      title: /\{#title\s*=([^{}]*)/i.exec(tags)?.[1],
      artist: /\{#artist\s*=([^{}]*)/i.exec(tags)?.[1],
    };
  },
};
