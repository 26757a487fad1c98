import { device, freshLibrary, song } from '../support/libraryRig';
import { PARSED_VERSION } from '../../engine/sheet/parseSong';

const rig = freshLibrary();
const sql = (statement: string) => device.disk.sqlite.exec(statement);

/** Leaves what an earlier, worse reader would have stored. */
function ageEverything() {
  const old = `parsedVersion = ${PARSED_VERSION - 1}`;
  sql(`UPDATE sheets SET ${old}, lines = '[]'`);
  sql(`UPDATE songs SET ${old}, hasLyrics = 0, title = iif(renamed, title, 'untitled')`);
  sql(`UPDATE files SET ${old}`);
}

test('a second opening takes its sheet from the cache', async () => {
  await rig.pickFiles({ 'a.mid': song('A') });
  const { id } = await rig.named('A');
  const { lines } = await rig.library.loadSong(id);
  expect((await rig.library.loadSong(id)).lines).toEqual(lines);
  sql(`UPDATE sheets SET lines = replace(lines, 'Hel', 'Cel')`);
  expect((await rig.library.loadSong(id)).lines[0].syllables[0].text).toBe('Cel');
});

test('a newer reader rebuilds facts and sheets by itself, and keeps the user’s edits', async () => {
  await rig.addFolder('USB', { 'a.mid': song('A'), 'b.mid': song('B') });
  const { id } = await rig.named('A');
  const { lines } = await rig.library.loadSong(id);
  await rig.library.songs.rename(id, { title: 'Mine', artist: null });
  await rig.library.songs.setMelodyChannel(id, 2);
  ageEverything();

  await rig.restart();
  expect(await rig.songs()).toMatchObject([
    { title: 'B', hasLyrics: true },
    { id, title: 'Mine', hasLyrics: true, melodyChannel: 2 },
  ]);
  expect(await rig.library.songs.get('sample:lanterns.mid')).toMatchObject({ title: 'Lanterns' });
  expect((await rig.library.loadSong(id)).lines).toEqual(lines);
});

test('a song opened before the rebuild reaches it is read afresh', async () => {
  await rig.pickFiles({ 'a.mid': song('A') });
  const { id } = await rig.named('A');
  const first = await rig.library.loadSong(id);
  await rig.idle();
  await rig.songs();
  ageEverything();
  const again = await rig.library.loadSong(id);
  expect(again.lines).toEqual(first.lines);
  expect(again.song).toEqual(first.song);
});

test('a newer reader looks again at files that the old one refused', async () => {
  await rig.addFolder('USB', { 'a.mid': song('A') });
  sql(`DELETE FROM songs WHERE NOT isSample; UPDATE files SET hash = NULL, refusal = 'No.'`);
  ageEverything();
  await rig.restart();
  expect(await rig.source('USB')).toMatchObject({ songCount: 1, refusedCount: 0 });
});

test('a song still opens when its sheet cannot be saved', async () => {
  device.disk.fill();
  expect((await rig.library.loadSong('sample:lanterns.mid')).lines.length).toBeGreaterThan(10);
  await rig.songs();
  expect(rig.told).toEqual([expect.stringMatching(/could not be saved: The storage .* is full/)]);
});
