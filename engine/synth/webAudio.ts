import type {
  Constant,
  Frames,
  Gain,
  LowPass,
  Panner,
  Param,
  Player,
  SoundNode,
  Source,
  SynthContext,
} from './context';

interface WebAudioContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: SoundNode;
  createBuffer(channels: number, length: number, sampleRate: number): Frames;
}

type Maker<Context, Options, Made> = new (context: Context, options: Options) => Made;
type Looping = { buffer: Frames | null; loop: boolean; loopStart: number; loopEnd: number };

/** The node classes of react-native-audio-api, of a browser, or of any other Web Audio. */
export interface NodeClasses<Context> {
  AudioBufferSourceNode: Maker<Context, { detune: number }, Player & Looping>;
  BiquadFilterNode: Maker<
    Context,
    { frequency: number; Q: number },
    LowPass & { frequency: Param; Q: Param; gain: Param }
  >;
  ConstantSourceNode: Maker<Context, { offset: number }, Constant>;
  ConvolverNode: Maker<
    Context,
    { disableNormalization: boolean },
    SoundNode & { buffer: Frames | null }
  >;
  DelayNode: Maker<Context, { delayTime: number }, SoundNode>;
  GainNode: Maker<
    Context,
    { gain: number; channelCount?: number; channelCountMode?: 'explicit' },
    Gain
  >;
  OscillatorNode: Maker<Context, { frequency: number }, Source>;
  StereoPannerNode: Maker<Context, { pan: number }, Panner>;
  WaveShaperNode: Maker<
    Context,
    { oversample: 'none' },
    SoundNode & { curve: Float32Array | null }
  >;
}

/** The phones' engine truncates a loop point, so one a hair under its frame would lose the frame. */
const LOOP_NUDGE = 0.0001;

/** Makes nodes in the ways that give the same sound on the phones' engine as in a browser. */
export function synthContext<Context extends WebAudioContext>(
  audio: Context,
  nodes: NodeClasses<Context>,
  playhead = () => audio.currentTime,
): SynthContext {
  const { sampleRate } = audio;
  return {
    sampleRate,
    destination: audio.destination,
    now: () => audio.currentTime,
    playhead,
    // The phones' engine ignores a buffer's own rate, so voices fold the ratio into their pitch.
    frames: (channels, length) => audio.createBuffer(channels, length, sampleRate),
    player({ frames, loop }, cents) {
      // All pitch goes in `detune`, since `playbackRate` is clamped to two octaves.
      const player = new nodes.AudioBufferSourceNode(audio, { detune: cents });
      // Setting the buffer resets the loop's end.
      player.buffer = frames;
      if (loop) {
        player.loop = true;
        player.loopStart = (loop.start + LOOP_NUDGE) / sampleRate;
        player.loopEnd = (loop.end + LOOP_NUDGE) / sampleRate;
      }
      return player;
    },
    envelope: () => new nodes.GainNode(audio, { gain: 0 }),
    bus: (channelCount, gain) =>
      new nodes.GainNode(audio, { gain, channelCount, channelCountMode: 'explicit' }),
    panner: pan => new nodes.StereoPannerNode(audio, { pan }),
    lowPass(frequency, Q) {
      const filter = new nodes.BiquadFilterNode(audio, { frequency, Q });
      // Once a block, as on phones. A browser would redesign a swept filter for every frame.
      for (const param of [filter.detune, filter.frequency, filter.Q, filter.gain]) {
        if ('automationRate' in param) param.automationRate = 'k-rate';
      }
      return filter;
    },
    constant: offset => new nodes.ConstantSourceNode(audio, { offset }),
    sine: frequency => new nodes.OscillatorNode(audio, { frequency }),
    delay: delayTime => new nodes.DelayNode(audio, { delayTime }),
    convolver(impulse) {
      const convolver = new nodes.ConvolverNode(audio, { disableNormalization: true });
      convolver.buffer = impulse;
      return convolver;
    },
    shaper(curve) {
      const shaper = new nodes.WaveShaperNode(audio, { oversample: 'none' });
      shaper.curve = curve;
      return shaper;
    },
  };
}
