import { byTick } from '../../midi/search';
import { namedChords } from '../chords/named';
import { eventsStarting, streamsOfKind, type TextEvent } from '../source';
import { shareOf } from '../stats';
import { followCursor } from '../words/cursor';
import type { Dialect } from './types';

const CHORD = /^%\s*([A-H]|do|re|mi|fa|sol|la|si|RE|MI|SOL|LA|SI|[RMSL][eioa]|N\.?C|No ?[Cc]hord)/;

const isLine = ({ text }: TextEvent) => text[0] === '<';

/** Solton and Ketron: lyric events that start with "%" for a chord and with "<" for a line. */
export const solton: Dialect = {
  format: 'solton',

  chords({ streams }) {
    const marked = eventsStarting(streams, 'lyrics', '%');
    const named = marked.filter(({ text }) => CHORD.test(text)).sort(byTick);
    if (named.length === 0) return [];
    const marks = namedChords(named.map(({ tick, text }) => ({ tick, name: text.slice(1) })));
    // A bare "%" only clears the display, so it is taken from the words and shows nothing.
    return [{ marks, usualLead: 0, events: marked }];
  },

  // Files that time each syllable are read as any other lyric events.
  voices: ({ midi, streams }) =>
    streamsOfKind(streams, 'lyrics')
      .filter(({ events }) => shareOf(events, isLine) > 0.8)
      .map(({ events }) => {
        const lines = events.map(({ tick, text }) => ({ tick, text: text.replace(/^</, '') }));
        return followCursor(lines, midi);
      }),
};
