import { useMemo, useSyncExternalStore } from 'react';
import type { SheetClock } from '../../engine/sheet/types';

/** The clock, read once a frame, so that all parts of the sheet agree on the tick. */
export interface Playhead {
  tick(): number;
  subscribe(listener: () => void): () => void;
}

const FRAME_MS = 1000 / 60;

function playheadOf(clock: SheetClock): Playhead {
  const listeners = new Set<() => void>();
  // A song that waits at the top has sung nothing, not even a syllable on tick 0.
  const read = () => clock.tick() || -1;
  let tick = read();
  let last: { heard: number; time: number } | null = null;
  let frame = 0;
  let leaveClock = () => {};

  function publish(next: number) {
    cancelAnimationFrame(frame);
    if (clock.isRunning()) frame = requestAnimationFrame(onFrame);
    tick = next;
    listeners.forEach(listener => listener());
  }

  function update() {
    last = null;
    publish(read());
  }

  /** A frame is seen about one frame after it is made, so it shows the tick of that moment. */
  function onFrame(time: number) {
    const heard = read();
    const pace = last && time > last.time ? (heard - last.heard) / (time - last.time) : 0;
    last = heard > 0 ? { heard, time } : null;
    publish(Math.max(tick, heard + pace * FRAME_MS));
  }

  return {
    tick: () => tick,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        leaveClock = clock.subscribe(update);
        update();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        leaveClock();
        cancelAnimationFrame(frame);
      };
    },
  };
}

export const usePlayhead = (clock: SheetClock) => useMemo(() => playheadOf(clock), [clock]);

/** Renders again only when what `select` makes of the tick changes. */
export function useAtTick(playhead: Playhead, select: (tick: number) => number): number {
  return useSyncExternalStore(playhead.subscribe, () => select(playhead.tick()));
}
