import { wordBox } from '../support/dialectWriters';
import { BAR, BEAT, hex } from '../support/midiBuilder';
import { playableFile, readSong } from '../support/readSong';

const sung = (...syllables) => playableFile().lyrics(BEAT, syllables);
const wordsOf = (...syllables) => readSong(sung(...syllables)).words;
const utf8 = text => Buffer.from(text);

describe('dialects', () => {
  test('Soft Karaoke, whatever the extension', () => {
    const file = playableFile().texts(0, ['@KMIDI KARAOKE FILE', '@TSong', '@TBand'], 0);
    const { facts, words } = readSong(file.texts(0, ['\\Hel', 'lo', '/you']));
    expect(facts).toMatchObject({ title: 'Song', artist: 'Band', format: 'kar', hasLyrics: true });
    expect(words).toEqual(['Hello', 'you']);
  });

  test('an XFKM chunk after the tracks', () => {
    const { facts, words } = readSong(
      playableFile().track('XFKM').lyrics(0, ['Good^', 'day/', 'sun']),
    );
    expect(words).toEqual(['Good day', 'sun']);
    expect(facts.format).toBe('xf');
  });

  test('XF captions, indents and optional breaks are not shown', () => {
    const file = playableFile()
      .cue(0, '$Lyrc:1:0:L1')
      .cue(0, '&x')
      .cue(2 * BEAT, '&s');
    expect(readSong(file.lyrics(BEAT, ['<PRELUDE', '<Come^', '%', 'in/', '>now'])).words).toEqual([
      'Come in',
      'now',
    ]);
  });

  test('GM karaoke: an empty event draws nothing', () => {
    const { facts, words, syllables } = readSong(sung('Hel', 'lo ', '', '\r', 'you', '\n'));
    expect(words).toEqual(['Hello', 'you']);
    expect(syllables).toEqual(['Hel@480', 'lo@960', 'you@2400']);
    expect(facts.format).toBe('gm_karaoke');
  });

  test('RP-026 tags and escapes', () => {
    const file = playableFile().lyrics(0, ['{@LATIN}', '{#Title= Tide }', '{#ARTIST=Gulls{#}'], 0);
    const { facts, words } = readSong(file.lyrics(BEAT, ['Low ', 'tide\\r', 'now']));
    expect(facts).toMatchObject({ title: 'Tide', artist: 'Gulls' });
    expect(words).toEqual(['Low tide', 'now']);
  });

  test('M-Live pages: a card, a legend, and a cursor that skips spaces', () => {
    const file = playableFile();
    const page = (tick, ...lines) => lines.forEach((line, i) => wordBox(file, tick, 4 + i, line));
    page(10, '"LUNA"', '(I Gatti)', 'CH2: Bass');
    [20, 30, 40].forEach(tick => wordBox(file, tick, 8));
    page(900, '', 'LA LUNA', 'VA VIA', 'NEVER SELECTED');
    [1000, 1100, 3500].forEach(tick => wordBox(file, tick, 8));
    const moves = {
      1090: 0,
      1920: 2,
      2400: 4,
      2880: 6,
      2900: 7,
      3490: 0,
      3840: 2,
      4320: 5,
      4400: 127,
    };
    Object.entries(moves).forEach(([tick, value]) => file.controller(Number(tick), 1, 31, value));
    const { facts, words, syllables } = readSong(file);
    expect(facts).toMatchObject({ title: 'LUNA', artist: 'I Gatti', format: 'mlive' });
    expect(words).toEqual(['LA LUNA', 'VA VIA']);
    expect(syllables).toEqual(['LA@1920', 'LU@2400', 'NA@2880', 'VA@3840', 'VIA@4320']);
  });

  test('words that are all question marks are no lyrics', () => {
    expect(readSong(sung('<??? ????', '<?? ???')).facts.hasLyrics).toBe(false);
  });

  test('a Solton sweep that only roughly fits its line is scaled to syllables', () => {
    const file = playableFile().lyric(BEAT, '<LUNA PIENA');
    for (let lit = 1; lit <= 18; lit++) file.controller(BAR + 100 * (lit - 1), 1, 31, lit);
    expect(readSong(file).syllables).toEqual(['LU@1920', 'NA@2320', 'PIE@2720', 'NA@3320']);
  });

  test('syllables saved as markers', () => {
    const file = playableFile();
    for (let i = 0; i < 32; i++)
      file.marker(BEAT * (i + 1), ['/row ', 'the ', 'boat ', 'home'][i % 4]);
    expect(readSong(file).words).toEqual(new Array(8).fill('row the boat home'));
  });
});

