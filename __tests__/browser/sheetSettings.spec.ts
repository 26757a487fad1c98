import { expect, test } from '../support/browserTest';

const YELLOW = { dark: 'rgb(255, 238, 88)', light: 'rgb(97, 90, 0)' };

test('settings show in the preview at once, and on the sheet after a restart', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  const preview = app.page.getByTestId('sheet-preview');
  const chord = preview.getByTestId('chord').first();

  await app.button('Italian').click();
  await expect(chord).toHaveText('LAm');
  await app.slide('Lyric size', 1);
  await app.slide('Chord size', 0);
  await expect(preview.getByTestId('syllable').first()).toHaveCSS('font-size', '96px');
  await expect(chord).toHaveCSS('font-size', '12px');
  await app.button('Chords').click();
  await app.page.getByRole('radio', { name: 'Yellow' }).click();
  await expect(chord).toHaveCSS('color', YELLOW.dark);
  await app.button('Light').click();
  await expect(chord).toHaveCSS('color', YELLOW.light);
  await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).toContain('light');

  await app.restart();
  await app.openSong('Lanterns');
  const onSheet = app.page.getByTestId('chord-sheet').getByTestId('chord').first();
  await expect(onSheet).toHaveText('DO');
  await expect(onSheet).toHaveCSS('font-size', '12px');
  await expect(onSheet).toHaveCSS('color', YELLOW.light);

  await app.openTab('Settings');
  await app.button('Use the theme’s colours').click();
  await app.openTab('Player');
  await expect(onSheet).toHaveCSS('color', 'rgb(122, 87, 0)');
});
