import { Notices } from '../../tasks/notices';
import { SoundBank } from '../../tasks/soundBank';
import { rangesOf, soundFont } from '../support/soundFontBuilder';
import { StrictAudio } from '../support/strictAudio';

function setUp(stored = { soundfontPath: null, soundfontName: null }) {
  const rig = { files: new Map(), told: [], canSave: true, picked: null, settings: stored };
  const store = {
    openBuiltIn: async () => rangesOf(soundFont()),
    async open(path) {
      if (!rig.files.has(path)) throw new Error('It is gone.');
      return rangesOf(rig.files.get(path));
    },
    pick: async () => rig.picked,
    keepOnly: async path => rig.files.forEach((_, name) => name === path || rig.files.delete(name)),
  };
  const settings = {
    get: () => rig.settings,
    async update(change) {
      rig.settings = { ...rig.settings, ...change };
      return rig.canSave;
    },
  };
  const notices = Object.assign(new Notices(), { show: (_tone, text) => rig.told.push(text) });
  const bank = new SoundBank(new StrictAudio().context, store, settings, notices);
  async function pick(name, bytes, size = bytes.length) {
    const copyTo = jest.fn(async path => rig.files.set(path, bytes));
    rig.picked = { name, size, copyTo };
    await bank.importBank();
    return bank.outcome.get().text;
  }
  return Object.assign(rig, { bank, pick });
}

test('an import replaces the last one, and the built-in bank comes back', async () => {
  const rig = setUp();
  await rig.pick('First.sf2', soundFont());
  expect(await rig.pick('Second.sf2', soundFont())).toBe('Now playing with Second.sf2.');
  expect([...rig.files.keys()]).toEqual([rig.settings.soundfontPath]);
  await rig.bank.restoreBuiltIn();
  expect([rig.settings.soundfontName, rig.files.size]).toEqual([null, 0]);
});

test.each([
  ['not a SoundFont', Buffer.from('<html>'.repeat(50)), /not a SoundFont/],
  ['cut off', soundFont().slice(0, 4000), /cut off/],
])('a bank that is %s is rejected by name, and the old one stays', async (_, bytes, cause) => {
  const rig = setUp();
  await rig.pick('Good.sf2', soundFont());
  const message = await rig.pick('Bad.sf2', bytes);
  expect(message).toMatch(/^Bad\.sf2 was not imported/);
  expect(message).toMatch(cause);
  expect(rig.settings.soundfontName).toBe('Good.sf2');
  expect([...rig.files.keys()]).toEqual([rig.settings.soundfontPath]);
});

test('a bank over 500 MB is refused before it is read', async () => {
  const rig = setUp();
  expect(await rig.pick('Huge.sf2', soundFont(), 501 * 2 ** 20)).toMatch(/larger than 500 MB/);
  expect(rig.picked.copyTo).not.toHaveBeenCalled();
});

test('when the choice cannot be saved, the bank that the stored settings name is kept', async () => {
  const rig = setUp();
  await rig.pick('Good.sf2', soundFont());
  const { soundfontPath } = rig.settings;
  rig.canSave = false;
  expect(await rig.pick('New.sf2', soundFont())).toMatch(/could not be saved/);
  expect([...rig.files.keys()]).toEqual([soundfontPath]);
});

test('an imported bank that has gone gives way to the built-in one, with a warning', async () => {
  const rig = setUp({ soundfontPath: 'x.sf2', soundfontName: 'Lost.sf2' });
  await rig.bank.synth();
  expect(rig.told).toEqual([
    'Lost.sf2 could not be opened, so the built-in bank plays. It is gone.',
  ]);
});
