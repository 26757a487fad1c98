import { BAR, BEAT } from '../support/midiBuilder';
import { played, rowsOf, sheetOf, sung } from './sheetText';

describe('chords over words', () => {
  test('a wide chord overhangs its word and does not split it', () => {
    expect(rowsOf([sung('a|lone |now', { 0: 'F#m7b5/C' })])).toEqual(['[F#m7b5/C]alone now']);
  });

  test('chords that change before the next word stand apart, after a whole word', () => {
    const chords = { 480: 'G', 1100: 'C', 1200: 'Dm', 1300: 'F' };
    expect(rowsOf([sung('to|geth|er |now', chords)])).toEqual(['to[G]geth[C Dm F]er now']);
  });

  test('a hyphen appears only where two chords in one word would collide', () => {
    expect(rowsOf([sung('a|lone', { 0: 'Cmaj7', 480: 'G' })])).toEqual(['[Cmaj7]a-[G]lone']);
    expect(rowsOf([sung('home|ward', { 0: 'C', 480: 'G' })])).toEqual(['[C]home[G]ward']);
    expect(rowsOf([sung('a-|lone', { 0: 'Cmaj7', 480: 'G' })])).toEqual(['[Cmaj7]a-[G]lone']);
  });

  test('room for a chord is made between words where that is enough', () => {
    const line = sung('I |a|gree', { 0: 'Cmaj7', 960: 'G' });
    expect(rowsOf([line])).toEqual(['[Cmaj7]I _a[G]gree']);
  });

  test('a chord starts over the first letter of a syllable that brings its own space', () => {
    expect(rowsOf([sung('go| home', { 480: 'G' })])).toEqual(['go [G]home']);
  });

  test('a chord before the first word has a slot of its own', () => {
    const [row] = sheetOf([sung('go |on', { 0: 'G' }, BEAT)]).lines[0].rows;
    expect(row.segments.map(each => [each.labels.length, each.runs.length])).toEqual([
      [1, 0],
      [0, 2],
    ]);
  });

  test('words without chords leave no chord row', () => {
    const { lines, metrics } = sheetOf([sung('go |on')]);
    expect(lines[0].rows[0].height).toBe(metrics.lyricHeight);
  });

  test('labels follow the key and the notation, basses included', () => {
    const line = sung('going |homeward', { 0: 'D/F#', 480: 'Bm' });
    expect(rowsOf([line], { key: 'D', keyOffset: 2 })).toEqual(['[E/G#]going [C#m]homeward']);
    expect(rowsOf([line], { key: 'D', keyOffset: -2, notation: 'italian' })).toEqual([
      '[DO/MI]going [LAm]homeward',
    ]);
  });
});

describe('the opening chord that falls just ahead of its line', () => {
  const after = (chordTick, chords = {}) =>
    rowsOf([sung('one |two', { [chordTick]: 'G' }, 0, 4000), sung('three |four', chords, 4000)]);

  test('stays where it is and is repeated in brackets', () => {
    expect(after(2 * BAR)).toEqual(['one [G]two', '[(G)]three four']);
    expect(after(2 * BAR, { 4100: 'C' })).toEqual(['one [G]two', '[(G)][C]three four']);
  });

  test('is not repeated when it is sung to, is long past, or gives way on the first word', () => {
    expect(after(BEAT)[1]).toBe('three four');
    expect(after(BAR)[1]).toBe('three four');
    expect(after(2 * BAR, { 4000: 'C' })[1]).toBe('[C]three four');
  });
});

describe('wrapping', () => {
  const large = { width: 320, lyricSize: 96, chordSize: 72 };

  test('breaks between words, into rows of like length, with the chords attached', () => {
    const line = sung('All |the |lamps |are |burn|ing |on |the |quay', { 0: 'C', 2400: 'G' });
    expect(rowsOf([line])).toEqual(['[C]All the lamps are', 'burn[G]ing on the quay']);
  });

  test('breaks where the singer breathes', () => {
    const line = sung('Hold |on, |the |morning |boat |is |near |us');
    expect(rowsOf([line])).toEqual(['Hold on,', 'the morning boat is near us']);
  });

  test('breaks a word wider than the screen between syllables', () => {
    expect(rowsOf([sung('won|der|ful', { 480: 'G' })], large)).toEqual(['won-', '[G]derful']);
  });

  test('breaks text that has no spaces without hyphens', () => {
    expect(rowsOf([sung('あ|い|う|え|お', { 960: 'G' })], large)).toEqual([
      'あい',
      '[G]うえ',
      'お',
    ]);
  });

  test('breaks a whole line that is stored as one syllable', () => {
    expect(rowsOf([sung('row row row', { 0: 'G' })], large)).toEqual(['[G]row', 'row', 'row']);
  });

  test('carries chords that overflow a row on to the next', () => {
    const line = sung('oh', { 0: 'Am', 100: 'G', 200: 'Dm7', 300: 'E' });
    expect(rowsOf([line], { ...large, chordSize: 56 })).toEqual(['[Am G]oh', '[Dm7 E]']);
  });

  test('is the same in every key', () => {
    const song = [
      sung('I |am |a |long |way |from |home', {
        0: 'C',
        480: 'F/A',
        960: 'G7',
        2880: 'Am',
        3000: 'E',
      }),
    ];
    const wordsIn = keyOffset =>
      rowsOf(song, { keyOffset, notation: 'italian', chordSize: 30 }).map(row =>
        row.replace(/\[.*?\]/g, ''),
      );
    expect(wordsIn(0).length).toBeGreaterThan(1);
    for (let keyOffset = 1; keyOffset < 12; keyOffset++)
      expect(wordsIn(keyOffset)).toEqual(wordsIn(0));
  });

  test('shrinks only a name that is wider than the screen', () => {
    const { lines } = sheetOf([sung('oh |my', { 0: 'C#m(maj9)/G#', 480: 'A' })], large);
    const sizes = lines[0].rows.map(row => row.segments[0].labels[0].size);
    expect(sizes[0]).toBeLessThan(72);
    expect(sizes[1]).toBe(72);
  });
});

describe('instrumental lines', () => {
  const intro = played({ 0: 'C', 1920: 'Am', 2880: 'G', 5750: 'F' });

  test('show every bar, with a chord played a little early in the bar that it opens', () => {
    expect(rowsOf([intro])).toEqual(['|C |Am G | |F']);
  });

  test('place a chord as far along its bar as it falls', () => {
    const { lines, metrics } = sheetOf([intro], { width: 1180 });
    const cell = lines[0].rows[0].cells[1];
    expect(cell.labels[1].left - metrics.barInset).toBeCloseTo(cell.width / 2);
  });

  test('fold to two bars a row when four do not fit', () => {
    expect(rowsOf([intro], { chordSize: 60 })).toEqual(['|C |Am G', '| |F']);
  });

  test('name the chord that is held into them', () => {
    expect(rowsOf([intro, played({ [5 * BAR]: 'G' }, 4 * BAR)])[1]).toBe('|(F) |G | |');
  });

  test('do not spell out thousands of empty bars', () => {
    const { lines } = sheetOf([played({ 0: 'C' }, 0, 50_000 * BAR)]);
    const cells = lines[0].rows.flatMap(row => row.cells);
    expect(cells).toHaveLength(8);
    expect(cells[7].endTick).toBe(50_000 * BAR);
  });
});
