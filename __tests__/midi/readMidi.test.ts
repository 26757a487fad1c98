import { MAX_MIDI_BYTES, readMidi } from '../../engine/midi/readMidi';
import { BAR, BEAT, chunk, hex, midiFile } from '../support/midiBuilder';

const ascii = text => [...Buffer.from(text, 'latin1')];
const header = (tracks = 1) => chunk('MThd', [0, 1, 0, tracks, 1, 0xe0]);
const END = hex('00 FF 2F 00');
const note = pitch => [0, 0x90, pitch, 100, 0x60, 0x80, pitch, 0];
const track = (...events) => chunk('MTrk', [...events.flat(), ...END]);
const withLength = (bytes, length) => [...bytes.slice(0, 7), length, ...bytes.slice(8)];
const read = (...parts) => readMidi(Uint8Array.from(parts.flat()));
const pitches = song => song.notes[0].map(({ pitch }) => pitch);

describe('ordinary damage loses nothing', () => {
  const [first, second] = [track(note(60)), track(note(62))];
  test.each([
    [
      'an RMID wrapper',
      [ascii('RIFF\0\0\0\0RMIDdata\0\0\0\0'), header(2), first, second, ascii('DISP')],
    ],
    ['leading bytes', [new Array(128).fill(7), header(2), first, second]],
    ['junk between tracks', [header(2), first, ascii('<html>'), second]],
    ['an unknown chunk', [header(2), first, chunk('Junk', [1, 2, 3]), second]],
    ['trailing junk', [header(2), first, second, ascii('mail me at once')]],
    ['too low a track count', [header(1), first, second]],
    ['too long a length', [header(2), withLength(first, 200), second]],
    ['too short a length', [header(2), withLength(first, 3), second]],
    [
      'too short a length, at an event',
      [header(2), withLength(track(note(60), note(62)), 8), track()],
    ],
    ['events after the end', [header(2), track(note(60), END, note(99)), second]],
    ['no end-of-track event', [header(2), chunk('MTrk', note(60)), second]],
    ['a second song', [header(2), first, second, header(), track(note(99))]],
    [
      'metas of odd lengths',
      [header(), track(note(60), hex('00 FF 21 02 00 00 00 FF 59 01 00'), note(62))],
    ],
    ['stray system bytes', [header(), track(note(60), hex('00 F8 00 F2 01 02'), note(62))]],
  ])('%s', (_, parts) => {
    const song = read(...parts);
    expect(pitches(song)).toEqual([60, 62]);
    expect(song.warning).toBeNull();
  });
});

describe('what is lost brings a warning, and the rest plays', () => {
  test('a track cut off in an event', () => {
    const song = read(header(), track(note(60), note(62)).slice(0, 19));
    expect(pitches(song)).toEqual([60]);
    expect(song.warning).toMatch(/one track is cut short/);
  });

  test('missing tracks', () => {
    expect(read(header(3), track(note(60))).warning).toMatch(/2 tracks are/);
  });

  test('a garbled time that would make the song last for hours', () => {
    const song = readMidi(midiFile().note(0, 60).note(50_000_000, 62).bytes());
    expect(song.durationMs).toBeLessThan(5000);
    expect(song.warning).toMatch(/falls silent/);
  });
});

describe('refusals name the cause', () => {
  const flood = () => {
    const body = new Uint8Array(3 + 2 * 1_000_001).fill(1);
    body.set([0, 0xc0]);
    return Buffer.concat([Uint8Array.from([...header(), ...ascii('MTrk\x7f\0\0\0')]), body]);
  };
  test.each([
    ['The file is empty.', () => new Uint8Array()],
    ['This is not a MIDI file.', () => Buffer.from('<!doctype html><title>Not found</title>')],
    ['cut off before its music starts', () => Uint8Array.from(header().slice(0, 10))],
    ['The file has no notes to play.', () => midiFile().lyric(BEAT, 'Hi').bytes()],
    ['no time base', () => midiFile({ division: 0 }).note(0, 60).bytes()],
    ['larger than 16 MB', () => new Uint8Array(MAX_MIDI_BYTES + 1)],
    ['more than 1,000,000 events', flood],
  ])('%s', (cause, bytes) => expect(() => readMidi(bytes())).toThrow(cause));
});

test('running status goes on across a text event', () => {
  const song = read(header(), track(hex('00 90 3C 64 00 FF 01 02 25 2B 60 3C 00')));
  expect(song.notes[0]).toEqual([{ tick: 0, endTick: 0x60, pitch: 60 }]);
});

