import { device, freshLibrary, song } from '../support/libraryRig';
import { Database } from '../../storage/database';
import { openRepository } from '../../storage/repository';
import { migrate, MIGRATIONS } from '../../storage/schema';
import { MemoryDisk } from '../support/memoryDisk';
import { createHash } from 'node:crypto';

const rig = freshLibrary();
const valueOf = (sql: string) => device.disk.sqlite.selectValue(sql);

beforeEach(async () => {
  await rig.pickFiles({ 'a.mid': song('A') });
  await rig.setListOf('A');
});

describe('migrations', () => {
  const later = async (step: string[]) =>
    migrate(new Database(await device.disk.connect()), [...MIGRATIONS, step]);

  test('released steps are never edited: users’ databases were made by them', () => {
    const digests = MIGRATIONS.map(step =>
      createHash('sha256').update(step.join().replace(/\s+/g, ' ')).digest('hex').slice(0, 12),
    );
    expect(digests).toEqual(['be83f59d7de9']);
  });

  test('a later step runs once, over the data that is there', async () => {
    const step = ['ALTER TABLE entries ADD COLUMN capo INTEGER DEFAULT 2'];
    await later(step);
    await later(step);
    expect(valueOf('SELECT capo FROM entries')).toBe(2);
    expect(valueOf('PRAGMA user_version')).toBe(MIGRATIONS.length + 1);
  });

  test('a step that fails changes nothing', async () => {
    await expect(later(['DELETE FROM entries', 'NOT SQL'])).rejects.toThrow('syntax error');
    expect(valueOf('SELECT count(*) FROM entries')).toBe(1);
    expect(valueOf('PRAGMA user_version')).toBe(MIGRATIONS.length);
  });
});

describe('a database that will not open', () => {
  test('is left alone if a newer app wrote it', async () => {
    device.disk.sqlite.exec('PRAGMA user_version = 99');
    await expect(openRepository()).rejects.toThrow(/has not been changed.*newer version/);
    expect(valueOf('SELECT count(*) FROM entries')).toBe(1);
  });

  test('is not written to if it is damaged', async () => {
    const tried = [];
    device.disk = new MemoryDisk();
    device.disk.beforeStatement = sql => {
      tried.push(sql);
      if (sql.includes('user_version')) throw new Error('file is not a database');
    };
    await expect(openRepository()).rejects.toThrow(/could not be opened.*not a database/);
    expect(tried).toEqual(['PRAGMA foreign_keys = ON', 'PRAGMA user_version']);
  });
});

test('an entry cannot point at a set list that is not there', async () => {
  const { id } = await rig.named('A');
  await expect(rig.library.setLists.addEntry('gone', id)).rejects.toThrow('FOREIGN KEY');
});

test('a full disk stops a scan with a message, loses nothing, and the scan can be finished', async () => {
  const files = Array.from({ length: 200 }, (_, n) => [`${n}.mid`, song(`Song ${n}`)]);
  rig.told.length = 0;
  device.disk.fill();
  await rig.addFolder('USB', Object.fromEntries(files));
  expect(rig.told).toEqual(['The scan stopped: The storage on this device is full.']);
  expect(await rig.titles()).toContain('A');
  expect(valueOf('SELECT count(*) FROM entries')).toBe(1);
  expect(valueOf('PRAGMA integrity_check')).toBe('ok');

  device.disk.free();
  await rig.restart();
  expect(await rig.titles()).toHaveLength(201);
});

test('a read never sees half of a transaction', async () => {
  const database = new Database(await device.disk.connect());
  const failing = database.transaction(async query => {
    await query('DELETE FROM entries');
    await new Promise(resolve => setImmediate(resolve));
    throw new Error('Failed');
  });
  const reading = database.read('SELECT * FROM entries');
  await expect(failing).rejects.toThrow('Failed');
  expect(await reading).toHaveLength(1);
});
