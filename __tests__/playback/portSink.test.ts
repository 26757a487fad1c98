import { BAR, BEAT, hex, midiFile } from '../support/midiBuilder';
import { onPort } from '../support/playbackRig';

const GS_RESET = hex('41 10 42 12 40 00 7F 00 41 F7');
const isSysEx = ({ bytes }: { bytes: number[] }) => bytes[0] === 0xf0;

test('KEY in mid-note moves the note at once, and leaves nothing hanging', () => {
  const { sequencer, run, port, change } = onPort(midiFile().note(0, 60, { length: BAR }).bytes());
  sequencer.play();
  run(0.5);
  change({ keyOffset: 1 });
  run(3);
  const [before, after, ...others] = port.notes;
  expect([before.key, after.key, others]).toEqual([60, 61, []]);
  expect([before.to, after.from, after.to - before.from]).toEqual(
    [0.5, 0.5, 2].map(time => expect.closeTo(time)),
  );
});

test('KEY does not leave the old key ringing under the pedal', () => {
  const file = midiFile()
    .controller(0, 1, 64, 127)
    .note(0, 60, { length: BAR })
    .note(2 * BAR, 72);
  const { sequencer, run, port, change } = onPort(file.bytes());
  sequencer.play();
  run(0.5);
  change({ keyOffset: 1 });
  run(3);
  expect(port.notes.map(({ to }) => to)).toEqual([expect.closeTo(0.5), Infinity]);
});

test('Stop silences held, sustained and queued notes', () => {
  const file = midiFile()
    .controller(0, 1, 64, 127)
    .note(0, 50, { length: 10 })
    .note(0, 60, { length: BAR })
    .note(BEAT + 40, 70, { length: BAR, channel: 2 });
  const { sequencer, run, port } = onPort(file.bytes());
  sequencer.play();
  run(0.5);
  sequencer.stop();
  const [sustained, held, queued] = port.notes;
  expect([sustained.to, held.to]).toEqual([port.time, port.time]);
  expect(queued.from).toBeGreaterThan(port.time);
  expect(queued.to).toBe(queued.from);
});

test('a pedal left down at the end of the song is lifted', () => {
  const { sequencer, run, port } = onPort(midiFile().controller(0, 1, 64, 127).note(0, 60).bytes());
  sequencer.play();
  run(1);
  expect(port.notes[0].to).toBeLessThan(0.6);
});

test('unmuting brings a held note back', () => {
  const { sequencer, run, port, change } = onPort(
    midiFile().note(0, 60, { length: BAR, channel: 4 }).bytes(),
  );
  sequencer.play();
  for (const melodyMuted of [true, false]) {
    run(0.5);
    change({ melodyMuted });
  }
  run(2);
  expect([port.notes[0].to, port.notes[1].from]).toEqual([expect.closeTo(0.5), expect.closeTo(1)]);
});

test('nothing is sent further ahead than the horizon', () => {
  const { sequencer, run, port, sink } = onPort(
    midiFile().note(0, 60, { length: BAR }).note(BEAT, 62).bytes(),
  );
  sequencer.play();
  for (let tick = 0; tick < 90; tick++) {
    expect(port.received.at(-1)!.at).toBeLessThanOrEqual(port.time + sink.horizon);
    run(0.025);
  }
});

test("the file's SysEx is passed on whole, but not a broken one", () => {
  const { sequencer, run, port } = onPort(
    midiFile().sysEx(0, GS_RESET).sysEx(1, hex('41 10 42')).note(BEAT, 60).bytes(),
  );
  sequencer.play();
  run(1);
  expect(port.sent.filter(isSysEx).map(({ bytes }) => bytes)).toEqual([[0xf0, ...GS_RESET]]);
});

describe('after a seek', () => {
  const file = midiFile()
    .sysEx(0, GS_RESET)
    .program(10, 1, 5)
    .controller(20, 1, 7, 70)
    .note(BEAT, 60)
    .program(BAR, 1, 24)
    .pitchBend(BAR, 1, 4096)
    .note(2 * BAR, 62)
    .note(4 * BAR, 64);
  for (let step = 0; step < 100; step++) file.controller(BAR + step, 1, 11, step);

  test('the gear is as if played from the top, and has had time to reset', () => {
    const { sequencer, run, port } = onPort(file.bytes());
    sequencer.seek(4000);
    sequencer.play();
    run(0.4);
    const [reset, ...rest] = port.received.slice(port.received.findIndex(isSysEx));
    expect(rest[0].at - reset.at).toBeGreaterThanOrEqual(0.05);
    expect(rest.map(({ bytes }) => bytes)).toEqual([
      [0xc0, 5],
      [0xc0, 24],
      [0xe0, 0, 96],
      [0xb0, 11, 99],
      [0xb0, 7, 70],
      [0xb0, 10, 64],
      [0xb0, 91, 40],
      [0xb0, 93, 0],
      [0x90, 62, 100],
    ]);
  });

  test('going back undoes what came later', () => {
    const { sequencer, run, port } = onPort(file.bytes());
    sequencer.play();
    run(3);
    sequencer.seek(1000);
    run(0.4);
    expect(port.received.findLast(({ bytes }) => bytes[0] === 0xc0)!.bytes).toEqual([0xc0, 5]);
    expect(port.sent.filter(isSysEx)).toHaveLength(2);
  });

  test('going on from a Stop does not reset the gear again', () => {
    const { sequencer, run, port } = onPort(file.bytes());
    sequencer.play();
    run(1);
    sequencer.stop();
    sequencer.play();
    run(1);
    expect(port.sent.filter(isSysEx)).toHaveLength(1);
  });
});
