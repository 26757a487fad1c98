/** As little of Web Audio as the synthesizer needs. Times are in seconds. */
export interface Param {
  setValueAtTime(value: number, at: number): unknown;
  linearRampToValueAtTime(value: number, at: number): unknown;
  exponentialRampToValueAtTime(value: number, at: number): unknown;
  cancelScheduledValues(from: number): unknown;
}

export interface SoundNode {
  connect(to: SoundNode | Param): unknown;
  disconnect(from?: SoundNode | Param): void;
}

export interface Source extends SoundNode {
  start(at?: number): void;
  stop(at: number): void;
}

export interface Frames {
  getChannelData(channel: number): Float32Array;
}

export type Gain = SoundNode & { gain: Param };
export type Panner = SoundNode & { pan: Param };
export type LowPass = SoundNode & { detune: Param };
export type Constant = Source & { offset: Param };
export type Player = Source & { detune: Param };

/** A sample ready to play. Its length and loop points are in frames. */
export interface Sample {
  frames: Frames;
  length: number;
  loop: { start: number; end: number } | null;
}

export interface SynthContext {
  readonly sampleRate: number;
  readonly destination: SoundNode;
  /** Moves in blocks. */
  now(): number;
  /** What is being heard, moving evenly. */
  playhead(): number;
  /** Always at the context's own rate. Never write to it after it has been played. */
  frames(channels: number, length: number): Frames;
  player(sample: Sample, cents: number): Player;
  /** A voice's own gain, which starts closed and feeds one node only. */
  envelope(): Gain;
  /** A gain with a buffer of its own: the only node, a panner aside, that may feed several. */
  bus(channels: 1 | 2, gain: number): Gain;
  panner(pan: number): Panner;
  lowPass(hertz: number, resonanceDb: number): LowPass;
  constant(value: number): Constant;
  sine(hertz: number): Source;
  delay(seconds: number): SoundNode;
  convolver(impulse: Frames): SoundNode;
  shaper(curve: Float32Array<ArrayBuffer>): SoundNode;
}

export const TICK_MS = 25;
/** Long enough for the last notes to ring out and be freed. */
export const REST_AFTER_MS = 10_000;

/** The device's sound output. */
export interface AudioOutput {
  context: SynthContext;
  /** Takes the audio session and sets the clock running. Await it before every Play. */
  start(): Promise<void>;
  /** Nothing is playing: unless `start` comes first, the clock stops after `REST_AFTER_MS`. */
  rest(): void;
  /** About every `TICK_MS`. Returns the way to stop listening, as does `onInterruption`. */
  onTick(listener: () => void): () => void;
  /** A call, another app's audio or a pulled cable. */
  onInterruption(listener: () => void): () => void;
}
