import { StrictEngine } from '../support/strictAudio';
import { strictNodes } from '../support/strictNodes';

/** The stand-in is only worth its throws, so each is provoked here. */
function workbench() {
  const engine = new StrictEngine();
  const gain = (channelCountMode?: string) =>
    new strictNodes.GainNode(engine, { gain: 1, channelCountMode });
  const player = (loop?: [number, number], detune = 0) => {
    const node = new strictNodes.AudioBufferSourceNode(engine, { detune });
    node.buffer = engine.createBuffer(1, 9000, engine.sampleRate);
    if (loop)
      Object.assign(node, { loop: true, loopStart: loop[0] / 48000, loopEnd: loop[1] / 48000 });
    return node;
  };
  const repeat = (count: number, act: (i: number) => void) =>
    Array.from({ length: count }, (_, i) => act(i));
  return { engine, gain, player, repeat };
}

test.each<[string, (bench: ReturnType<typeof workbench>) => unknown]>([
  ['sample rate is ignored', ({ engine }) => engine.createBuffer(1, 10, 22050)],
  ['playbackRate is clamped', ({ player }) => player().playbackRate],
  ['loop point is truncated', ({ player }) => player([100, 8000]).start(0)],
  ['longer than the loop', ({ player }) => player([100.0001, 150.0001]).start(0)],
  ["resets the loop's end", ({ player }) => (player([0, 10]).buffer = null)],
  ['shared with the audio thread', ({ player }) => player().buffer!.getChannelData(0)],
  ['copyToChannel', ({ player }) => player().buffer!.copyToChannel()],
  ['onEnded', ({ player }) => (player().onEnded = () => {})],
  ['never freed', ({ player }) => player().disconnect()],
  ['past 1,024', ({ gain, repeat }) => repeat(513, () => gain())],
  ['suspended', ({ engine, gain }) => [(engine.isRunning = false), gain()]],
  [
    'can feed several',
    ({ gain, repeat }, from = gain()) => repeat(2, () => from.connect(gain('explicit'))),
  ],
  [
    'is overwritten',
    ({ gain, repeat }, from = gain('explicit')) => repeat(2, () => from.connect(gain())),
  ],
  ['feedback', ({ gain }, a = gain(), b = gain()) => [a.connect(b), b.connect(a)]],
  [
    'swept delay',
    ({ engine, gain }) => gain().connect(new strictNodes.DelayNode(engine).delayTime),
  ],
  [
    '64 waiting events',
    ({ gain, repeat }, node = gain()) => repeat(65, i => node.gain.setValueAtTime(1, i)),
  ],
  [
    'idle bus',
    ({ engine, gain }) => [gain('explicit').gain.setValueAtTime(0, 1), engine.render(1)],
  ],
  [
    'gap in its input',
    ({ engine, gain }) => [
      new strictNodes.ConvolverNode(engine).connect(gain()),
      engine.checkGraph(),
    ],
  ],
  [
    'no way out',
    ({ engine, gain, repeat }, lfo = gain('explicit')) => [
      repeat(2, () => lfo.connect(gain().gain)),
      engine.checkGraph(),
    ],
  ],
  [
    'no compressor',
    ({ engine, gain }) => [gain().connect(engine.destination), engine.checkGraph()],
  ],
  [
    "dead voice's param",
    ({ engine, gain, player }, voice = player()) => {
      gain('explicit').connect(voice.detune);
      voice.start(0);
      voice.stop(0);
      engine.render(1);
      voice.disconnect();
    },
  ],
])('the strict engine objects: %s', (rule, provoke) => {
  expect(() => provoke(workbench())).toThrow(rule);
});
