import { installRecorder } from '../../scripts/bench/display/recorder';
import { colorLags } from '../../scripts/bench/display/sync';
import { median } from '../../scripts/bench/figure';
import { SCREENS } from '../../scripts/browser/chromium';
import { expect, test } from '../support/browserTest';
import { BAR } from '../support/midiBuilder';
import { backing, countingSong, openBuilt, songOf } from '../support/sheetSongs';

const COUNTING = countingSong();
const seek = (app, seconds) => app.slide('Position', (1000 * seconds) / COUNTING.midi.durationMs);
const currentLine = app => app.page.getByTestId('chord-sheet').getByTestId('current-line');

/** Waits until the current line starts in the upper third, with the band exactly behind it. */
async function expectRiding(app) {
  const isRiding = () =>
    app.page.getByTestId('chord-sheet').evaluate(sheet => {
      const box = id => sheet.querySelector(`[data-testid="${id}"]`)?.getBoundingClientRect();
      const [view, line, band] = [
        sheet.getBoundingClientRect(),
        box('current-line'),
        box('highlight'),
      ];
      const depth = (line?.top - view.top) / view.height;
      const bandError = Math.abs(band.top - line?.top) + Math.abs(band.bottom - line?.bottom);
      return depth >= 0 && depth <= 1 / 3 && bandError < 1;
    });
  await expect.poll(isRiding, { intervals: [100] }).toBe(true);
}

test('the intro lights bar after bar and marks the sounding chord', async ({ app }) => {
  await app.launch();
  await openBuilt(app, COUNTING);
  await app.button('Play').click();
  const litBar = app.page.getByTestId('bar').filter({ has: app.page.getByTestId('lit-bar') });
  await expect.poll(() => litBar.allTextContents(), { intervals: [100] }).toEqual(['Am']);
  await app.button('Stop').click();

  await seek(app, 5);
  await expect(litBar).toHaveText('F');
  const marked = await currentLine(app)
    .getByTestId('chord')
    .evaluateAll(all =>
      all.map(chord => getComputedStyle(chord)).map(s => s.borderBottomColor === s.color),
    );
  expect(marked).toEqual([false, false, true, false]);
});

test('colour follows seeks in both directions and moves no text', async ({ app }) => {
  await app.launch();
  await openBuilt(app, COUNTING);
  const syllables = app.page
    .locator('[data-testid$="-line"]', { hasText: 'Verse 1 goes' })
    .getByTestId('syllable');
  const edges = () => syllables.evaluateAll(all => all.map(s => s.getBoundingClientRect().right));
  const unsung = await edges();

  await seek(app, 11);
  await expect(syllables.last()).toHaveCSS('color', 'rgb(127, 209, 211)');
  await seek(app, 8.9);
  await expect(syllables.last()).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(syllables.first()).toHaveCSS('color', 'rgb(127, 209, 211)');
  expect(await edges()).toEqual(unsung);
});

for (const delayMs of [0, 500]) {
  test(`syllables colour ${delayMs} ms after their sound, through tempo changes`, async ({
    app,
  }) => {
    const file = backing(12)
      .tempo(BAR, 60)
      .tempo(1.5 * BAR, 240);
    for (let bar = 0; bar < 8; bar++) file.lyrics(bar * BAR, ['One ', 'more ', 'bar ', 'now\r']);
    const song = songOf('Rubato', file.bytes());
    await app.launch({ prepare: browser => browser.addInitScript(installRecorder) });
    await app.openTab('Settings');
    await app.slide('Sheet delay', delayMs / 500);
    await openBuilt(app, song);
    await app.page.evaluate(() => window.startRecording());
    await app.button('Play').click();
    await app.page.waitForFunction(() => window.recording.colored.length >= 16);

    const recording = await app.page.evaluate(() => window.recording);
    const lags = colorLags(recording, song.midi, song.lines);
    // A clock that missed a tempo change or the delay would be out by half a second or more.
    expect(Math.abs(median(lags.slice(8)) - delayMs)).toBeLessThan(200);
    expect(Math.max(...recording.linesRendered)).toBe(1);
  });
}

test('the sheet keeps its place through rotation and changes of key, view and size', async ({
  app,
}) => {
  await app.launch();
  await openBuilt(app, COUNTING);
  await seek(app, 41);
  const changes = [
    () => app.page.setViewportSize(SCREENS.phoneSideways),
    () => app.page.setViewportSize(SCREENS.phone),
    () => app.button('Key up').click(),
    async () => {
      await app.page.getByRole('tab', { name: 'Staff' }).click();
      await app.page.getByRole('tab', { name: 'Chord Sheet' }).click();
    },
    async () => {
      await app.openTab('Settings');
      await app.slide('Lyric size', 0.4);
      await app.button('Italian').click();
      await app.openTab('Player');
    },
  ];
  for (const change of changes) {
    await change();
    await expect(currentLine(app)).toContainText('Verse 17');
    await expectRiding(app);
  }
});

test('the user can look ahead, and a playing sheet comes back by itself', async ({ app }) => {
  await app.launch();
  await openBuilt(app, COUNTING);
  await seek(app, 13);
  const farLine = app.page.getByTestId('coming-line').filter({ hasText: 'Verse 40' });
  async function lookAhead() {
    await app.page.getByTestId('chord-sheet').hover();
    await app.page.mouse.wheel(0, 5000);
    await expect(farLine).toBeInViewport();
  }

  await lookAhead();
  await app.button('Key up').click();
  await app.page.waitForTimeout(3500);
  await expect(farLine).toBeInViewport();
  await expect(app.page.getByTestId('position')).toContainText(/0:1[23] /);

  await app.button('Play').click();
  await expectRiding(app);
  await lookAhead();
  await expectRiding(app);
  await expect(currentLine(app)).toContainText('Verse 8');
  await expectRiding(app);
});
