import { device, freshLibrary, song, until } from '../support/libraryRig';
import { MAX_MIDI_BYTES } from '../../engine/midi/readMidi';
import { MemoryFolder } from '../support/memoryFolder';

const rig = freshLibrary();
const text = (content: string) => new TextEncoder().encode(content);

const MIXED_BAG = {
  'SONG.MID': song('Upper'),
  'Song.Kar': song('Mixed'),
  '._Song.mid': text('\0\x05\x16\x07 Mac OS X'),
  'empty.mid': new Uint8Array(),
  'page.mid': text('<!DOCTYPE html><html><body>Not found</body></html>'),
};

async function refusalsOf(name: string) {
  return rig.library.sources.refusals((await rig.source(name)).id);
}

test('a fresh install lists the two samples, once, and they load', async () => {
  await rig.restart();
  const { songs } = rig.library.list.listing.get();
  expect([...songs.values()].map(({ title }) => title).sort()).toEqual([
    'Lanterns',
    'Via del Porto',
  ]);
  for (const { id } of songs.values()) {
    expect((await rig.library.loadSong(id)).lines.length).toBeGreaterThan(10);
  }
});

describe('picking files', () => {
  test('copies the songs, skips a Mac twin silently and refuses the rest by name', async () => {
    await rig.pickFiles(MIXED_BAG);
    expect(await rig.titles()).toEqual(['Mixed', 'Upper']);
    expect([...device.appFolder.files.keys()]).toEqual(['SONG.MID', 'Song.Kar']);
    expect(rig.library.sources.refusedPicks.get()).toEqual([
      { path: 'empty.mid', refusal: expect.stringContaining('empty') },
      { path: 'page.mid', refusal: expect.stringContaining('not a MIDI file') },
    ]);
    expect(rig.told).toEqual([expect.stringMatching(/^Added 2 songs\. empty\.mid was not added/)]);
  });

  test('keeps the same bytes once, and never overwrites another song of the same name', async () => {
    await rig.pickFiles({ 'a.mid': song('First'), 'copy.mid': song('First') });
    await rig.pickFiles({ 'A.mid': song('Second'), 'again.mid': song('First') });
    expect(await rig.titles()).toEqual(['First', 'Second']);
    expect([...device.appFolder.files.keys()]).toEqual(['a.mid', 'A (2).mid']);
    expect(rig.told[1]).toBe('Added 1 song. The library already had 1 song.');
  });

  test('a song without an extension is still there after a rescan', async () => {
    await rig.pickFiles({ download: song('Bare') });
    await rig.restart();
    expect(await rig.named('Bare')).toMatchObject({ filePath: 'download.mid', availability: 'ok' });
  });

  test('a copy that fails is named, and the others go on', async () => {
    device.appFolder.before = (call, path) => {
      if (call === 'write' && path === 'a.mid') throw new Error('No space left on device');
    };
    await rig.pickFiles({ 'a.mid': song('A'), 'b.mid': song('B') });
    expect(await rig.titles()).toEqual(['B']);
    expect(rig.told[0]).toMatch(/a\.mid was not added.*No space left/);
  });

  test('brings back a song that was removed', async () => {
    await rig.pickFiles({ 'a.mid': song('A') });
    await rig.library.songs.remove((await rig.named('A')).id);
    await rig.restart();
    expect(await rig.titles()).toEqual([]);
    await rig.pickFiles({ 'a.mid': song('A') });
    expect(await rig.titles()).toEqual(['A']);
  });
});

