import { expect, test } from '../support/browserTest';
import { holdEntryAt, openSetList, plainSong, rowsOf, starting } from '../support/librarySteps';

test('check 1: a fresh install lists the two samples and no other song', async ({ app }) => {
  await app.launch();
  await expect(rowsOf(app, 'song-row')).toHaveText(starting('Lanterns', 'Via del Porto'));
  await expect(app.page.getByText('No songs yet. Add a folder or files.')).toBeVisible();
});

test('check 8: an entry keeps its key, tempo, muted channel and note', async ({ app }) => {
  const field = (name: string) => app.page.getByRole('textbox', { name, exact: true });
  await app.launch();
  await app.makeSetList('Saturday', ['Lanterns']);
  await app.openEntry('Saturday', 0);
  await app.button('Key down').click({ clickCount: 3 });
  await field('BPM').fill('90');
  await field('BPM').press('Enter');
  await app.button('Mixer').click();
  await app.button('Mute channel 2').click();
  await field('Note').fill('Capo off, long ending');
  await app.button('Save to set-list entry').click();
  await expect(app.page.getByTestId('entry-row')).toContainText('Capo off');

  await app.restart();
  await openSetList(app, 'Saturday');
  await expect(rowsOf(app, 'entry-row')).toContainText('Key −3 · 90 BPM (−6)Capo off, long ending');
  await app.openEntry('Saturday', 0);
  await expect(app.page.getByTestId('key-offset')).toHaveText('−3');
  await expect(field('BPM')).toHaveValue('90');
  await app.button('Mixer').click();
  await expect(app.button('Mute channel 2')).toBeChecked();
  await expect(app.button('Mute channel 1')).not.toBeChecked();
  await expect(field('Note')).toHaveValue('Capo off, long ending');
});

test('check 9: an entry dragged to the top is still there after a restart', async ({ app }) => {
  await app.launch();
  await app.addFiles([plainSong('Encore')]);
  await app.makeSetList('Saturday', ['Lanterns', 'Via del Porto', 'Encore']);
  await openSetList(app, 'Saturday');
  const first = await rowsOf(app, 'entry-row').first().boundingBox();
  await holdEntryAt(app, 'Encore', first.y + first.height / 2);
  await app.page.mouse.up();
  const reordered = starting('1Encore', '2Lanterns', '3Via del Porto');
  await expect(rowsOf(app, 'entry-row')).toHaveText(reordered);

  await app.restart();
  await openSetList(app, 'Saturday');
  await expect(rowsOf(app, 'entry-row')).toHaveText(reordered);
  expect(await rowsOf(app, 'entry-row').first().boundingBox()).toEqual(first);
});