describe('whole lines', () => {
  const lines = () => playableFile().lyric(1440, '<LA LUNA VA').lyric(3300, '<SUL MARE BLU');

  test('take their syllables from the melody, also when a line is shown early', () => {
    const file = lines();
    [1920, 2400, 2880, 3360, 4800, 5040, 5280, 5760].forEach(tick =>
      file.note(tick, 70, { channel: 4, length: 200 }),
    );
    const { facts, syllables } = readSong(file);
    expect(syllables.join(' ')).toBe(
      'LA@1920 LU@2400 NA@2880 VA@3360 SUL@4800 MA@5040 RE@5280 BLU@5760',
    );
    expect(facts.wordsChannel).toBe(4);
  });

  test('are spread over their time when there is no melody', () => {
    const ticks = readSong(lines()).lines[0].syllables.map(({ tick }) => tick);
    expect(ticks).toEqual([1440, 1835, 2231, 2626]);
  });
});

describe('one copy', () => {
  test('of a choir, never interleaved', () => {
    const file = playableFile().lyrics(BEAT, ['one ', 'two ']).track().lyric(720, 'ooh ');
    expect(readSong(file).words).toEqual(['one two']);
  });

  test('of words held as text and as lyrics', () => {
    const file = sung('Hel', 'lo ', 'you')
      .text(0, '@KMIDI KARAOKE FILE')
      .texts(BEAT, ['\\Hel', 'lo ', 'you']);
    expect(readSong(file).words).toEqual(['Hello you']);
  });

  test('the full one, when the other stops halfway', () => {
    const file = sung('one ', 'two ', 'three ', 'four').track('XFKM').lyrics(BEAT, ['one^', 'two']);
    expect(readSong(file).words).toEqual(['one two three four']);
  });

  test('of events that are all stored twice', () => {
    expect(readSong(sung('one ', 'two').lyrics(BEAT, ['one ', 'two'])).words).toEqual(['one two']);
  });

  test('the first of the verses that a score stacks', () => {
    const file = sung('1. Day ', 'is ', 'done').lyrics(BEAT, ['2. Night ', 'has ', 'come']);
    expect(readSong(file).words).toEqual(['Day is done']);
  });
});

describe('spelling and spaces', () => {
  test.each([
    [['ly', 'rics ', 'here '], 'lyrics here'],
    [['la ', 'mi ', 'A ', 'do '], 'la mi A do'],
    [['Sil-', 'ver', 'boats', 'are', 'sail-', '*', 'ing', 'home'], 'Silver boats are sailing home'],
    [['Quan- ', 'do   ', 'tor- ', 'ni   '], 'Quando torni'],
    [
      ['a ', 'well-', 'known ', 'mel', 'o', 'dy ', 'for', 'ev', 'er', 'more'],
      'a well-known melody forevermore',
    ],
    [['tu_a', 'mor___ ', 'o~', 'h'], 'tu amor oh'],
    [["don\\'t ", 'ev', "\\'ry"], "don't ev'ry"],
    [['12\tWe ', 'walk ', '* ', '... ', 'on'], 'We walk on'],
    [['%+', 'here'], 'here'],
  ])('%j', (syllables, line) => expect(wordsOf(...syllables)).toEqual([line]));

  test('a slash among lines that end in CR is text', () => {
    const lines = ['up\r', 'down\r', 'in\r', 'out\r'];
    expect(wordsOf('and/', 'or\r', ...lines)[0]).toBe('and/or');
  });

  test('unmarked words are broken at their rests', () => {
    const phrases = [
      'the tide is low and boats lie still',
      'we wait for wind to fill the sail',
      'and then go home again',
    ];
    const file = playableFile();
    phrases.forEach((phrase, i) =>
      file.lyrics(
        BAR * (1 + 2 * i),
        phrase.split(' ').map(word => `${word} `),
        240,
      ),
    );
    expect(readSong(file).words).toEqual(phrases);
  });
});

