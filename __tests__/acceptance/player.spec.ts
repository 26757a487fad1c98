import { withSpeaker } from '../../scripts/browser/speaker';
import { expect, test } from '../support/browserTest';
import { expectPitch, heardPitch, toneThenDrum } from '../support/playerSteps';

test('check 3: KEY + twice moves the chords and the sound a whole tone, but no drum', async ({
  app,
}) => {
  await app.launch({ prepare: withSpeaker });
  await app.addFiles([toneThenDrum()]);
  await app.openSong('Tone');
  const chords = app.page.getByTestId('chord-sheet').getByTestId('chord');
  await expect(app.page.getByTestId('current-line')).toContainText('note');
  await expect(chords).toHaveText(['C', 'Am', 'F', 'G7/B']);
  await app.button('Play').click();
  await expectPitch(app, 69);

  await app.button('Key up').click({ clickCount: 2 });
  await expect(chords).toHaveText(['D', 'Bm', 'G', 'A7/C#']);
  await expect(app.page.getByText('KEY D', { exact: true })).toBeVisible();
  await expectPitch(app, 71);

  await app.slide('Position', 0.32);
  await app.page.waitForTimeout(1500);
  const drum = await heardPitch(app);
  expect(drum).toBeGreaterThan(80);
  await app.button('Key down').click({ clickCount: 2 });
  await expect(app.page.getByTestId('key-offset')).toHaveText('0');
  await app.page.waitForTimeout(1500);
  expect(await heardPitch(app)).toBeCloseTo(drum, 0);
});

test('check 4: KEY at +24 stays there', async ({ app }) => {
  await app.launch();
  await app.openSong('Lanterns');
  const offset = app.page.getByTestId('key-offset');
  await app.button('Key up').click({ clickCount: 24 });
  await expect(offset).toHaveText('+24');
  await app.button('Key up').click();
  await expect(offset).toHaveText('+24');
  await app.button('Key down').click();
  await expect(offset).toHaveText('+23');
});
