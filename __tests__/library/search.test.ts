import { freshLibrary } from '../support/libraryRig';
import { APP_FOLDER_ID } from '../../storage/schema';

const rig = freshLibrary();

const FACTS = {
  artist: null,
  format: 'smf',
  bpm: 120,
  originalKey: 'C',
  durationMs: 1000,
  hasLyrics: false,
  hasChords: false,
  melodyChannel: 4,
  wordsChannel: null,
  warning: null,
};

function stock(songs) {
  const files = songs.map((facts, n) => ({
    path: `${n}.mid`,
    stamp: '',
    hash: `${n}`,
    facts: { ...FACTS, ...(typeof facts === 'string' ? { title: facts } : facts) },
  }));
  return rig.repository.files.record(APP_FOLDER_ID, files, false);
}

const search = (text: string) => rig.titles({ text });

describe('searching', () => {
  beforeEach(() =>
    stock([
      { title: 'Caffè alle Tre', artist: 'Trio Lume' },
      { title: 'Blue Ferry', artist: 'The Tidewater Band' },
      { title: 'L’amore a Føroyar', artist: 'Große Kapelle' },
      'Artichoke Waltz',
      'Fine Art',
      'Heartland',
      "Don't Wait",
      '100% Proof',
      '東京の夜',
      'Ночной Поезд',
      'Guitar 🎸 Night',
      `Bobby"'); DROP TABLE songs;--`,
    ]),
  );

  test.each([
    ['CAFFE', 'Caffè alle Tre'],
    ['caffe\u0301', 'Caffè alle Tre'],
    ['tide', 'Blue Ferry'],
    ['band  blue ', 'Blue Ferry'],
    ['amore', 'L’amore a Føroyar'],
    ["l'amore", 'L’amore a Føroyar'],
    ['foroyar grosse', 'L’amore a Føroyar'],
    ['dont', "Don't Wait"],
    ['%', '100% Proof'],
    ['京', '東京の夜'],
    ['поезд', 'Ночной Поезд'],
    ['🎸', 'Guitar 🎸 Night'],
    [`"'); drop`, `Bobby"'); DROP TABLE songs;--`],
    ['water', 'Blue Ferry'],
  ])('%s finds %s', async (text, title) => {
    expect(await search(text)).toEqual([title]);
    expect(rig.library.list.listing.get().match).toBe('exact');
  });

  test.each([
    ['tidewatr', 'Blue Ferry'],
    ['bleu', 'Blue Ferry'],
    ['blue fery', 'Blue Ferry'],
    ['ferrry', 'Blue Ferry'],
    ['artochok', 'Artichoke Waltz'],
    ['geartland', 'Heartland'],
    ['lume kaffe', 'Caffè alle Tre'],
  ])('the typo %s finds %s', async (text, title) => {
    expect(await search(text)).toEqual([title]);
    expect(rig.library.list.listing.get().match).toBe('near');
  });

  test('a whole word comes before a longer one, and the middle of a word is left out', async () => {
    expect(await search('art')).toEqual(['Fine Art', 'Artichoke Waltz']);
  });

  test.each(['xylophone', 'blue zzzz', 'qq', 'a'.repeat(500)])(
    '%.20s finds nothing',
    async text => {
      expect(await search(text)).toEqual([]);
    },
  );

  test('an edited title is found by its new words only, typos included', async () => {
    await search('fery');
    const { id } = await rig.named('Blue Ferry');
    await rig.library.songs.rename(id, { title: ' Red Barge ', artist: ' ' });
    expect(await rig.songs({ text: 'bargge' })).toMatchObject([
      { title: 'Red Barge', artist: null },
    ]);
    expect(await search('ferry')).toEqual([]);
  });

  test('a slow search for a typo never replaces a later answer', async () => {
    const { list } = rig.library;
    const slow = list.ask({ text: 'tidewatr' });
    await new Promise(resolve => setImmediate(resolve));
    await Promise.all([slow, list.ask({ text: 'proof' })]);
    expect([...list.listing.get().songs.values()]).toMatchObject([{ title: '100% Proof' }]);
  });
});

test('among 5,000 titles, a word that one holds finds that song and few others', async () => {
  const parts = ['har', 'bour', 'ar', 'mon', 'light', 'la', 'ri', 'ver', 'sol', 'our', 'da', 'ne'];
  const word = (n: number) => parts[n % 12] + parts[(n >> 4) % 12] + parts[(n >> 8) % 12];
  await stock([
    ...Array.from({ length: 4999 }, (_, n) => `${word(n)} ${word(n * 7)}`),
    'Old Marina',
  ]);
  expect(await search('marina')).toEqual(['Old Marina']);
  expect(await search('marnia')).toEqual(['Old Marina']);

  const { list } = rig.library;
  await list.ask({ text: '' });
  await list.scrollTo(4000);
  const { rows, songs } = list.listing.get();
  expect(rows).toHaveLength(5002);
  expect(songs.has(rows[4010])).toBe(true);
  expect(songs.size).toBeLessThan(200);
});

describe('sorting', () => {
  beforeEach(() =>
    stock([
      { title: 'zebra', artist: 'Émile', bpm: 99.5, originalKey: 'Bb' },
      { title: 'Étude 10', artist: null, bpm: 100, originalKey: 'Am' },
      { title: 'Etude 2', artist: 'adam', bpm: 200, originalKey: 'C#m' },
      { title: '“Apple”', artist: 'Frank', bpm: 60, originalKey: 'A' },
    ]),
  );

  test.each([
    ['title', '“Apple”|Etude 2|Étude 10|zebra', 'zebra|Étude 10|Etude 2|“Apple”'],
    ['artist', 'Etude 2|zebra|“Apple”|Étude 10', '“Apple”|zebra|Etude 2|Étude 10'],
    ['bpm', '“Apple”|zebra|Étude 10|Etude 2', 'Etude 2|Étude 10|zebra|“Apple”'],
    ['key', 'Etude 2|“Apple”|Étude 10|zebra', 'zebra|Étude 10|“Apple”|Etude 2'],
  ])('by %s, both ways', async (by, up, down) => {
    expect((await rig.titles({ by })).join('|')).toBe(up);
    expect((await rig.titles({ by, descending: true })).join('|')).toBe(down);
  });
});