describe('character sets', () => {
  const VERSE = 'Non ti vedo più nella città, ma l’amore che mi hai dato è con me';
  const inWords = encode => readSong(sung(...VERSE.split(/(?<= )/).map(encode))).words.join(' ');

  test('UTF-8 and Windows-1252 give the same words', () => {
    expect(inWords(utf8)).toBe(VERSE);
    expect(inWords(word => word.replace('’', '\x92'))).toBe(VERSE);
  });

  test('declared Shift-JIS is decoded before its control characters are looked for', () => {
    const file = playableFile().cue(0, '$Lyrc:1:0:JP');
    const syllables = ['95 5C', '8A 43 5B 82 A4 82 DD 5D', '2F', '8B F3'].map(hex);
    expect(readSong(file.lyrics(BEAT, syllables)).words).toEqual(['表海', '空']);
  });

  test('a byte order mark', () => {
    expect(wordsOf(...['да ', 'нет'].map(word => Buffer.from(`\ufeff${word}`, 'utf16le')))).toEqual(
      ['да нет'],
    );
  });
});

describe('what is not sung stays off the sheet', () => {
  const VERSE = ['The ', 'tide ', 'is ', 'low\r', 'we ', 'row ', 'a', 'way\r'];
  const LINES = ['The tide is low', 'we row away'];
  const withVerse = (file, verse = VERSE) => {
    verse.forEach((_, i) => file.note(8 * BAR + i * BEAT, 70, { channel: 4 }));
    return file.lyrics(8 * BAR, verse);
  };

  test('notices, a card, a legend, captions and closing credits', () => {
    const opening = [
      '"Low Tide"\r',
      '(The Gulls)\r',
      'Harbour Music\r',
      'CH1: Bass\r',
      'CH14. Choir\r',
      '(Instrumental)\r',
    ];
    const closing = ['Lyrics entered by Sam\r', 'Port Town\r', 'www.example.com\r'];
    const file = playableFile()
      .lyrics(0, ['All ', 'rights ', 'reserved', '\r'], 0)
      .lyrics(100, opening);
    const { facts, words } = readSong(withVerse(file).lyrics(12 * BAR, closing));
    expect(words).toEqual(LINES);
    expect(facts).toMatchObject({ title: 'Low Tide', artist: 'The Gulls' });
  });

  test('rows of chord names and counted beats', () => {
    const count = ['G ', '2 ', '3 ', '4 '];
    expect(wordsOf('D G7 A\r', ...new Array(6).fill(count).flat(), '\r', ...VERSE)).toEqual(LINES);
  });

  test('a first line that is the title stays', () => {
    expect(readSong(withVerse(playableFile()), { fileName: 'The tide is low.mid' }).words).toEqual(
      LINES,
    );
  });

  test('sung lines that only resemble credits stay', () => {
    const verse = [
      'By ',
      'the ',
      'sea\r',
      '(oh ',
      'yes)\r',
      'we ',
      'synchronize\r',
      'our ',
      'karaoke\r',
    ];
    const lines = ['By the sea', '(oh yes)', 'we synchronize', 'our karaoke'];
    expect(readSong(withVerse(playableFile(), verse)).words).toEqual(lines);
    expect(readSong(playableFile().lyrics(8 * BAR, verse)).words).toEqual(lines);
  });

  test.each([
    ['text at tick 0', playableFile().lyrics(0, ['Made ', 'at ', 'home'], 0)],
    ['credits alone', sung('Sequenced by Sam\r', 'sam@example.com\r')],
    [
      "an arranger's notes",
      playableFile().texts(BAR, ['Strings enter', 'Louder here', 'Check bar 9']),
    ],
    [
      'directions',
      playableFile().lyrics(BAR, ['soft ', 'loud ', 'soft ', 'loud ', 'soft ', 'loud '], 4 * BAR),
    ],
  ])('%s: no lyrics', (_, file) => {
    expect(readSong(file)).toMatchObject({ facts: { hasLyrics: false, format: 'smf' }, lines: [] });
  });
});
