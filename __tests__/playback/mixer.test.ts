import { readMidi } from '../../engine/midi/readMidi';
import { fileChannels } from '../../engine/playback/fileChannels';
import { BAR, BEAT, hex, midiFile } from '../support/midiBuilder';
import { onPort } from '../support/playbackRig';

const VOLUME = 7;
const PAN = 10;
const strip = (channel: number, settings: object) => ({
  channel,
  mute: false,
  solo: false,
  ...settings,
});

describe("the file's channels", () => {
  test('show their instrument and levels as at their first note', () => {
    const file = midiFile()
      .program(0, 2, 5)
      .program(10, 2, 33)
      .controller(0, 2, VOLUME, 80)
      .controller(0, 2, PAN, 0)
      .controller(0, 2, 91, 12)
      .controller(0, 2, 93, 34)
      .note(BEAT, 40, { channel: 2 })
      .controller(BAR, 2, VOLUME, 120)
      .note(BAR, 40, { channel: 2 })
      .program(0, 10, 40)
      .note(0, 38, { channel: 10 });
    const channels = fileChannels(readMidi(file.bytes()));
    expect(channels).toHaveLength(16);
    expect(channels[1]).toEqual({
      channel: 2,
      instrument: 'Finger Bass',
      hasNotes: true,
      levels: { volume: 80, pan: -64, reverb: 12, chorus: 34 },
    });
    expect(channels[9].instrument).toBe('Brush Drums');
    expect(channels[0]).toMatchObject({
      hasNotes: false,
      levels: { volume: 100, pan: 0, reverb: 40 },
    });
  });

  test('a channel that fades in shows the volume that it reaches', () => {
    const file = midiFile()
      .controller(0, 1, VOLUME, 2)
      .note(0, 60)
      .controller(BAR, 1, VOLUME, 90)
      .note(BAR, 60);
    expect(fileChannels(readMidi(file.bytes()))[0].levels.volume).toBe(90);
  });
});

describe('who plays', () => {
  const band = midiFile();
  for (const channel of [1, 2, 4]) band.note(0, 60, { channel });

  test.each([
    ['Mute', { mixer: [strip(2, { mute: true })] }, [1, 4]],
    ['MLD', { melodyMuted: true }, [1, 2]],
    ['Solo', { mixer: [strip(2, { solo: true }), strip(4, { solo: true })] }, [2, 4]],
    [
      'Mute over Solo',
      { mixer: [strip(1, { solo: true }), strip(2, { solo: true, mute: true })] },
      [1],
    ],
    ['MLD over Solo', { melodyMuted: true, mixer: [strip(4, { solo: true })] }, []],
  ])('%s', (_, performance, heard) => {
    const { sequencer, run, port, change } = onPort(band.bytes());
    change(performance);
    sequencer.play();
    run(1);
    expect(port.notes.map(({ channel }) => channel)).toEqual(heard);
  });
});

describe('a touched level', () => {
  const song = () =>
    midiFile()
      .controller(0, 2, VOLUME, 80)
      .note(0, 60, { channel: 2, length: 2 * BAR });

  test("scales the file's later volume moves, and overrides its pan", () => {
    const file = song().controller(BEAT, 2, VOLUME, 40).controller(BEAT, 2, PAN, 127);
    const { sequencer, run, port, change } = onPort(file.bytes());
    change({ mixer: [strip(2, { volume: 60, pan: -20 })] });
    sequencer.play();
    run(1);
    expect(port.values(2, VOLUME)).toEqual([60, 60, 30]);
    expect(port.values(2, PAN)).toEqual([44, 44]);
  });

  test('survives Stop, a seek, Play and a reset in the file', () => {
    const { sequencer, run, port, change } = onPort(
      song().sysEx(BAR, hex('7E 7F 09 01 F7')).bytes(),
    );
    sequencer.play();
    run(0.5);
    change({ mixer: [strip(2, { volume: 40 })] });
    sequencer.stop();
    sequencer.seek(1500);
    sequencer.play();
    run(1);
    const afterReset = port.received.slice(
      port.received.findIndex(({ bytes }) => bytes[0] === 0xf0) + 1,
    );
    expect(afterReset.map(({ bytes }) => bytes)).toEqual([[0xb1, VOLUME, 40]]);
  });

  test("gives way to the file's again when it is cleared", () => {
    const { sequencer, run, port, change } = onPort(song().bytes());
    sequencer.play();
    run(0.5);
    change({ mixer: [strip(2, { volume: 40 })] });
    change({ mixer: [] });
    expect(port.values(2, VOLUME).slice(-2)).toEqual([40, 80]);
  });
});
