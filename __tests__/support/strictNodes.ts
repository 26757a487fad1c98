/* The nodes of `StrictAudio`. Each throw marks something that a browser forgives and a phone does not. */
import type { StrictEngine } from './strictAudio';

const MAX_WAITING_EVENTS = 64;
/** KEY from −24 to +24 under a held note, a full bend and vibrato, on top of a voice's own pitch. */
const MODULATION_CENTS = 4800 + 3600 + 50;

export function refuse(why: string): never {
  throw new Error(`On a phone, ${why}.`);
}

export class StrictParam {
  /** In order of time. */
  events: { at: number; value: number; isRamp: boolean }[] = [];
  readonly inputs = new Set<StrictNode>();

  constructor(
    readonly owner: StrictNode,
    readonly initial: number,
  ) {
    // The library's wrapper sets each new param's value, twice.
    owner.engine.command(2);
  }

  setValueAtTime(value: number, at: number) {
    this.schedule(value, at, false);
  }

  linearRampToValueAtTime(value: number, at: number) {
    this.schedule(value, at, true);
  }

  exponentialRampToValueAtTime(value: number, at: number) {
    if (!(value * (this.events.at(-1)?.value ?? 0) > 0))
      refuse('an exponential ramp cannot touch 0');
    this.schedule(value, at, true);
  }

  cancelScheduledValues(from: number) {
    this.owner.engine.command();
    this.events = this.events.filter(({ at }) => at < from);
  }

  private schedule(value: number, at: number, isRamp: boolean) {
    const { engine } = this.owner;
    if (!Number.isFinite(value) || !Number.isFinite(at) || at < 0)
      refuse(`${value} at ${at} s throws`);
    const last = this.events.at(-1);
    if (isRamp && !last) refuse('a ramp with nothing before it starts at time 0');
    if (last && at < last.at - 1e-9) refuse('an event before a running ramp is lost');
    while (this.events.length > 1 && this.events[1]!.at < engine.currentTime) this.events.shift();
    if (this.events.push({ at, value, isRamp }) > MAX_WAITING_EVENTS) {
      refuse('a param drops all but 64 waiting events');
    }
    engine.command();
    engine.automated.add(this.owner);
  }
}

export class StrictNode {
  readonly inputs = new Set<StrictNode>();
  readonly outputs = new Set<StrictNode | StrictParam>();
  /** Whether it writes to a buffer of its own, and not into one of its inputs'. */
  ownsBuffer = false;
  /** Whether it stops working for good, or stops reading its automation, when its inputs end. */
  needsSteadyInput = false;

  constructor(readonly engine: StrictEngine) {
    engine.changeGraph();
  }

  connect(to: StrictNode | StrictParam) {
    this.engine.changeGraph();
    if (to instanceof StrictNode && to.leadsTo(this)) refuse('feedback gives no repeats');
    if (to instanceof StrictParam && to.owner instanceof StrictDelay)
      refuse('a swept delay clicks');
    this.outputs.add(to);
    to.inputs.add(this);
    this.engine.connected.add(this);
    if (this.outputs.size < 2) return;
    if (!this.ownsBuffer) refuse('only an explicit gain or a panner can feed several nodes');
    for (const output of this.outputs.size === 2 ? this.outputs : [to]) {
      if (output instanceof StrictNode && !(output instanceof StrictGain && output.ownsBuffer)) {
        refuse('a shared signal is overwritten by any node but an explicit gain');
      }
    }
  }

  /** With no argument it leaves params connected, as the phones' engine does. */
  disconnect(from?: StrictNode | StrictParam) {
    this.engine.changeGraph();
    const nodes = () => [...this.outputs].filter(output => output instanceof StrictNode);
    for (const output of from ? [from] : nodes()) {
      if (!this.outputs.delete(output)) refuse('what is not connected cannot be disconnected');
      output.inputs.delete(this);
    }
    if (this.outputs.size === 0) this.engine.connected.delete(this);
  }

  leadsTo(target: StrictNode): boolean {
    return (
      this === target ||
      [...this.outputs].some(to => to instanceof StrictNode && to.leadsTo(target))
    );
  }

  get isSteady(): boolean {
    for (const input of this.inputs) if (input.isSteady) return true;
    return false;
  }
}

export class StrictSource extends StrictNode {
  startAt = Infinity;
  stopAt = Infinity;

  start(at = this.engine.currentTime) {
    if (this.startAt < Infinity) refuse('a source starts only once');
    this.engine.command();
    this.startAt = at;
  }

