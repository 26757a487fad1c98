import { useMemo, useSyncExternalStore } from 'react';
import type { SheetClock } from '../../engine/sheet/types';

/** The clock, read once a frame, so that all parts of the sheet agree on the tick. */
export interface Playhead {
  tick(): number;
  subscribe(listener: () => void): () => void;
}

function playheadOf(clock: SheetClock): Playhead {
  const listeners = new Set<() => void>();
  // A song that waits at the top has sung nothing, not even a syllable on tick 0.
  const read = () => clock.tick() || -1;
  let tick = read();
  let frame = 0;
  let leaveClock = () => {};

  function update() {
    cancelAnimationFrame(frame);
    if (clock.isRunning()) frame = requestAnimationFrame(update);
    tick = read();
    listeners.forEach(listener => listener());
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
