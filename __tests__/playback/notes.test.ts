import { BAR, BEAT, hex, midiFile, type MidiBuilder } from '../support/midiBuilder';
import { onPort } from '../support/playbackRig';
import { readMidi } from '../../engine/midi/readMidi';
import { scoreOf } from '../../engine/playback/score';

const XG_ON = hex('43 10 4C 00 00 7E 00 F7');
const on = (key: number) => [0x90, key, 100];
const off = (key: number) => [0x80, key, 0];

/** Each note of channel 1 as its start and release, in milliseconds. */
function spans(file: MidiBuilder) {
  const { cues } = scoreOf(readMidi(file.note(2 * BAR, 1, { channel: 2 }).bytes()));
  return cues.flatMap(cue =>
    cue.kind === 'note' && cue.channel === 0
      ? `${Math.round(cue.ms)}-${Math.round(cue.releaseMs)}`
      : [],
  );
}

function keysAt(keyOffset: number, file: MidiBuilder) {
  const { sequencer, run, port, change } = onPort(file.bytes());
  change({ keyOffset });
  sequencer.play();
  run(3);
  return port.notes.map(({ key }) => key);
}

describe('where a note ends', () => {
  const held = () => midiFile().controller(0, 1, 64, 127).note(0, 60);

  test.each([
    ['the pedal coming up', held().controller(BAR, 1, 64, 0)],
    ['Reset All Controllers', held().controller(BAR, 1, 121, 0)],
    ['All Sound Off', held().controller(BAR, 1, 120, 0)],
    ['a General MIDI reset', held().sysEx(BAR, hex('7E 7F 09 01 F7'))],
    ['All Notes Off', midiFile().raw(0, on(60)).controller(BAR, 1, 123, 0)],
  ])('%s ends it', (_, file) => expect(spans(file)).toEqual(['0-2000']));

  test('All Notes Off leaves what the pedal holds', () => {
    expect(spans(held().controller(960, 1, 123, 0).controller(BAR, 1, 64, 0))).toEqual(['0-2000']);
  });

  test('a note is not ended by the late note-off of the one before', () => {
    const file = midiFile()
      .note(0, 60, { length: 500 })
      .note(480, 60, { length: 500 })
      .note(960, 60);
    expect(spans(file)).toEqual(['0-500', '500-1000', '1000-1500']);
  });

  test('one missing note-off does not leave later notes hanging', () => {
    expect(spans(midiFile().raw(0, on(60)).note(480, 60, { length: 240 }).note(960, 60))).toEqual([
      '0-500',
      '500-750',
      '1000-1500',
    ]);
  });

  test('a stray note-off and a missing one do not cancel out', () => {
    const file = midiFile()
      .raw(0, off(60))
      .raw(0, on(60))
      .note(480, 60, { length: 240 })
      .note(960, 60);
    expect(spans(file)).toEqual(['0-500', '500-750', '1000-1500']);
  });

  test('a text event inside running status does not lose the note-off', () => {
    expect(spans(midiFile().raw(0, on(60)).text(0, '%+').raw(96, [0x3c, 0]))).toEqual(['0-100']);
  });
});

describe('KEY', () => {
  test('moves melodic notes and not channel 10', () => {
    expect(keysAt(2, midiFile().note(0, 60).note(0, 38, { channel: 10 }))).toEqual([62, 38]);
  });

  test('leaves a channel that GS declares as drums', () => {
    const file = midiFile()
      .sysEx(0, hex('41 10 42 12 40 1A 15 02 0F F7'))
      .note(BEAT, 38, { channel: 11 });
    expect(keysAt(2, file)).toEqual([38]);
  });

  test.each([
    [127, 38],
    [121, 40],
  ])('under XG, bank %i on channel 9 plays key %i', (bank, key) => {
    const file = midiFile().sysEx(0, XG_ON).controller(0, 9, 0, bank).program(0, 9, 0);
    expect(keysAt(2, file.note(BEAT, 38, { channel: 9 }))).toEqual([key]);
  });

  test('folds a note that leaves the keyboard back by octaves', () => {
    expect(keysAt(24, midiFile().note(0, 120))).toEqual([120]);
    expect(keysAt(-23, midiFile().note(0, 5))).toEqual([6]);
  });
});