  stop(at: number) {
    if (this.startAt === Infinity || this.stopAt < Infinity)
      refuse('a source stops once, after its start');
    this.engine.command();
    this.stopAt = at;
  }

  override disconnect(from?: StrictNode | StrictParam) {
    if (this.engine.currentTime < Math.max(this.startAt, this.stopAt) + 0.05) {
      refuse('a source that is disconnected before it has finished is never freed');
    }
    super.disconnect(from);
  }

  override get isSteady() {
    return this.startAt < Infinity && this.stopAt === Infinity;
  }

  set onEnded(_: unknown) {
    refuse('an onEnded callback leaks its node');
  }
}

export class StrictBuffer {
  isPlayed = false;
  private readonly data: Float32Array[];

  constructor(
    channels: number,
    readonly length: number,
  ) {
    this.data = Array.from({ length: channels }, () => new Float32Array(length));
  }

  getChannelData(channel: number) {
    if (this.isPlayed) refuse('a buffer is shared with the audio thread once it has been played');
    return this.data[channel]!;
  }

  copyToChannel() {
    refuse("copyToChannel ignores a subarray's offset and length");
  }
}

export class StrictPlayer extends StrictSource {
  readonly detune: StrictParam;
  readonly madeAt = this.engine.currentTime;
  loop = false;
  loopStart = 0;
  loopEnd = 0;
  private frames: StrictBuffer | null = null;

  constructor(engine: StrictEngine, { detune }: { detune: number }) {
    super(engine);
    this.detune = new StrictParam(this, detune);
    // For playbackRate's wrapper.
    engine.command(2);
    engine.onVoice(this);
  }

  get playbackRate() {
    return refuse('playbackRate is clamped to two octaves');
  }

  get buffer() {
    return this.frames;
  }

  set buffer(buffer: StrictBuffer | null) {
    if (this.loopEnd > 0) refuse("setting the buffer resets the loop's end");
    this.engine.command();
    this.frames = buffer;
    buffer!.isPlayed = true;
  }

  override start(at: number) {
    super.start(at);
    if (!this.loop) return;
    this.engine.command(3);
    const [from, to] = [this.loopStart, this.loopEnd].map(
      time => time * this.engine.sampleRate,
    ) as [number, number];
    if ([from, to].some(frame => frame % 1 < 1e-6 || frame % 1 > 0.01))
      refuse('a loop point is truncated');
    if (to > this.frames!.length) refuse('a loop cannot pass the end of its buffer');
    const cents = Math.max(this.detune.initial, ...this.detune.events.map(({ value }) => value));
    if (2 ** ((cents + MODULATION_CENTS) / 1200) > to - from)
      refuse('a step longer than the loop escapes it');
  }

  override disconnect(from?: StrictNode | StrictParam) {
    super.disconnect(from);
    if (this.detune.inputs.size > 0) refuse("a modulator keeps a dead voice's param alive");
  }

  override get isSteady() {
    return false;
  }
}

export class StrictGain extends StrictNode {
  readonly gain: StrictParam;

  constructor(engine: StrictEngine, options: { gain: number; channelCountMode?: string }) {
    super(engine);
    this.gain = new StrictParam(this, options.gain);
    this.ownsBuffer = this.needsSteadyInput = options.channelCountMode === 'explicit';
  }
}

export class StrictDelay extends StrictNode {
  override needsSteadyInput = true;
  readonly delayTime = new StrictParam(this, 0);
}

export const strictNodes = {
  AudioBufferSourceNode: StrictPlayer,
  GainNode: StrictGain,
  DelayNode: StrictDelay,
  BiquadFilterNode: class extends StrictNode {
    readonly frequency = new StrictParam(this, 350);
    readonly detune = new StrictParam(this, 0);
    readonly Q = new StrictParam(this, 1);
    readonly gain = new StrictParam(this, 0);
  },
  ConstantSourceNode: class extends StrictSource {
    readonly offset = new StrictParam(this, 0);
  },
  OscillatorNode: class extends StrictSource {
    readonly frequency = new StrictParam(this, 440);
    readonly detune = new StrictParam(this, 0);
  },
  StereoPannerNode: class extends StrictNode {
    override ownsBuffer = true;
    override needsSteadyInput = true;
    readonly pan = new StrictParam(this, 0);
  },
  ConvolverNode: class extends StrictNode {
    override needsSteadyInput = true;
    buffer: StrictBuffer | null = null;
  },
  WaveShaperNode: class extends StrictNode {
    curve: Float32Array | null = null;
  },
};
