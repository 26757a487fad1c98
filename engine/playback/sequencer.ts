import { countUpTo } from '../midi/search';
import type { MidiSong } from '../midi/types';
import { fileChannels } from './fileChannels';
import { OPEN_STRIPS, stripsFor } from './mixer';
import type { Performance } from './performance';
import { scoreOf, type Cue, type Score, type ScoreNote } from './score';
import { isMissed, isWorthStriking, type MidiSink, type PlacedNote } from './sink';
import { SongClock } from './songClock';

export type Halt = 'end' | 'limit';

/** A seek to a note's time, rounded to whole milliseconds, still plays that note. */
const ROUNDING_MS = 0.51;
const msOf = (cue: Cue) => cue.ms;

/** One stretch of playing, from Play or a seek onwards. */
interface Run {
  clock: SongClock;
  /** How many cues the sink has. */
  fed: number;
  /** The sink has been told when to fall silent. */
  closed: boolean;
}

/** Plays one song into a sink. Positions are song time in milliseconds, at the written tempo. */
export class Sequencer {
  private run: Run | null = null;
  private restingMs = 0;
  private limitMs = Infinity;
  private rate = 1;
  private settings: { performance: Performance; melodyChannel: number } | null = null;

  constructor(
    private readonly midi: MidiSong,
    private sink: MidiSink,
    private readonly onHalt: (why: Halt) => void,
  ) {}

  get isPlaying(): boolean {
    return this.run !== null;
  }

  /** `lagSeconds` looks that far back, for an output that is heard late. */
  positionMs(lagSeconds = 0): number {
    if (!this.run) return this.restingMs;
    return Math.min(this.run.clock.msAt(this.sink.playhead() - lagSeconds), this.lastMs);
  }

  play(): void {
    if (this.run) return;
    if (this.restingMs >= this.lastMs) return this.halt();
    const { sink, score, restingMs } = this;
    const fed = countUpTo(score.cues, restingMs - ROUNDING_MS, msOf);
    this.applyToSink();
    const start = sink.begin(score, { ms: restingMs, played: fed });
    const clock = new SongClock(start, restingMs, this.rate);
    this.run = { clock, fed, closed: false };
    for (let i = 0; i < fed; i++) {
      const cue = score.cues[i]!;
      if (cue.kind !== 'note' || cue.keyUpMs <= restingMs) continue;
      const held = { ...placeNote(cue, clock), at: start };
      if (isWorthStriking(held, start)) sink.note(held);
    }
    this.pump();
  }

  /** Keeps the place. */
  stop(): void {
    if (!this.run) return;
    this.restingMs = this.positionMs();
    this.run = null;
    this.sink.silence();
  }

  seek(ms: number): void {
    this.interrupt(() => {
      this.restingMs = Math.max(0, Math.min(ms, this.lastMs));
    });
  }

  /** `melodyChannel` is 1 to 16. */
  apply(performance: Performance, melodyChannel: number): void {
    this.settings = { performance, melodyChannel };
    if (this.run) this.applyToSink();
    this.setRate(performance.bpm / this.midi.tempo.firstBpm);
    if (this.run) this.pump();
  }

  setSink(sink: MidiSink): void {
    if (sink === this.sink) return;
    this.interrupt(() => {
      this.sink = sink;
    });
  }

  /** Nothing past `ms` sounds, and seeks stop there. */
  setLimit(ms: number | null): void {
    const limitMs = ms ?? Infinity;
    if (limitMs === this.limitMs) return;
    const change = () => {
      this.limitMs = limitMs;
      this.restingMs = Math.min(this.restingMs, limitMs);
    };
    if (this.run?.closed || limitMs < this.limitMs) this.interrupt(change);
    else change();
  }

  /** Feeds the sink up to its horizon. Call it on every tick, playing or not. */
  pump(): void {
    const now = this.sink.now();
    const until = now + this.sink.horizon;
    const { run } = this;
    if (run && !run.closed) this.feed(run, now, until);
    this.sink.flush(until);
    if (run && run.clock.msAt(now) >= this.lastMs) this.halt();
  }

  /** Made on first use, so that opening a song need not wait for it. */
  private get score(): Score {
    return scoreOf(this.midi);
  }

  private get lastMs(): number {
    return Math.min(this.limitMs, this.midi.durationMs);
  }

  private get isLimited(): boolean {
    return this.limitMs < this.midi.durationMs;
  }

  private applyToSink(): void {
    const { settings, sink, midi } = this;
    sink.setKey(settings?.performance.keyOffset ?? 0);
    sink.setStrips(
      settings
        ? stripsFor(settings.performance, settings.melodyChannel, fileChannels(midi))
        : OPEN_STRIPS,
    );
  }

  private feed(run: Run, now: number, until: number): void {
    const { clock } = run;
    const { cues } = this.score;
    for (; run.fed < cues.length; run.fed++) {
      const cue = cues[run.fed]!;
      const at = clock.timeOf(cue.ms);
      if (at > until || cue.ms >= this.limitMs) break;
      if (cue.kind === 'message') {
        this.sink.message(cue, at);
      } else {
        const placed = placeNote(cue, clock);
        if (!isMissed(placed, now)) this.sink.note(placed);
      }
    }
    if (this.isLimited && clock.timeOf(this.limitMs) <= until) {
      run.closed = true;
      this.sink.silence(clock.timeOf(this.limitMs));
    }
  }

  private setRate(rate: number): void {
    if (rate === this.rate) return;
    if (this.run?.closed) {
      return this.interrupt(() => {
        this.rate = rate;
      });
    }
    this.run?.clock.setRate(rate, this.sink.stretch(this.rate / rate));
    this.rate = rate;
  }

  /** Makes a change that cannot be made in flight, and plays on from the same place. */
  private interrupt(change: () => void): void {
    const wasPlaying = this.isPlaying;
    this.stop();
    change();
    if (wasPlaying) this.play();
  }

  private halt(): void {
    if (this.run && !this.run.closed) this.sink.ringOut();
    this.run = null;
    this.restingMs = this.isLimited ? this.limitMs : 0;
    this.onHalt(this.isLimited ? 'limit' : 'end');
  }
}

function placeNote(note: ScoreNote, clock: SongClock): PlacedNote {
  return {
    note,
    at: clock.timeOf(note.ms),
    keyUpAt: clock.timeOf(note.keyUpMs),
    releaseAt: clock.timeOf(note.releaseMs),
  };
}
