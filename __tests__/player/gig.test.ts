import { freshGig } from '../support/gigRig';
import { hasUnsavedEdits } from '../../state/gig/gigReducer';
import { song } from '../support/libraryRig';
import { MemoryFolder } from '../support/memoryFolder';

const rig = freshGig();
const { shelf } = rig;
const keyUp = () => rig.gig.control({ type: 'stepKey', by: 1 });
const isUnsaved = () => hasUnsavedEdits(rig.gig.state.get());

beforeEach(() =>
  shelf.pickFiles({
    'a.kar': song('Alder', { bpm: 100 }),
    'b.kar': song('Birch', { bpm: 80 }),
    'c.kar': song('Cedar', { bpm: 140 }),
  }),
);

test('Next and Prev load a song stopped, and never wrap round', async () => {
  await rig.openSet('Alder', 'Birch');
  await rig.gig.prev();
  expect(rig.title()).toBe('Alder');
  await rig.gig.playOrStop();
  rig.audio.advance(1);
  await rig.gig.next();
  rig.audio.advance(1);
  expect([rig.title(), rig.player.isPlaying.get(), rig.audio.sounding]).toEqual([
    'Birch',
    false,
    [],
  ]);

  await rig.gig.playOrStop();
  await rig.gig.next();
  expect([rig.title(), rig.player.isPlaying.get()]).toEqual(['Birch', true]);
});

test('Prev, when stopped mid-song, goes to the top first', async () => {
  await rig.openSet('Alder', 'Birch');
  await rig.gig.next();
  rig.player.seek(2000);
  await rig.gig.prev();
  expect([rig.title(), rig.player.positionMs()]).toEqual(['Birch', 0]);
  await rig.gig.prev();
  expect(rig.title()).toBe('Alder');
});

test('Next, Next and Play in one breath play the third song', async () => {
  await rig.openSet('Alder', 'Birch', 'Cedar');
  await Promise.all([rig.gig.next(), rig.gig.next(), rig.gig.playOrStop()]);
  rig.audio.advance(1);
  expect([rig.title(), rig.audio.sounding.length]).toEqual(['Cedar', 1]);
});

test('edits stay with their entry, across Next and Prev, until Save', async () => {
  const [first] = await rig.openSet('Alder', 'Alder');
  const stored = async () => (await shelf.library.setLists.entries(first.setListId))[0];
  keyUp();
  rig.gig.control({ type: 'setNote', note: 'Capo off' });
  await rig.gig.next();
  expect([rig.settings().keyOffset, isUnsaved()]).toEqual([0, false]);
  await rig.gig.prev();
  expect([rig.settings().keyOffset, isUnsaved(), (await stored()).keyOffset]).toEqual([1, true, 0]);

  await rig.gig.saveEntry();
  await rig.until(() => !isUnsaved());
  expect(await stored()).toMatchObject({ keyOffset: 1, note: 'Capo off' });
});

test('Cancel, or undoing an edit by hand, leaves nothing to save', async () => {
  await rig.openSet('Alder');
  keyUp();
  rig.gig.discardEdits();
  expect(rig.settings().keyOffset).toBe(0);
  keyUp();
  rig.gig.control({ type: 'stepKey', by: -1 });
  expect(isUnsaved()).toBe(false);
});

test('a failed Save says so and keeps the edits', async () => {
  await rig.openSet('Alder');
  keyUp();
  jest.spyOn(shelf.library.setLists, 'saveEntry').mockRejectedValue(new Error('The disk is full.'));
  await rig.gig.saveEntry();
  expect(shelf.told.at(-1)).toBe('The entry could not be saved: The disk is full.');
  expect([rig.settings().keyOffset, isUnsaved()]).toEqual([1, true]);
});

test('nothing carries over to another song', async () => {
  await rig.openSong('Alder');
  keyUp();
  rig.gig.control({ type: 'toggleMelody' });
  await rig.openSong('Birch');
  expect(rig.settings()).toMatchObject({ keyOffset: 0, bpm: 80, melodyMuted: false });
});

test('an untouched mix is the same value at each look, or the mixer would draw for ever', async () => {
  await rig.openSong('Alder');
  expect(rig.settings().mixer).toBe(rig.settings().mixer);
});

test('tapping the song that is playing does not interrupt it', async () => {
  await rig.openSong('Alder');
  await rig.gig.playOrStop();
  rig.audio.advance(1);
  await rig.openSong('Alder');
  expect(rig.player.isPlaying.get()).toBe(true);
});

test('a song that will not load says why, and the next Next goes past it', async () => {
  const drive = new MemoryFolder({ 'd.kar': song('Damson') });
  await shelf.pickFolder('Drive', drive);
  await shelf.idle();
  await rig.openSet('Alder', 'Damson', 'Cedar');
  drive.failure = new Error('unplugged');
  await Promise.all([rig.gig.next(), rig.gig.playOrStop()]);
  expect(shelf.told).toContain('Source offline');
  expect([rig.title(), rig.player.isPlaying.get()]).toEqual(['Alder', false]);
  await rig.gig.next();
  expect(rig.title()).toBe('Cedar');
});

test('the Player follows a reorder, and a removed entry plays on as it was', async () => {
  const [first, , third] = await rig.openSet('Alder', 'Birch', 'Cedar');
  keyUp();
  await rig.gig.saveEntry();
  await shelf.library.setLists.moveEntry(third.id, 1);
  await shelf.library.setLists.removeEntry(first.id);
  await rig.until(() => rig.gig.state.get().entries.length === 2);
  expect(rig.settings().keyOffset).toBe(1);
  await rig.gig.next();
  expect(rig.title()).toBe('Cedar');
});

test('the chosen melody channel is stored with the song', async () => {
  await rig.openSong('Alder');
  rig.gig.chooseMelodyChannel(1);
  await rig.until(() => rig.gig.state.get().loaded.song.melodyChannel === 1);
  expect((await shelf.named('Alder')).melodyChannel).toBe(1);
});
