import { BAR, BEAT, midiFile } from '../support/midiBuilder';
import { onPort } from '../support/playbackRig';
import { RecordingPort } from '../support/recordingPort';
import { PortSink } from '../../engine/playback/portSink';

/** A note on every beat, rising from key 40. At 120 BPM a beat is 500 ms. */
function scale(beats: number, file = midiFile()) {
  for (let beat = 0; beat < beats; beat++) file.note(beat * BEAT, 40 + beat);
  return file.bytes();
}
const keysOf = (port: RecordingPort) => port.notes.map(({ key }) => key);
const gapsOf = ({ notes }: RecordingPort) =>
  notes.slice(1).map(({ from }, i) => Math.round((from - notes[i].from) * 1000));

describe('transport', () => {
  test('the end of the song rewinds it, and says so once', () => {
    const { sequencer, run, port, halts } = onPort(scale(4));
    sequencer.play();
    run(3);
    expect(keysOf(port)).toEqual([40, 41, 42, 43]);
    expect([halts, sequencer.isPlaying, sequencer.positionMs()]).toEqual([['end'], false, 0]);
  });

  test('Stop keeps the place, and Play goes on from it', () => {
    const { sequencer, run, port } = onPort(scale(4));
    sequencer.play();
    run(0.9);
    sequencer.stop();
    const place = sequencer.positionMs();
    run(5);
    expect(place).toBeCloseTo(870, -2);
    expect(sequencer.positionMs()).toBe(place);
    port.sent.length = 0;
    sequencer.play();
    run(2);
    expect(keysOf(port)).toEqual([42, 43]);
  });

  test('a seek to a note plays it, also when the time was rounded', () => {
    const { sequencer, run, port, midi } = onPort(
      midiFile().tempo(0, 97).note(BAR, 38, { channel: 10 }).bytes(),
    );
    sequencer.seek(Math.round(midi.tempo.msAt(BAR)) + 0.2);
    sequencer.play();
    run(0.2);
    expect(keysOf(port)).toEqual([38]);
  });

  test('a track that has ended plays again after a seek to the top', () => {
    const file = midiFile()
      .note(0, 50)
      .track()
      .note(2 * BAR, 70, { channel: 2 });
    const { sequencer, run, port } = onPort(file.bytes());
    sequencer.play();
    run(2);
    sequencer.seek(0);
    run(1);
    expect(keysOf(port)).toEqual([50, 50]);
  });

  test('a seek into a held chord sounds it, but no drum and no note about to end', () => {
    const file = midiFile()
      .note(0, 60, { length: BAR })
      .note(0, 64, { length: 1000 })
      .note(0, 49, { length: BAR, channel: 10 });
    const { sequencer, run, port } = onPort(file.bytes());
    sequencer.seek(1000);
    sequencer.play();
    run(2);
    expect(keysOf(port)).toEqual([60]);
    expect(port.notes[0].to - port.notes[0].from).toBeCloseTo(1);
  });

  test('notes missed in a long stall do not all sound at once', () => {
    const { sequencer, run, port } = onPort(scale(12));
    sequencer.play();
    port.time += 3.45;
    run(0.3);
    expect(keysOf(port)).toEqual([40, 47]);
  });

  test('a new sink takes over at the same place, and the old one falls silent', () => {
    const { sequencer, run, port } = onPort(scale(8));
    const other = new RecordingPort();
    other.time = 500;
    sequencer.play();
    run(1.2);
    const place = sequencer.positionMs();
    sequencer.setSink(new PortSink(other));
    expect(sequencer.positionMs()).toBe(place);
    expect(keysOf(other)).toEqual([42]);
    expect(port.notes.filter(({ to }) => to > port.time)).toEqual([]);
  });

  test('the position can look back for a late output, but not before the start', () => {
    const { sequencer, run, change } = onPort(scale(16));
    change({ bpm: 240 });
    sequencer.seek(1000);
    sequencer.play();
    expect(sequencer.positionMs(0.3)).toBe(1000);
    run(1);
    expect(sequencer.positionMs() - sequencer.positionMs(0.3)).toBeCloseTo(600);
  });
});

describe('tempo', () => {
  test("a new BPM scales the file's own tempo changes alike", () => {
    const { sequencer, run, port, change } = onPort(
      scale(
        5,
        midiFile()
          .tempo(0, 100)
          .tempo(2 * BEAT, 200),
      ),
    );
    change({ bpm: 50 });
    sequencer.play();
    run(5);
    expect(gapsOf(port)).toEqual([1200, 1200, 600, 600]);
  });

  test('a change in mid-song neither jumps, repeats nor skips', () => {
    const { sequencer, run, port, change } = onPort(scale(6));
    sequencer.play();
    run(0.7);
    const place = sequencer.positionMs();
    change({ bpm: 60 });
    expect(sequencer.positionMs()).toBe(place);
    run(6);
    expect(keysOf(port)).toEqual([40, 41, 42, 43, 44, 45]);
    expect(gapsOf(port).slice(2)).toEqual([1000, 1000, 1000]);
    expect(port.notes[1].to).toBeCloseTo(port.notes[2].from);
  });

  test('a file with no tempo plays at 120 after one at 230', () => {
    const fast = onPort(scale(3, midiFile().tempo(0, 230)));
    fast.change({});
    fast.sequencer.play();
    fast.run(2);
    fast.port.sent.length = 0;
    const plain = onPort(scale(3), fast.port, fast.sink);
    plain.change({});
    plain.sequencer.play();
    plain.run(2);
    expect(gapsOf(plain.port)).toEqual([500, 500]);
  });
});

describe('the trial limit', () => {
  test.each([60, 120, 300])('nothing sounds past it at %i BPM', bpm => {
    const { sequencer, run, port, halts, change } = onPort(
      scale(10, midiFile().note(0, 90, { length: 10 * BEAT })),
    );
    change({ bpm });
    sequencer.setLimit(3000);
    sequencer.play();
    run(11);
    expect(keysOf(port)).toEqual([90, 40, 41, 42, 43, 44, 45]);
    expect(port.notes[0].to - port.notes[0].from).toBeCloseTo((3 * 120) / bpm);
    expect([halts, sequencer.isPlaying, sequencer.positionMs()]).toEqual([['limit'], false, 3000]);
  });

  test('a seek stops at it, and Play there only says so', () => {
    const { sequencer, port, halts } = onPort(scale(10));
    sequencer.setLimit(3000);
    sequencer.seek(4500);
    sequencer.play();
    expect([sequencer.positionMs(), halts, port.sent]).toEqual([3000, ['limit'], []]);
  });

  test.each([1, 2.95])('lifting it after %f s just plays on', seconds => {
    const { sequencer, run, port, halts } = onPort(scale(10));
    sequencer.setLimit(3000);
    sequencer.play();
    run(seconds);
    sequencer.setLimit(null);
    run(5);
    expect([keysOf(port).length, halts]).toEqual([10, ['end']]);
  });
});
