import { streamsOfKind } from '../source';
import { countOf } from '../stats';
import { readMarks } from '../words/marks';
import type { Dialect } from './types';

/** More events than a song has sections, and broken into lines as section names never are. */
const MIN_EVENTS = 30;
const MIN_BREAKS = 4;
const BREAK = /^[/\\]|^[\r\n]+$/;

/** Syllables that an editor saved as markers. */
export const markerWords: Dialect = {
  words: ({ streams }) =>
    streamsOfKind(streams, 'marker')
      .filter(({ events }) => events.length >= MIN_EVENTS)
      .filter(({ events }) => countOf(events, ({ text }) => BREAK.test(text)) >= MIN_BREAKS)
      .map(({ events }) => ({ voice: readMarks(events, { isMarked: true }) })),
};
