import { CC } from './channelState';
import type { Cue, Message, Score } from './score';
import type { Place } from './sink';
import { channelDefaults, condensed, secondsToSend, wireBytes } from './wire';

/** Going back by less than this is going on from a Stop, whose queued messages were ahead. */
const RESUME_MS = 500;

/** Made at the time of sending, since a mixer level may change while it waits. */
type Bytes = () => number[];

/** The messages that bring external gear to a place in a song, paced so that it can keep up. */
export class PortSetup {
  private waiting: { bytes: Bytes; at: number }[] = [];
  /** What the gear is known to have had. */
  private reached: { score: Score; ms: number } | null = null;

  /** Returns the time at which the last of them will have arrived. */
  plan(score: Score, { ms, played }: Place, levels: Bytes[], from: number): number {
    const history = score.cues.slice(0, played);
    const { reached } = this;
    const resumes = played > 0 && reached?.score === score && reached.ms - ms < RESUME_MS;
    // Resending a whole song's resets and SysEx would make Play slow. Stop did lift the pedals.
    const owed = resumes ? history.filter(cue => cue.ms >= reached.ms || isPedal(cue)) : history;
    const messages = [
      ...(resumes ? [] : defaultsFor(score)),
      ...condensed(owed).flatMap(({ event }) => {
        const bytes = wireBytes(event);
        return bytes ? [bytes] : [];
      }),
    ];
    let at = from;
    this.waiting = [...messages.map(bytes => () => bytes), ...levels].map(bytes => {
      const entry = { bytes, at };
      at += secondsToSend(bytes());
      return entry;
    });
    this.reached = { score, ms: history[played - 1]?.ms ?? 0 };
    return at;
  }

  sendUntil(until: number, send: (bytes: number[], at: number) => void): void {
    while (this.waiting.length > 0 && this.waiting[0]!.at <= until) {
      const { bytes, at } = this.waiting.shift()!;
      send(bytes(), at);
    }
  }

  record({ ms }: Message): void {
    if (this.reached) this.reached.ms = ms;
  }

  abandon(): void {
    if (this.waiting.length > 0) this.reached = null;
    this.waiting = [];
  }
}

function isPedal(cue: Cue): boolean {
  return (
    cue.kind === 'message' &&
    cue.event.type === 'controller' &&
    cue.event.controllerType === CC.sustain
  );
}

function defaultsFor({ cues, channels }: Score): number[][] {
  const drums = new Set<number>();
  for (const cue of cues) if (cue.kind === 'note' && cue.patch.drums) drums.add(cue.channel);
  return channels.flatMap(channel => channelDefaults(channel, drums.has(channel)));
}
