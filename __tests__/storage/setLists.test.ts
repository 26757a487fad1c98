import { device, freshLibrary, song, until } from '../support/libraryRig';
import fc from 'fast-check';

const rig = freshLibrary();
let listId: string;

const lists = () => rig.library.setLists;
const order = async () => (await lists().entries(listId)).map(({ title }) => title).join('');

beforeEach(async () => {
  await rig.pickFiles({ 'a.mid': song('A'), 'b.mid': song('B'), 'c.mid': song('C', { bpm: 400 }) });
  listId = await rig.setListOf('A', 'B', 'C');
});

test('a new entry plays its song as written, at any tempo', async () => {
  const asWritten = { keyOffset: 0, bpm: 400, melodyMuted: false, mixer: [], note: '' };
  expect((await lists().entries(listId))[2]).toMatchObject(asWritten);
});

test('each entry of a song keeps its own settings across a restart', async () => {
  await lists().addEntry(listId, (await rig.named('A')).id);
  const settings = {
    keyOffset: -3,
    bpm: 90,
    melodyMuted: true,
    mixer: [{ channel: 2, mute: true, solo: false, pan: -64 }],
    note: `"Capo" 100% l'intro\n🎸 間奏`,
  };
  await lists().saveEntry((await lists().entries(listId))[3].id, settings);
  await rig.restart();
  expect(await lists().entries(listId)).toMatchObject([{ keyOffset: 0 }, {}, {}, settings]);
});

test('a note of 500 characters is kept, and a longer one refused', async () => {
  const [{ id }] = await lists().entries(listId);
  await lists().saveNote(id, '🎸'.repeat(500));
  await expect(lists().saveNote(id, 'x'.repeat(501))).rejects.toThrow('at most 500');
  expect((await lists().entries(listId))[0].note).toBe('🎸'.repeat(500));
});

test('lists are named, counted, renamed and deleted without their songs', async () => {
  await expect(lists().create('  ')).rejects.toThrow('Enter a name.');
  await lists().create('Été 10', (await rig.named('B')).id);
  await lists().rename(listId, ` ete 9 'x' `);
  expect(await lists().all()).toMatchObject([
    { name: `ete 9 'x'`, songCount: 3 },
    { name: 'Été 10', songCount: 1 },
  ]);
  await lists().remove(listId);
  expect(await lists().entries(listId)).toEqual([]);
  expect(await rig.titles()).toEqual(['A', 'B', 'C']);
});

test('saving an entry that was removed says so', async () => {
  const [entry] = await lists().entries(listId);
  await lists().removeEntry(entry.id);
  await expect(lists().saveEntry(entry.id, entry)).rejects.toThrow('no longer in the set list');
});

test('any run of moves, removals and additions gives the order that an array would', async () => {
  const ids = async () => (await lists().entries(listId)).map(({ id }) => id);
  const songId = (await rig.named('A')).id;
  const steps = fc.tuple(fc.constantFrom('move', 'move', 'remove', 'add'), fc.nat(), fc.nat());
  const property = fc.asyncProperty(steps, async ([step, from, to]) => {
    const expected = await ids();
    const { length } = expected;
    if (step === 'add' || length === 0) {
      await lists().addEntry(listId, songId);
      expected.push(expect.any(String));
    } else {
      const [id] = expected.splice(from % length, 1);
      if (step === 'move') expected.splice(to % length, 0, id);
      await (step === 'move' ? lists().moveEntry(id, to % length) : lists().removeEntry(id));
    }
    expect(await ids()).toEqual(expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('an app killed at any point of a reorder keeps the old order whole', async () => {
  const { id } = (await lists().entries(listId))[2];
  let survived = 0;
  for (let moved = false; !moved; survived++) {
    expect(await order()).toBe('ABC');
    let left = survived;
    device.disk.beforeStatement = sql => {
      if (left-- === 0) device.disk.kill();
      else if (sql === 'COMMIT') moved = true;
    };
    void lists().moveEntry(id, 0);
    await until(() => moved || left < 0);
    await rig.restart();
  }
  expect(survived).toBeGreaterThan(4);
  expect(await order()).toBe('CAB');
});

test('every write raises the revision', async () => {
  const before = rig.library.revision.get();
  await lists().rename(listId, 'Other');
  expect(rig.library.revision.get()).toBeGreaterThan(before);
});
