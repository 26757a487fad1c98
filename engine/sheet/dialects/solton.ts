import { byTick } from '../../midi/search';
import { namedChords } from '../chords/named';
import { eventsStarting, streamsOfKind, type TextEvent } from '../source';
import { shareOf } from '../stats';
import { followCursor } from '../words/cursor';
import type { Dialect } from './types';

const isLine = ({ text }: TextEvent) => text[0] === '<';
const withoutSign = ({ tick, text }: TextEvent) => ({ tick, text: text.replace(/^</, '') });

/** Solton and Ketron: lyric events that start with "%" for a chord and with "<" for a line. */
export const solton: Dialect = {
  format: 'solton',

  chords({ streams }) {
    const events = eventsStarting(streams, 'lyrics', '%').sort(byTick);
    const marks = namedChords(events.map(({ tick, text }) => ({ tick, name: text.slice(1) })));
    return marks.length > 0 ? [{ marks, usualLead: 0, events }] : [];
  },

  // Files that time each syllable are read as any other lyric events.
  words: ({ midi, streams }) =>
    streamsOfKind(streams, 'lyrics')
      .filter(({ events }) => shareOf(events, isLine) > 0.8)
      .map(stream => ({ stream, voice: followCursor(stream.events.map(withoutSign), midi) })),
};
