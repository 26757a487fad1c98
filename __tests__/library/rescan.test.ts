import { freshLibrary, song } from '../support/libraryRig';
import fc from 'fast-check';

const rig = freshLibrary();

const entriesOf = (listId: string) => rig.library.setLists.entries(listId);
const wordsOf = async (songId: string) =>
  (await rig.library.loadSong(songId)).lines[0].syllables.map(({ text }) => text).join('');

/** A song that the user has renamed, given a melody channel and put in a set list with a note. */
async function workedOn(files) {
  const folder = await rig.addFolder('USB', files);
  const { id } = await rig.named('A');
  const listId = await rig.setListOf('A');
  await rig.library.songs.rename(id, { title: 'Mine', artist: 'Me' });
  await rig.library.songs.setMelodyChannel(id, 7);
  await rig.library.setLists.saveNote((await entriesOf(listId))[0].id, 'Capo 2');
  async function expectKept(more = {}) {
    const mine = { id, artist: 'Me', melodyChannel: 7, availability: 'ok', ...more };
    expect(await rig.named('Mine')).toMatchObject(mine);
    expect(await entriesOf(listId)).toMatchObject([{ songId: id, note: 'Capo 2' }]);
  }
  return { folder, id, listId, expectKept };
}

test('with nothing changed, no file is read again', async () => {
  const { folder, expectKept } = await workedOn({
    'a.mid': song('A'),
    'bad.mid': new Uint8Array(),
  });
  folder.reads.length = 0;
  await rig.rescan('USB');
  expect(folder.reads).toEqual([]);
  await expectKept();
});

test('a moved file keeps the user’s work', async () => {
  const { folder, expectKept } = await workedOn({ 'a.mid': song('A') });
  folder.move('a.mid', 'old/renamed.mid');
  await rig.rescan('USB');
  await expectKept({ filePath: 'old/renamed.mid' });
  expect(await rig.titles()).toEqual(['Mine']);
});

test('a file moved to another source keeps it too', async () => {
  const { folder, expectKept } = await workedOn({ 'a.mid': song('A') });
  folder.files.clear();
  await rig.rescan('USB');
  await expectKept({ availability: 'missing' });
  await rig.addFolder('Cloud', { 'b.mid': song('A') });
  await rig.library.sources.remove(await rig.source('USB'));
  await expectKept({ filePath: 'b.mid' });
});

test('a changed file keeps it, and gives the new sheet and tempo', async () => {
  const { folder, id, listId, expectKept } = await workedOn({ 'a.mid': song('A') });
  expect(await wordsOf(id)).toMatch(/^Hello/);
  folder.put('a.mid', song('A again', { bpm: 80, words: 'Good|bye ' }));
  await rig.rescan('USB');
  await expectKept({ bpm: 80 });
  expect(await rig.titles()).toEqual(['Mine']);
  expect(await wordsOf(id)).toMatch(/^Goodbye/);
  expect((await entriesOf(listId))[0].bpm).toBe(80);
});

test('a tempo that the user chose outlasts a change of the file', async () => {
  const { folder, listId } = await workedOn({ 'a.mid': song('A') });
  const [entry] = await entriesOf(listId);
  await rig.library.setLists.saveEntry(entry.id, { ...entry, bpm: 90 });
  folder.put('a.mid', song('A', { bpm: 80 }));
  await rig.rescan('USB');
  expect((await entriesOf(listId))[0]).toMatchObject({ bpm: 90, songBpm: 80 });
});

test('two copies changed one after the other stay one song', async () => {
  const { folder, expectKept } = await workedOn({ 'a.mid': song('A'), 'b.mid': song('A') });
  for (const path of ['b.mid', 'a.mid']) {
    folder.put(path, song('A', { take: 1 }));
    await rig.rescan('USB');
  }
  await expectKept();
  expect(await rig.titles()).toEqual(['Mine']);
});

test('a song whose name is taken by another known song is missing, not that song', async () => {
  const { folder, expectKept } = await workedOn({ '1.mid': song('A'), '2.mid': song('B') });
  folder.move('2.mid', '1.mid');
  await rig.rescan('USB');
  await expectKept({ availability: 'missing' });
  expect(await rig.titles()).toEqual(['B', 'Mine']);
});

test('however numbered files are shuffled around a new one, each song follows its bytes', async () => {
  const titles = ['A', 'B', 'C', 'D'];
  const folder = await rig.addFolder(
    'USB',
    Object.fromEntries(titles.map((t, n) => [`${n}.mid`, song(t)])),
  );
  const listId = await rig.setListOf(...titles);
  let take = 0;
  const shuffles = fc.shuffledSubarray([...titles, 'New'], { minLength: 5 });
  const property = fc.asyncProperty(shuffles, async order => {
    order.forEach((title, n) =>
      folder.put(`${n}.mid`, song(title, { take: title === 'New' ? ++take : 0 })),
    );
    await rig.rescan('USB');
    const entries = await entriesOf(listId);
    expect(entries).toMatchObject(titles.map(title => ({ title, availability: 'ok' })));
    for (const { songId, title } of entries) {
      expect((await rig.library.songs.get(songId)).filePath).toBe(`${order.indexOf(title)}.mid`);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test('a removed song stays removed when its file is rescanned, moved or changed', async () => {
  const { folder, id, listId } = await workedOn({ 'a.mid': song('A') });
  expect(await rig.library.songs.entryCount(id)).toBe(1);
  await rig.library.songs.remove(id);
  expect(await entriesOf(listId)).toEqual([]);
  for (const change of [
    () => {},
    () => folder.move('a.mid', 'b.mid'),
    () => folder.put('b.mid', song('A', { take: 1 })),
  ]) {
    change();
    await rig.rescan('USB');
    expect(await rig.titles()).toEqual([]);
  }
});

test('songs in a subfolder that will not list are not called missing', async () => {
  const { folder, expectKept } = await workedOn({ 'sub/a.mid': song('A') });
  folder.before = (call, path) => {
    if (call === 'list' && path === 'sub') throw new Error('Access denied');
  };
  await rig.rescan('USB');
  await expectKept();
  expect((await rig.source('USB')).refusedCount).toBe(1);
});

describe('opening a song before any rescan', () => {
  test('finds a file that moved', async () => {
    const { folder, id, expectKept } = await workedOn({ 'a.mid': song('A') });
    folder.move('a.mid', 'b.mid');
    expect(await wordsOf(id)).toMatch(/^Hello/);
    await expectKept({ filePath: 'b.mid' });
  });

  test('never shows the old sheet over a changed file', async () => {
    const { folder, id, expectKept } = await workedOn({ 'a.mid': song('A') });
    await wordsOf(id);
    folder.put('a.mid', song('A', { words: 'Good|bye ' }));
    expect(await wordsOf(id)).toMatch(/^Goodbye/);
    await expectKept();
  });

  test('plays the right song after two files swapped names', async () => {
    const other = song('B', { words: 'Good|bye ' });
    const { folder, id } = await workedOn({ '1.mid': song('A'), '2.mid': other });
    folder.put('1.mid', other);
    folder.put('2.mid', song('A'));
    expect(await wordsOf(id)).toMatch(/^Hello/);
  });

  test('marks a deleted file as not found, until it is put back', async () => {
    const { folder, id, expectKept } = await workedOn({ 'a.mid': song('A') });
    folder.files.clear();
    await expect(rig.library.loadSong(id)).rejects.toThrow('File not found');
    await expectKept({ availability: 'missing' });
    folder.put('a.mid', song('A'));
    await rig.library.loadSong(id);
    await expectKept();
  });
});
