import { lastUpTo, tickOf } from './search';
import type { BarMap, TimedEvent } from './types';

interface Metre {
  tick: number;
  bar: number;
  barTicks: number;
}

const barOf = (metre: Metre) => metre.bar;

/** `events` are in order of time. A time signature in mid-bar cuts that bar short. */
export function barMap(events: TimedEvent[], ticksPerBeat: number): BarMap {
  const first: Metre = { tick: 0, bar: 0, barTicks: 4 * ticksPerBeat };
  const metres = [first];
  let last = first;
  for (const event of events) {
    if (event.type !== 'timeSignature') continue;
    const { tick, numerator, denominator } = event;
    const barTicks = Math.round((4 * ticksPerBeat * numerator) / denominator);
    if (denominator < 1 || denominator > 64 || barTicks < 1) continue;
    const bar = last.bar + Math.ceil((tick - last.tick) / last.barTicks);
    metres.push((last = { tick, bar, barTicks }));
  }
  return {
    barAt(tick) {
      const metre = lastUpTo(metres, tick, tickOf) ?? first;
      return metre.bar + Math.floor((tick - metre.tick) / metre.barTicks);
    },
    startOf(bar) {
      const metre = lastUpTo(metres, bar, barOf) ?? first;
      return metre.tick + (bar - metre.bar) * metre.barTicks;
    },
  };
}