test('a long track keeps every event, also around a stray byte', () => {
  const notes = Array.from({ length: 2000 }, (_, i) => [
    ...note(i % 128),
    ...(i % 300 ? [] : [0, 0xfe]),
  ]);
  const song = read(header(), track(...notes));
  const played = song.tracks[0].filter(event => event.type === 'noteOn');
  expect(played.map(({ tick }) => tick)).toEqual(notes.map((_, i) => i * 0x60));
  expect(song.notes[0]).toHaveLength(2000);
});

test('data bytes of over 127 are brought into range', () => {
  const [volume, noteOn] = read(header(), track(hex('00 B0 07 C8 00 90 3C FF'))).tracks[0];
  expect([volume.value, noteOn.velocity]).toEqual([127, 127]);
});

test('the pieces of a format 2 file follow one another', () => {
  const song = readMidi(midiFile({ format: 2 }).note(0, 60).track().note(0, 62).bytes());
  expect(song.notes[0].map(({ tick }) => tick)).toEqual([0, BEAT]);
  expect(song.tracks[1][0].tick).toBe(BEAT);
});

describe('time', () => {
  test('the first tempo is the last on the earliest tick that has one, or 120', () => {
    const bpmOf = file => readMidi(file.note(0, 60).bytes()).tempo.firstBpm;
    expect(bpmOf(midiFile().tempo(10, 80).tempo(10, 230).tempo(20, 60))).toBe(230);
    expect(bpmOf(midiFile())).toBe(120);
  });

  test('ticks and milliseconds follow the tempo changes', () => {
    const { tempo, durationMs } = readMidi(
      midiFile().tempo(0, 60).tempo(BAR, 120).note(BAR, 60).bytes(),
    );
    expect(tempo.msAt(BAR)).toBeCloseTo(4000);
    expect(durationMs).toBe(4500);
    expect(tempo.tickAt(4250)).toBeCloseTo(BAR + BEAT / 2);
  });

  test('in SMPTE time a tempo does not change the length', () => {
    const file = midiFile({ division: 0xe728 }).tempo(0, 60).note(0, 60, { length: 3000 });
    expect(readMidi(file.bytes())).toMatchObject({ durationMs: 3000, ticksPerBeat: 1000 });
  });

  test('a long silence after the last note is not part of the song', () => {
    expect(
      readMidi(
        midiFile()
          .note(0, 60)
          .marker(100 * BAR, 'End')
          .bytes(),
      ).durationMs,
    ).toBeCloseTo(4500, -1);
  });

  test('bars follow changes of metre', () => {
    const { bars } = readMidi(
      midiFile().timeSignature(0, 3, 4).timeSignature(2880, 5, 8).note(0, 60).bytes(),
    );
    expect([0, 1, 2, 3].map(bars.startOf)).toEqual([0, 1440, 2880, 4080]);
    expect([1439, 1440, 4079, 4080].map(bars.barAt)).toEqual([0, 1, 2, 3]);
  });
});

describe('drum channels', () => {
  const XG_ON = hex('43 10 4C 00 00 7E 00 F7');
  const GS_DRUMS_ON_11 = hex('41 10 42 12 40 1A 15 02 0F F7');
  const kit = (file, bank) => file.controller(0, 9, 0, bank).program(0, 9, 0);
  test.each([
    ['by default', midiFile(), [10]],
    ['by GS', midiFile().sysEx(0, GS_DRUMS_ON_11), [10, 11]],
    ['after a reset', midiFile().sysEx(0, GS_DRUMS_ON_11).sysEx(0, hex('7E 7F 09 01 F7')), [10]],
    ['by an XG bank', kit(midiFile().sysEx(0, XG_ON), 127), [9, 10]],
    ['by an XG part mode', midiFile().sysEx(0, hex('43 10 4C 08 0A 07 02 F7')), [10, 11]],
    ['with a melodic bank', kit(midiFile().sysEx(0, XG_ON), 121), [10]],
    ['with bank 127 outside XG', kit(midiFile(), 127), [10]],
    ['by the GM2 bank', kit(midiFile(), 120), [9, 10]],
  ])('%s', (_, file, channels) => {
    const { drums } = readMidi(
      file.note(0, 38, { channel: 9 }).note(0, 38, { channel: 11 }).bytes(),
    );
    expect(drums.flatMap((isDrums, i) => (isDrums ? i + 1 : []))).toEqual(channels);
  });
});
