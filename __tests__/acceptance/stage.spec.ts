import { AppDriver } from '../../scripts/browser/appDriver';
import { expect, test } from '../support/browserTest';
import {
  hundredSeconds,
  learn,
  openSecondWindow,
  secondsShown,
  setStore,
  unlockPrompt,
} from '../support/stageSteps';
import { midiGearOf, withMidiGear } from '../support/webMidi';

async function playFrom(app: AppDriver, fraction: number) {
  await app.slide('Position', fraction);
  await app.button('Play').click();
  await expect(app.button('Stop')).toBeVisible();
}

async function expectTrialStop(app: AppDriver) {
  await playFrom(app, 0.57);
  await expect(unlockPrompt(app.page)).toBeVisible();
  await expect(app.page.getByTestId('position')).toHaveText('1:00 / 1:40');
}

/** Plays through the trial's limit, then through the last seconds, after which a song rewinds. */
async function expectFullPlayback(app: AppDriver) {
  await playFrom(app, 0.59);
  const start = await secondsShown(app.page);
  await expect.poll(() => secondsShown(app.page)).toBeGreaterThan(start + 3);
  await app.slide('Position', 0.97);
  await expect.poll(() => secondsShown(app.page)).toBeGreaterThan(1.5 * start);
  await expect(app.button('Play')).toBeVisible();
  await expect(app.page.getByTestId('position')).toHaveText(/^0:00 /);
  await expect(unlockPrompt(app.page)).toBeHidden();
}

test('check 6: the trial stops a 100 s song at 60 s, and a sample plays to its end', async ({
  app,
}) => {
  await app.launch();
  await app.addFiles([hundredSeconds('Harbour')]);
  await app.openSong('Harbour');
  await expectTrialStop(app);
  await app.button('Not now').click();
  await expect(app.button('Play')).toBeVisible();

  await app.slide('Position', 0.9);
  await app.button('Not now').click();
  await expect(app.page.getByTestId('position')).toHaveText('1:00 / 1:40');

  await app.openSong('Lanterns');
  await expectFullPlayback(app);
});

test('check 7: after a reinstall, Restore brings back full playback', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.button('Unlock (stand-in store)').click();
  await expect(app.page.getByText(/^Full version/)).toBeVisible();
  const record = await app.page.evaluate(() => JSON.parse(localStorage['stand-in-store']));
  await app.browser.close();

  // A new profile has none of the app's storage. The store starts out of reach, or the app
  // would find the purchase by itself and leave Restore nothing to do.
  const reinstalled = new AppDriver(app.url);
  try {
    await reinstalled.launch({
      prepare: browser =>
        browser.addInitScript(() => {
          localStorage['stand-in-store'] ??= JSON.stringify({ answer: 'unreachable' });
        }),
    });
    await reinstalled.addFiles([hundredSeconds('Harbour')]);
    await reinstalled.openSong('Harbour');
    await expectTrialStop(reinstalled);

    await setStore(reinstalled.page, record);
    await reinstalled.button('Restore').click();
    await expect(unlockPrompt(reinstalled.page)).toBeHidden();
    await expectFullPlayback(reinstalled);
    expect(reinstalled.faults).toEqual([]);
  } finally {
    await reinstalled.close();
  }
});

test('check 10: a pedal taught Next loads the next song of the set list', async ({ app }) => {
  await app.launch({ prepare: withMidiGear });
  await app.addFiles([hundredSeconds('Harbour')]);
  await learn(app, 'Next');
  await app.makeSetList('Friday', ['Lanterns', 'Harbour', 'Via del Porto']);
  await app.openEntry('Friday', 0);
  await app.button('Play').click();

  await midiGearOf(app.page).stamp();
  await expect(app.page.getByRole('heading', { name: 'Harbour' })).toBeVisible();
  await expect(app.page.getByText('Next: Via del Porto')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
});

test('check 11: the external display shows karaoke lyrics only', async ({ app }) => {
  await app.launch();
  await app.addFiles([hundredSeconds('Harbour')]);
  await app.openSong('Harbour');
  await expect(app.button('Second screen')).toBeDisabled();

  const display = await openSecondWindow(app);
  await expect(app.button('Second screen')).toBeChecked();
  await expect(app.page.getByTestId('chord').first()).toHaveText('F#m7');
  const everything = display.locator('body');
  const asSeen = { useInnerText: true };
  await expect(everything).toHaveText('Lanterns glow low Boats are coming', asSeen);
  await expect(everything).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await app.button('Play').click();
  await expect(everything).toHaveText('Boats are coming Morning will wait', asSeen);
  await expect(display.locator('#sung')).toHaveText(/^Boats/);
  await expect(display.locator('#sung')).toHaveCSS('color', 'rgb(127, 209, 211)');
  await expect(display.locator('#unsung')).toHaveCSS('color', 'rgb(255, 255, 255)');

  await app.button('Second screen').click();
  await expect(everything).toHaveText('', asSeen);
});
