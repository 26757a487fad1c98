import type { MidiSong } from '../engine/midi/types';
import type { Performance } from '../engine/playback/performance';
import { PortSink, type MidiPortOutput } from '../engine/playback/portSink';
import { Sequencer, type Halt } from '../engine/playback/sequencer';
import type { MidiSink } from '../engine/playback/sink';
import type { Line, SheetClock } from '../engine/sheet/types';
import type { AudioOutput } from '../engine/synth/context';
import type { Synth } from '../engine/synth/synth';
import type { Notices } from './notices';
import { Observable, type Observed } from './observable';

const TRIAL_SHARE = 0.6;
/** Time for the sheet to be drawn before the samples for a new song or key are read. */
const WARM_UP_AFTER_MS = 200;

export interface Track {
  midi: MidiSong;
  lines: Line[];
  isSample: boolean;
}

interface Needs {
  audio: AudioOutput;
  notices: Notices;
  unlocked: Observed<boolean>;
  /** The external port in use; null for the synthesizer. */
  port: Observed<MidiPortOutput | null>;
  sheetDelayMs(): number;
  /** The player's to set. It is made outside, because the choice of port waits on it too. */
  isPlaying: Observable<boolean>;
}

/** The one player: a song, its sequencer, where the sound goes, and the trial's limit. */
export class Player {
  readonly isPlaying: Observed<boolean>;
  /** The loaded song's sheet, with the clock that every view follows. */
  readonly showing = new Observable<{ lines: Line[]; clock: SheetClock } | null>(null);
  /** The trial has stopped the song or a seek, and the user has not yet seen to the prompt. */
  readonly trialEnded = new Observable(false);
  /** Counts the moments at which the position stops being predictable. */
  private readonly jumps = new Observable(0);
  private loaded: { track: Track; sequencer: Sequencer; synth: Synth } | null = null;
  private portSink: MidiSink | null = null;
  private performance: Performance | null = null;
  /** Stands for the latest Play, so that a Stop or a new song can call it off while it gets ready. */
  private starting: object | null = null;
  private warmUp?: ReturnType<typeof setTimeout>;

  constructor(private readonly needs: Needs) {
    const { audio, unlocked, port, isPlaying } = needs;
    this.isPlaying = isPlaying;
    audio.onTick(() => this.loaded?.sequencer.pump());
    audio.onInterruption(() => this.stop());
    unlocked.subscribe(() => this.applyTrial());
    port.subscribe(() => this.followPort());
    this.followPort();
  }

  /** Stopped, at the top. */
  load(track: Track, synth: Synth, performance: Performance, melodyChannel: number) {
    this.stop();
    const sequencer = new Sequencer(track.midi, this.portSink ?? synth, why => this.halted(why));
    this.loaded = { track, sequencer, synth };
    this.trialEnded.set(false);
    this.applyTrial();
    this.apply(performance, melodyChannel);
    this.showing.set({ lines: track.lines, clock: this.clockOf(track.midi, sequencer) });
  }

  apply(performance: Performance, melodyChannel: number) {
    const tempoChanged = performance.bpm !== this.performance?.bpm;
    this.performance = performance;
    this.loaded?.sequencer.apply(performance, melodyChannel);
    if (tempoChanged) this.jumped();
    this.warmUpSoon();
  }

  async play() {
    const { loaded, needs } = this;
    if (!loaded || needs.isPlaying.get()) return;
    const starting = (this.starting = {});
    needs.isPlaying.set(true);
    const ready = await needs.notices.attempt('The song could not be started', () =>
      Promise.all([needs.audio.start(), this.readSamples()]),
    );
    if (this.starting !== starting) return;
    if (ready) loaded.sequencer.play();
    else needs.isPlaying.set(false);
    this.jumped();
  }

  /** Keeps the place. */
  stop() {
    this.starting = null;
    this.loaded?.sequencer.stop();
    this.needs.audio.rest();
    this.needs.isPlaying.set(false);
    this.jumped();
  }

  seek(ms: number) {
    this.loaded?.sequencer.seek(ms);
    if (ms > (this.limitMs ?? Infinity)) this.halted('limit');
    this.jumped();
  }

  /** Song time, at the written tempo. */
  positionMs() {
    return this.loaded?.sequencer.positionMs() ?? 0;
  }

  private get limitMs() {
    const track = this.loaded?.track;
    const isTrial = track && !track.isSample && !this.needs.unlocked.get();
    return isTrial ? TRIAL_SHARE * track.midi.durationMs : null;
  }

  private applyTrial() {
    this.loaded?.sequencer.setLimit(this.limitMs);
  }

  /** The wait starts on a later turn, so that a slow render does not use it up before it is seen. */
  private warmUpSoon() {
    clearTimeout(this.warmUp);
    this.warmUp = setTimeout(() => {
      // Play reads them again after a failure, and reports it then.
      this.warmUp = setTimeout(() => this.readSamples().catch(() => {}), WARM_UP_AFTER_MS);
    });
  }

  private async readSamples() {
    const { loaded, performance } = this;
    if (loaded && performance) await loaded.synth.prepare(loaded.track.midi, performance.keyOffset);
  }

  private followPort() {
    const port = this.needs.port.get();
    this.portSink = port && new PortSink(port);
    this.loaded?.sequencer.setSink(this.portSink ?? this.loaded.synth);
    this.jumped();
  }

  private halted(why: Halt) {
    this.stop();
    if (why === 'limit') this.trialEnded.set(true);
  }

  private jumped() {
    this.jumps.set(this.jumps.get() + 1);
  }

  private clockOf({ tempo }: MidiSong, sequencer: Sequencer): SheetClock {
    return {
      tick: () => tempo.tickAt(sequencer.positionMs(this.needs.sheetDelayMs() / 1000)),
      isRunning: () => sequencer.isPlaying,
      subscribe: this.jumps.subscribe,
    };
  }
}