describe('scanning a folder', () => {
  test('finds two songs, skips a Mac twin silently and refuses two files by name', async () => {
    await rig.addFolder('USB', { ...MIXED_BAG, 'notes.txt': text('hi') });
    expect(await rig.titles()).toEqual(['Mixed', 'Upper']);
    expect((await refusalsOf('USB')).map(({ path }) => path)).toEqual(['empty.mid', 'page.mid']);
    expect(await rig.source('USB')).toMatchObject({ status: 'ok', songCount: 2, refusedCount: 2 });
  });

  test('leaves out the bin, but not a song whose name starts with a dot', async () => {
    await rig.addFolder('USB', {
      '.Trashes/501/a.mid': song('Binned'),
      '$RECYCLE.BIN/b.mid': song('Recycled'),
      '...And More/...Again.midi': song('Dotted'),
    });
    expect(await rig.titles()).toEqual(['Dotted']);
  });

  test('refuses an oversized file unread, and does not go past 32 folders deep', async () => {
    const folder = await rig.addFolder('USB', {
      'huge.mid': new Uint8Array(MAX_MIDI_BYTES + 1),
      [`${'d/'.repeat(32)}a.mid`]: song('Deep'),
      [`${'d/'.repeat(33)}b.mid`]: song('Too deep'),
    });
    expect(await rig.titles()).toEqual(['Deep']);
    expect(folder.reads).not.toContain('huge.mid');
    expect(await refusalsOf('USB')).toEqual([
      { path: 'd/'.repeat(33), refusal: expect.stringContaining('32') },
      { path: 'huge.mid', refusal: expect.stringContaining('16 MB') },
    ]);
  });

  test('a file that cannot be read does not stop it, and is tried again next time', async () => {
    const folder = new MemoryFolder({ 'a.mid': song('A'), 'b.mid': song('B') });
    folder.before = (call, path) => {
      if (call === 'read' && path === 'a.mid') throw new Error('In use');
    };
    await rig.pickFolder('USB', folder);
    await rig.idle();
    expect(await rig.titles()).toEqual(['B']);
    expect(await refusalsOf('USB')).toEqual([
      { path: 'a.mid', refusal: 'It could not be read: In use' },
    ]);
    folder.before = () => {};
    await rig.rescan('USB');
    expect(await rig.titles()).toEqual(['A', 'B']);
    expect(await refusalsOf('USB')).toEqual([]);
  });

  test('counts the files found and parsed', async () => {
    const folder = new MemoryFolder({ 'a.mid': song('A'), 'b.mid': song('B') });
    const { progress } = rig.library.sources;
    folder.before = (_, path) => path === 'b.mid' && until(() => progress.get()?.parsed === 1);
    const shown = [];
    progress.subscribe(() => shown.push(progress.get()));
    await rig.pickFolder('USB', folder);
    await rig.idle();
    expect(shown).toContainEqual({ found: 2, parsed: 1, waitingForStop: false });
    expect(shown.at(-1)).toBeNull();
  });

  test('puts off a file that would stall a playing song until it stops', async () => {
    const large = new Uint8Array(MAX_MIDI_BYTES);
    large.set(song('Large'));
    const folder = new MemoryFolder({ 'a.mid': large, 'b.mid': song('Small') });
    rig.library.setPlaying(true);
    await rig.pickFolder('USB', folder);
    await until(() => rig.library.sources.progress.get()?.waitingForStop);
    expect(await rig.titles()).toEqual(['Small']);
    rig.library.setPlaying(false);
    await rig.idle();
    expect(await rig.titles()).toEqual(['Large', 'Small']);
  });

  test('the same folder picked twice is one source', async () => {
    const folder = await rig.addFolder('USB', { 'a.mid': song('A') });
    await rig.pickFolder('USB', folder);
    await rig.idle();
    expect((await rig.library.sources.summaries()).map(({ name }) => name)).toEqual([
      'App folder',
      'USB',
    ]);
  });

  test('songs put in the app’s folder from outside appear on returning to the app', async () => {
    device.appFolder.put('dropped.kar', song('Dropped'));
    device.comeToForeground();
    await rig.idle();
    expect(await rig.titles()).toEqual(['Dropped']);
  });
});

test('the screens are told of picked songs by the time that the pick is over', async () => {
  const before = rig.library.revision.get();
  await rig.pickFiles({ 'a.mid': song('A') });
  expect(rig.library.revision.get()).toBe(before + 1);
});
