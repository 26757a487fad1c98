import type { Constant, Gain, Source, SynthContext } from './context';
import { chorus, CLIP_RANGE, reverb, softClipCurve } from './effects';
import { FULL_SCALE } from './samples';

const HEADROOM_DB = 9;
const VIBRATO_HERTZ = 5.5;

/** What all channels share: the effects, the output, and the signals for KEY and vibrato. */
export class Master {
  /** About what building one sends to the phones' engine. */
  static readonly COMMANDS = 90;
  readonly dry: Gain;
  readonly reverb: Gain;
  readonly chorus: Gain;
  /** The transposition, in cents. */
  readonly key: Gain;
  readonly vibrato: Gain;
  /** On phones a bus whose inputs have all ended stops for good, so each also gets this. */
  readonly silence: Gain;
  /** There, too, a signal that feeds only params runs only while it also leads to the output. */
  readonly drain: Gain;
  private readonly keySource: Constant;

  constructor(private readonly context: SynthContext) {
    this.dry = context.bus(2, 10 ** (-HEADROOM_DB / 20) / CLIP_RANGE / FULL_SCALE);
    const clipper = context.shaper(softClipCurve());
    this.dry.connect(clipper);
    clipper.connect(context.destination);

    this.drain = context.bus(1, 0);
    this.drain.connect(this.dry);
    this.keySource = context.constant(0);
    this.key = this.share(this.keySource);
    this.vibrato = this.share(context.sine(VIBRATO_HERTZ));
    this.silence = this.share(context.constant(0));

    this.reverb = context.bus(1, 1);
    this.chorus = context.bus(1, 1);
    this.silence.connect(this.reverb);
    this.silence.connect(this.chorus);
    for (const wet of [reverb(context, this.reverb), ...chorus(context, this.chorus)]) {
      wet.connect(this.dry);
    }
  }

  /** Re-pitches every melodic voice, sounding or waiting, with one command. */
  setKey(keyOffset: number): void {
    this.keySource.offset.setValueAtTime(100 * keyOffset, this.context.now());
  }

  private share(source: Source): Gain {
    const bus = this.context.bus(1, 1);
    source.connect(bus);
    bus.connect(this.drain);
    source.start();
    return bus;
  }
}
