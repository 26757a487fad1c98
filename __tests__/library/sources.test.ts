import { device, freshLibrary, song, until } from '../support/libraryRig';
import { SourceUnreachable } from '../../platform/fileSource';
import { CHECK_EVERY_MS } from '../../tasks/library/watchSources';
import { MemoryFolder } from '../support/memoryFolder';

// Only the repeating checks are driven by the test.
jest.useFakeTimers({
  doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'Date'],
});
const rig = freshLibrary();

const PULLED = new Error('Input/output error');
const many = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.mid`, song(`Song ${n}`)]));
const availabilities = async () => new Set((await rig.songs()).map(found => found.availability));

async function nextCheck() {
  jest.advanceTimersByTime(CHECK_EVERY_MS);
  await new Promise(resolve => setImmediate(resolve));
  await rig.idle();
}

test('a source that goes and comes back is followed without a rescan', async () => {
  const folder = await rig.addFolder('USB', { 'a.mid': song('A') });
  const { id } = await rig.named('A');
  folder.failure = PULLED;
  await nextCheck();
  expect((await rig.source('USB')).status).toBe('unreachable');
  expect(await availabilities()).toEqual(new Set(['offline']));
  await expect(rig.library.loadSong(id)).rejects.toThrow(/^Source offline$/);

  folder.failure = null;
  await nextCheck();
  expect((await rig.source('USB')).status).toBe('ok');
  expect(await availabilities()).toEqual(new Set(['ok']));
});

test('a tap notices at once that a source has gone, or is back', async () => {
  const folder = await rig.addFolder('USB', { 'a.mid': song('A') });
  const { id } = await rig.named('A');
  folder.failure = PULLED;
  await expect(rig.library.loadSong(id)).rejects.toThrow(/^Source offline$/);
  expect(await availabilities()).toEqual(new Set(['offline']));
  folder.failure = null;
  expect((await rig.library.loadSong(id)).song.title).toBe('A');
  expect(await availabilities()).toEqual(new Set(['ok']));
});

test('a tap does not wait for an offline source that never answers', async () => {
  const folder = await rig.addFolder('USB', { 'a.mid': song('A') });
  folder.failure = PULLED;
  await nextCheck();
  folder.before = () => new Promise(() => {});
  await expect(rig.library.loadSong((await rig.named('A')).id)).rejects.toThrow('Source offline');
});

test('a refused login is not tried again until the user asks', async () => {
  const folder = await rig.addFolder('NAS', { 'a.mid': song('A') });
  folder.failure = new SourceUnreachable('The password was refused.', true);
  await nextCheck();
  folder.failure = null;
  await nextCheck();
  expect((await rig.source('NAS')).offlineCause).toBe('The password was refused.');
  await rig.rescan('NAS');
  expect((await rig.source('NAS')).status).toBe('ok');
});

test('a duplicate is listed once, and plays while any copy is reachable', async () => {
  const folders = [
    await rig.addFolder('USB', { 'a.mid': song('A') }),
    await rig.addFolder('Cloud', { 'b.mid': song('A') }),
  ];
  expect(await rig.titles()).toEqual(['A']);
  for (const lost of folders) {
    lost.failure = PULLED;
    await rig.library.loadSong((await rig.named('A')).id);
    await nextCheck();
    expect(await availabilities()).toEqual(new Set(['ok']));
    lost.failure = null;
    await nextCheck();
  }
});

test('a source that vanishes mid-scan is offline, and its scan goes on when it is back', async () => {
  const folder = await rig.addFolder('USB', many(10));
  Object.entries(many(40)).forEach(([path, bytes]) => folder.put(path, bytes));
  folder.before = () => {
    if (folder.reads.length === 30) folder.failure = PULLED;
  };
  await rig.rescan('USB');
  expect(await rig.source('USB')).toMatchObject({ status: 'unreachable', refusedCount: 0 });
  expect(await availabilities()).toEqual(new Set(['offline']));

  Object.assign(folder, { failure: null, before() {} });
  await nextCheck();
  expect(await rig.source('USB')).toMatchObject({ status: 'ok', songCount: 40 });
  expect(folder.reads).toHaveLength(50);
});

test('a pulled drive that lists as empty does not lose its songs', async () => {
  const folder = await rig.addFolder('USB', many(3));
  folder.list = async () => {
    folder.failure = PULLED;
    return [];
  };
  await rig.rescan('USB');
  expect(await availabilities()).toEqual(new Set(['offline']));
});

test('an app killed mid-scan goes on at its next start, from what it had saved', async () => {
  const folder = new MemoryFolder(many(150));
  let insertsLeft = 120;
  device.disk.beforeStatement = sql => {
    if (sql.startsWith('INSERT INTO songs') && --insertsLeft === 0) device.disk.kill();
  };
  await rig.pickFolder('USB', folder);
  await until(() => insertsLeft === 0);
  const saved = device.disk.sqlite.selectValue('SELECT count(*) FROM files');
  expect(saved).toBeGreaterThan(0);

  device.folders.USB = new MemoryFolder(many(150));
  await rig.restart();
  expect(await rig.source('USB')).toMatchObject({ status: 'ok', songCount: 150 });
  expect(device.folders.USB.reads).toHaveLength(150 - saved);
});

describe('removing a source', () => {
  test('takes only the songs and entries that it counted', async () => {
    await rig.addFolder('USB', { 'a.mid': song('A'), 'b.mid': song('B') });
    await rig.addFolder('Cloud', { 'b.mid': song('B') });
    const listId = await rig.setListOf('A', 'B', 'A');
    const usb = await rig.source('USB');
    expect(await rig.library.sources.removalCost(usb.id)).toEqual({ songs: 1, entries: 2 });
    await rig.library.sources.remove(usb);
    expect(await rig.titles()).toEqual(['B']);
    expect(await rig.library.setLists.entries(listId)).toMatchObject([{ title: 'B' }]);
  });

  test('in the middle of its scan leaves nothing behind', async () => {
    const folder = new MemoryFolder(many(20));
    folder.before = async (_, path) =>
      path === '10.mid' && rig.library.sources.remove(await rig.source('USB'));
    await rig.pickFolder('USB', folder);
    await rig.idle();
    expect(await rig.titles()).toEqual([]);
    expect(rig.told).toEqual([]);
  });

  test('forgets a share’s password', async () => {
    device.folders.NAS = new MemoryFolder(many(1));
    const login = { host: 'nas', share: 'music', user: 'me', bookmark: null };
    await rig.library.sources.add({ kind: 'smb', name: 'NAS', uri: 'smb://nas/music', ...login });
    await rig.idle();
    await rig.library.sources.remove(await rig.source('NAS'));
    expect(rig.forgottenPasswords).toEqual(['NAS']);
  });

  test('keeps the app folder’s files and the samples; a new source brings its songs back', async () => {
    await rig.pickFiles({ 'a.mid': song('A') });
    await rig.library.sources.remove(await rig.source('App folder'));
    await rig.restart();
    expect(rig.library.list.listing.get().rows).toHaveLength(2);
    expect(device.appFolder.files.size).toBe(1);
    await rig.addFolder('USB', { 'a.mid': song('A') });
    expect(await rig.titles()).toEqual(['A']);
  });
});
