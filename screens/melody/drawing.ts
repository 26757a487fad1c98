import { useLayoutEffect } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { MidiSong, Note } from '../../engine/midi/types';
import type { Key } from '../../engine/music/types';
import { useAtTick, type Playhead } from '../sheet/playhead';
import type { Size } from '../sheet/useSize';

/** What both melody views draw from. The notes are in the chosen key already. */
export interface DrawingProps extends Size {
  notes: Note[];
  midi: MidiSong;
  songKey: Key;
  playhead: Playhead;
}

/** Slides a layer by so many points a tick, with no render. */
export function useSlide(playhead: Playhead, perTickX: number, perTickY: number) {
  const tick = useSharedValue(playhead.tick());
  useLayoutEffect(() => playhead.subscribe(() => tick.set(playhead.tick())), [playhead, tick]);
  return useAnimatedStyle(() => ({
    transform: [{ translateX: tick.get() * perTickX }, { translateY: tick.get() * perTickY }],
  }));
}

/** The ticks to draw so that `behind` and `ahead` of the playhead are covered. It moves in steps. */
export function useDrawnTicks(playhead: Playhead, behind: number, ahead: number) {
  const step = ahead / 4;
  const start = step * useAtTick(playhead, tick => Math.floor(Math.max(0, tick) / step));
  return { from: start - behind, to: start + step + ahead };
}
