import { SCREENS } from '../../scripts/browser/chromium';
import { withSpeaker } from '../../scripts/browser/speaker';
import { expect, test } from '../support/browserTest';
import { midiFile } from '../support/midiBuilder';
import { expectPitch, expectSilence, expectSound, toneThenDrum } from '../support/playerSteps';
import { backing } from '../support/sheetSongs';
import { soundFont } from '../support/soundFontBuilder';

async function playTone(app) {
  await app.launch({ prepare: withSpeaker });
  await app.addFiles([toneThenDrum()]);
  await app.openSong('Tone');
  await app.button('Play').click();
  await expectPitch(app, 69);
}

const openView = (app, name) => app.page.getByRole('tab', { name }).click();

test('MLD and the mixer act on the song as it plays', async ({ app }) => {
  await playTone(app);
  await app.button('Mute the melody').click();
  await expectSilence(app);
  await app.button('Mixer').click();
  await app.button('Melody on channel 1').click();
  await expectSound(app);
  await app.button('Solo channel 2').click();
  await expectSilence(app);
  await app.button('Solo channel 2').click();
  await expectSound(app);
  await app.slide('Channel 4 volume', 0);
  await expectSilence(app);
});

test('the BPM field takes a typed tempo, and nonsense leaves it as it was', async ({ app }) => {
  await app.launch();
  await app.openSong('Lanterns');
  const field = app.page.getByRole('textbox', { name: 'BPM' });
  for (const [typed, shown] of [
    ['96,5', '96.5'],
    ['fast', '96.5'],
    [' 192 ', '192'],
  ]) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(field).toHaveValue(shown);
  }
  await expect(app.page.getByTestId('position')).toHaveText('0:00 / 1:21');
});

test('an imported bank is heard, outlasts a restart and a bad import, and can be left', async ({
  app,
}) => {
  await playTone(app);
  await app.openTab('Settings');
  const octaveUp = soundFont([{ program: 79, zones: [{ hertz: 880 }] }]);
  await app.pick('Import .sf2', [{ name: 'High.sf2', bytes: octaveUp }]);
  await expect(app.page.getByText('Now playing with High.sf2.')).toBeVisible();
  await app.pick('Import .sf2', [{ name: 'Page.sf2', bytes: Buffer.from('<html>'.repeat(9)) }]);
  await expect(app.page.getByText(/Page\.sf2 was not imported/)).toBeVisible();

  await app.restart();
  await app.openSong('Tone');
  await app.button('Play').click();
  await expectPitch(app, 81);
  await app.openTab('Settings');
  await app.button('Use built-in').click();
  await expect(app.page.getByText('Now playing with the built-in bank.')).toBeVisible();
  await app.openTab('Player');
  await app.slide('Position', 0);
  await expectPitch(app, 69);
});

test('the melody views follow the clock and KEY', async ({ app }) => {
  await playTone(app);
  await openView(app, 'Falling Keys');
  await expect(app.page.getByTestId('pressed-key-69')).toBeVisible();
  await app.button('Key up').click({ clickCount: 2 });
  await expect(app.page.getByTestId('pressed-key-71')).toBeVisible();
  await app.slide('Position', 0.4);
  await expect(app.page.getByTestId(/pressed-key/)).toHaveCount(0);

  await app.button('Stop').click();
  await app.button('Previous').click();
  await openView(app, 'Staff');
  const middleLineB = app.page.getByTestId('staff-step-4');
  await expect(middleLineB).toBeInViewport();
  await app.button('Play').click();
  await expect(middleLineB).not.toBeInViewport();
});

test('a file with no words says so, and the melody views say how to find the tune', async ({
  app,
}) => {
  await app.launch();
  await app.addFiles([{ name: 'Bare.mid', bytes: backing(8).bytes() }]);
  await app.openSong('Bare');
  await expect(app.page.getByText('No lyrics or chords in this file')).toBeVisible();
  await app.button('Show Falling Keys').click();
  await app.button('Open the mixer').click();
  await app.button('Melody on channel 1').click();
  await openView(app, 'Falling Keys');
  await expect(app.page.getByTestId('falling-note').first()).toBeAttached();
});

test('a cut-off file warns, and plays', async ({ app }) => {
  const whole = midiFile().note(0, 60, { length: 19200 }).track().lyrics(0, Array(40).fill('la '));
  await app.launch({ prepare: withSpeaker });
  await app.addFiles([{ name: 'Torn.mid', bytes: whole.bytes().slice(0, -40) }]);
  await app.openSong('Torn');
  await expect(app.page.getByRole('alert').filter({ hasText: /damaged|cut/ })).toBeVisible();
  await app.button('Play').click();
  await expectSound(app);
});

test('the controls fit every screen, and leave the sheet most of it', async ({ app }) => {
  await app.launch();
  await app.openSong('Via del Porto');
  await app.openTab('Player');
  // What a set list's footer would take.
  const footer = 26;
  for (const screen of [...Object.values(SCREENS), { width: 568, height: 320 }]) {
    await app.page.setViewportSize(screen);
    await expect
      .poll(async () => (await app.page.getByTestId('song-view').boundingBox()).height - footer)
      .toBeGreaterThan(0.55 * screen.height);
    for (const button of await app.button(/./).all()) {
      await expect(button).toBeInViewport({ ratio: 1 });
      const { width, height } = await button.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
  }
});
