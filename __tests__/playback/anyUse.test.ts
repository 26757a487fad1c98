import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openBank } from '../../engine/synth/bank/openBank';
import { BAR, midiFile } from '../support/midiBuilder';
import { onPort, onStrictSynth } from '../support/playbackRig';
import { rangesOf } from '../support/soundFontBuilder';

type Rig = Omit<ReturnType<typeof onPort>, 'port' | 'sink'>;

const upTo = (max: number) => fc.integer({ min: 0, max });
const tick = upTo(2 * BAR);
const channel = fc.constantFrom(1, 2, 4, 10);
const songs = fc
  .record({
    notes: fc.array(fc.tuple(tick, upTo(127), upTo(BAR), channel), {
      minLength: 1,
      maxLength: 150,
      size: 'max',
    }),
    controls: fc.array(
      fc.tuple(
        tick,
        channel,
        fc.constantFrom(1, 6, 7, 10, 11, 64, 64, 91, 100, 101, 120, 121, 123),
        upTo(127),
      ),
      { maxLength: 80, size: 'max' },
    ),
    programs: fc.array(fc.tuple(tick, channel, upTo(127)), { maxLength: 4 }),
  })
  .map(({ notes, controls, programs }) => {
    const file = midiFile();
    for (const [at, key, length, on] of notes) file.note(at, key, { length, channel: on });
    for (const control of controls) file.controller(...control);
    for (const program of programs) file.program(...program);
    return file.bytes();
  });

const action = <T>(name: string, values: fc.Arbitrary<T>, act: (rig: Rig, value: T) => void) =>
  values.map(value =>
    Object.assign((rig: Rig) => act(rig, value), {
      toString: () => `${name} ${JSON.stringify(value)}`,
    }),
  );
const uses = fc.array(
  fc.oneof(
    action('play', fc.constant(0), rig => rig.sequencer.play()),
    action('stop', fc.constant(0), rig => rig.sequencer.stop()),
    { weight: 4, arbitrary: action('run', upTo(20), (rig, ticks) => rig.run(ticks * 0.025)) },
    action('seek', upTo(5000), (rig, ms) => rig.sequencer.seek(ms)),
    action('limit', fc.option(upTo(5000)), (rig, ms) => rig.sequencer.setLimit(ms)),
    action('key', upTo(48), (rig, key) => rig.change({ keyOffset: key - 24 })),
    { weight: 2, arbitrary: action('bpm', upTo(280), (rig, bpm) => rig.change({ bpm: bpm + 20 })) },
    action(
      'mix',
      fc.record({ channel, mute: fc.boolean(), solo: fc.boolean(), volume: upTo(127) }),
      (rig, mix) => rig.change({ mixer: [mix] }),
    ),
  ),
  { maxLength: 40, size: 'max' },
);
const RUNS = { seed: 5, numRuns: 120 };

function work(rig: Rig, actions: ((rig: Rig) => void)[]) {
  rig.sequencer.play();
  for (const act of actions) act(rig);
  rig.sequencer.stop();
  rig.run(6);
}

test('whatever the user does, no note hangs on external gear', () => {
  fc.assert(
    fc.property(songs, uses, (file, actions) => {
      const rig = onPort(file);
      work(rig, actions);
      expect(rig.port.notes.filter(({ to }) => to === Infinity)).toEqual([]);
    }),
    RUNS,
  );
});

test("whatever the user does, the synthesizer keeps the phones' rules and frees every voice", async () => {
  const bank = await openBank(
    rangesOf(readFileSync(join(__dirname, '../../assets/bank/GeneralUser.sf2'))),
  );
  await fc.assert(
    fc.asyncProperty(songs, uses, async (file, actions) => {
      const rig = await onStrictSynth(file, bank);
      work(rig, actions);
      expect(rig.audio.voices.filter(voice => voice.outputs.size > 0).length).toBe(0);
    }),
    RUNS,
  );
});
