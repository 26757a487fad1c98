import { lastUpTo, tickOf } from './search';
import type { TempoMap, TimedEvent } from './types';

const DEFAULT_MS_PER_BEAT = 500;

interface Stretch {
  tick: number;
  ms: number;
  msPerTick: number;
}

/** `events` are in order of time. Of several tempos on one tick, the last holds. */
function tempoChanges(events: TimedEvent[]): { tick: number; msPerBeat: number }[] {
  return events
    .flatMap(event =>
      event.type === 'setTempo' && event.microsecondsPerBeat > 0
        ? { tick: event.tick, msPerBeat: event.microsecondsPerBeat / 1000 }
        : [],
    )
    .filter((change, index, all) => all[index + 1]?.tick !== change.tick);
}

const bpmOf = (msPerBeat = DEFAULT_MS_PER_BEAT) => Math.round(6_000_000 / msPerBeat) / 100;

export function metricalTempo(events: TimedEvent[], ticksPerBeat: number): TempoMap {
  const changes = tempoChanges(events);
  let last: Stretch = { tick: 0, ms: 0, msPerTick: DEFAULT_MS_PER_BEAT / ticksPerBeat };
  const stretches = [last];
  for (const { tick, msPerBeat } of changes) {
    const ms = last.ms + (tick - last.tick) * last.msPerTick;
    stretches.push((last = { tick, ms, msPerTick: msPerBeat / ticksPerBeat }));
  }
  return tempoMap(bpmOf(changes[0]?.msPerBeat), stretches);
}

/** In SMPTE time a tick has a fixed length, and tempo events only say how long a beat is. */
export function smpteTempo(events: TimedEvent[], ticksPerSecond: number): TempoMap {
  const stretch = { tick: 0, ms: 0, msPerTick: 1000 / ticksPerSecond };
  return tempoMap(bpmOf(tempoChanges(events)[0]?.msPerBeat), [stretch]);
}

const msOf = (stretch: Stretch) => stretch.ms;

function tempoMap(firstBpm: number, stretches: Stretch[]): TempoMap {
  const first = stretches[0]!;
  return {
    firstBpm,
    msAt(tick) {
      const stretch = lastUpTo(stretches, tick, tickOf) ?? first;
      return stretch.ms + (tick - stretch.tick) * stretch.msPerTick;
    },
    tickAt(ms) {
      const stretch = lastUpTo(stretches, ms, msOf) ?? first;
      return stretch.tick + (ms - stretch.ms) / stretch.msPerTick;
    },
  };
}
