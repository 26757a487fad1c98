import { readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import { BAR, BEAT, hex, midiFile } from '../support/midiBuilder';
import { playableFile, readSong } from '../support/readSong';

const factsOf = (file, fileName = 'file name.mid') => readSong(file, { fileName }).facts;

describe('title and artist', () => {
  const named = name => midiFile().trackName(name).note(0, 60);
  const kar = (...headers) => playableFile().texts(0, headers, 0);

  test.each([
    'untitled',
    'Soft Karaoke',
    'Acoustic Grand Piano',
    'Track 1',
    'Seq-1',
    ' ',
    'www.example.com',
  ])('"%s" gives way to the file name', name =>
    expect(factsOf(named(name))).toMatchObject({ title: 'file name', artist: null }),
  );

  test.each([
    [named('Low Tide'), 'x.mid', 'Low Tide', null],
    [named('Low Tide        ;A. Writer'), 'x.mid', 'Low Tide', null],
    [named('LOWTIDE     LOW TIDE'), 'x.mid', 'LOW TIDE', null],
    [named('"Low Tide" by Gulls'), 'x.mid', 'Low Tide', 'Gulls'],
    [named('LOWTIDEA'), 'Gulls_-_Low_Tide_Again.KAR', 'Low Tide Again', 'Gulls'],
    [named('Low Tide').track().note(0, 62), '03 - Harbour.mid', 'Harbour', null],
    [kar('@TTitle: Low Tide', '@TArtist: Gulls'), 'x.kar', 'Low Tide', 'Gulls'],
    [kar('@TLow Tide', '@TGulls - kar by Sam'), 'x.kar', 'Low Tide', 'Gulls'],
    [kar('@TLow Tide', '@TSequenced by Sam'), 'x.kar', 'Low Tide', null],
    [
      playableFile()
        .track('XFIH')
        .text(0, 'XFhd:::Pop:::::::Gulls:')
        .text(0, 'XFln:L1:Marée::::-:'),
      'x.mid',
      'Marée',
      'Gulls',
    ],
  ])('case %#', (file, fileName, title, artist) => {
    expect(factsOf(file, fileName)).toMatchObject({ title, artist });
  });
});

describe('the original key', () => {
  const keyOf = (names, file = playableFile()) => {
    names.split(' ').forEach((name, i) => file.xfChord(i * BAR, name));
    return factsOf(file).originalKey;
  };

  test('comes from the chords', () => {
    expect(keyOf('G Em C D7 G')).toBe('G');
    expect(keyOf('Am Dm E7 Am F E7 Am')).toBe('Am');
  });

  test('is the signature where the music agrees', () => {
    expect(keyOf('C G C G')).toBe('C');
    expect(keyOf('C G C G', playableFile().keySignature(0, 1))).toBe('G');
    expect(keyOf('Dm Gm A7 Dm', playableFile().keySignature(0, -1))).toBe('Dm');
  });

  test('is not a signature that the music contradicts', () => {
    expect(keyOf('E A B7 E', playableFile().keySignature(0, 0))).toBe('E');
    expect(keyOf('E A B7 E', playableFile().keySignature(0, -3))).toBe('E');
  });

  test('of a medley is where it starts', () => {
    expect(keyOf(`${'D G A '.repeat(8)}${'Ab Db Eb '.repeat(10)}${'F Bb C '.repeat(6)}F`)).toBe(
      'D',
    );
  });

  test('comes from the notes when there are no chords, and never from the drums', () => {
    const file = midiFile();
    [63, 65, 67, 68, 70, 72, 74, 75, 70, 67, 63].forEach((pitch, i) => file.note(i * BEAT, pitch));
    for (let i = 0; i < 40; i++) file.note(i * BEAT, 42, { channel: 10 });
    expect(factsOf(file).originalKey).toBe('Eb');
  });
});

describe('channels', () => {
  const band = () => playableFile().note(0, 60, { channel: 2 }).note(0, 60, { channel: 3 });
  const guide = file => file.meta(0, 0x7f, hex('43 7B 0C 03 00'));

  test('the melody is the one that XF names and that has notes, else 4', () => {
    expect(factsOf(guide(band()).cue(0, '$Lyrc:1,2:0:L1')).melodyChannel).toBe(2);
    expect(factsOf(guide(band()).cue(0, '$Lyrc:1:0:L1')).melodyChannel).toBe(3);
    expect(factsOf(band()).melodyChannel).toBe(4);
  });

  test('the one that follows the words is found by its notes', () => {
    const file = band().lyrics(BAR, ['row ', 'the ', 'boat ', 'home'], 360);
    expect(factsOf(file).wordsChannel).toBeNull();
    [0, 1, 2, 3].forEach(i => file.note(BAR + i * 360 + 5, 70, { channel: 7, length: 300 }));
    expect(factsOf(file)).toMatchObject({ wordsChannel: 7, melodyChannel: 4 });
  });
});

test('a song whose sheet cannot be built still has its data, and a warning', () => {
  const midi = readMidi(playableFile().tempo(0, 90).lyric(BEAT, 'Hi').bytes());
  const { facts, lines } = parseSong({ ...midi, annotations: [null] }, 'Tide.mid');
  expect(facts).toMatchObject({ title: 'Tide', bpm: 90, hasLyrics: false });
  expect(facts.warning).toMatch(/could not be read/);
  expect(lines).toEqual([]);
});
