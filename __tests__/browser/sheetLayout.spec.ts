import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCREENS } from '../../scripts/browser/chromium';
import { measureSheet } from '../../scripts/browser/sheetBoxes';
import { expect, test } from '../support/browserTest';
import { awkwardSong, backing, openBuilt, songOf } from '../support/sheetSongs';

const sample = (title, name) =>
  songOf(title, readFileSync(join(__dirname, '../../assets/samples', name)));

// Sizes are fractions of their sliders: 0 is the least and 1 the most.
const VIEWS = [
  { screen: 'phone', lyric: 0.125, chord: 0.17, notation: 'International', key: 0 },
  { screen: 'smallPhone', lyric: 1, chord: 1, notation: 'Italian', key: 1 },
  { screen: 'smallPhone', lyric: 0, chord: 1, notation: 'International', key: 3 },
  { screen: 'phoneSideways', lyric: 1, chord: 0, notation: 'Italian', key: 6 },
  { screen: 'tablet', lyric: 0.4, chord: 0.5, notation: 'Italian', key: 4 },
  { screen: 'tabletUpright', lyric: 0, chord: 0, notation: 'International', key: 2 },
];

for (const view of VIEWS) {
  test(`chords stand over their syllables and nothing overlaps: ${Object.values(view)}`, async ({
    app,
  }) => {
    const awkward = awkwardSong();
    await app.launch({ screen: SCREENS[view.screen] });
    await app.addFiles([awkward.file]);
    await app.openTab('Settings');
    await app.button(view.notation).click();
    await app.slide('Lyric size', view.lyric);
    await app.slide('Chord size', view.chord);

    const other =
      view.key % 2
        ? sample('Lanterns', 'lanterns.mid')
        : sample('Via del Porto', 'via-del-porto.mid');
    for (const song of [awkward, other]) {
      await app.openSong(song.title);
      for (let press = 0; press < view.key; press++) await app.button('Key up').click();
      const { misalignments, faults } = await measureSheet(app.page, song.lines);
      expect(faults).toEqual([]);
      expect(misalignments.length).toBeGreaterThan(15);
      expect(Math.max(...misalignments)).toBeLessThanOrEqual(2);
    }
  });
}

test('right-to-left words run leftwards, each chord over the start of its syllable', async ({
  app,
}) => {
  const file = backing(4);
  const words = ['שיר ', 'חדש ', 'על ', 'הים ', 'הגדול ', 'והרחב ', 'בלילה\r'];
  file.lyrics(
    0,
    words.map(word => Buffer.from(word)),
  );
  ['C', 'Am7', 'F', 'G'].forEach((name, i) => file.xfChord(960 * i, name));
  const song = songOf('Leftwards', file.bytes());
  await app.launch();
  await openBuilt(app, song);

  const { misalignments, faults } = await measureSheet(app.page, song.lines);
  expect(faults).toEqual([]);
  expect(misalignments).toHaveLength(4);
  expect(Math.max(...misalignments)).toBeLessThanOrEqual(2);
});

test('an upright phone gives the sheet at least 55% of its height', async ({ app }) => {
  await app.launch();
  await app.openSong('Lanterns');
  await app.openTab('Player');
  for (const screen of [SCREENS.phone, SCREENS.smallPhone]) {
    await app.page.setViewportSize(screen);
    const share = async () =>
      (await app.page.getByTestId('chord-sheet').boundingBox()).height / screen.height;
    await expect.poll(share).toBeGreaterThanOrEqual(0.55);
  }
});

test('the measure notices chords that are out of place', async ({ app }) => {
  const song = awkwardSong();
  await app.launch();
  await openBuilt(app, song);
  await app.page.addStyleTag({ content: '[data-testid="chord"] { translate: -15px 12px }' });
  const { misalignments, faults } = await measureSheet(app.page, song.lines);
  expect(Math.min(...misalignments)).toBeGreaterThan(2);
  expect(faults.join()).toMatch(/overlaps/);
  expect(faults.join()).toMatch(/cut off/);
});
