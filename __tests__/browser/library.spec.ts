import { SCREENS } from '../../scripts/browser/chromium';
import { expect, test } from '../support/browserTest';
import { holdEntryAt, openSetList, plainSong, rowsOf, starting } from '../support/librarySteps';

const hold = row => row.click({ delay: 800 });

test('a picked file that is not MIDI is named with the cause, and the rest are added', async ({
  app,
}) => {
  await app.launch();
  await app.button('Add').click();
  const webPage = { name: 'page.mid', bytes: Buffer.from('<html>Not found</html>') };
  await app.pick('Pick files', [webPage, plainSong('Encore')]);
  await expect(app.page.getByRole('alert')).toContainText(/page\.mid .* not a MIDI file/);
  await expect(app.page.getByTestId('refusal')).toContainText('page.mid');
  await app.restart();
  await expect(rowsOf(app, 'song-row')).toHaveCount(3);
  await expect(app.page.getByText('No songs yet')).toBeHidden();
  await app.openSong('Encore');
});

test('songs are searched, sorted both ways, and scrolled to the end', async ({ app }) => {
  await app.launch();
  await app.addFiles(Array.from({ length: 150 }, (_, n) => plainSong(`Waltz ${n}`, 299 - n)));
  await expect(app.page.getByText('Added 150 songs.')).toBeVisible();
  const rows = rowsOf(app, 'song-row');
  await rows.first().hover();
  await app.page.mouse.wheel(0, 20_000);
  await expect(app.songRow('Waltz 149')).toBeInViewport();
  expect(await rows.count()).toBeLessThan(80);

  await app.button('Sort by Title').click();
  await app.button('BPM').click();
  await app.button('Descending').click();
  await expect(rows.first()).toContainText(/Waltz 0.*299/);
  await expect(rows.first()).toBeInViewport();

  const search = app.page.getByPlaceholder('Search title or artist');
  await search.pressSequentially('PÒRTO');
  await expect(rows).toHaveText(starting('Via del Porto'));
  await search.fill('lanturns');
  await expect(rows).toHaveText(starting('Lanterns'));
  await search.fill('zzzz');
  await expect(app.page.getByText('No title or artist matches “zzzz”.')).toBeVisible();
  await app.button('Clear search').click();
  await expect(rows.first()).toContainText('Waltz 0');
});

test('a song is renamed as typed, and removed with its counted entries', async ({ app }) => {
  const title = `<b>"L'été" 100% 🎸 夜`;
  await app.launch();
  await app.addFiles([plainSong('Encore')]);
  await app.makeSetList('Saturday', ['Encore', 'Lanterns', 'Encore']);
  await hold(app.songRow('Encore'));
  await app.button('Edit title/artist').click();
  await app.page.getByRole('textbox', { name: 'Artist', exact: true }).fill('Trio Lume');
  const titleField = app.page.getByRole('textbox', { name: 'Title', exact: true });
  await titleField.clear();
  await app.button('Save').click();
  await expect(app.page.getByText('Enter a title.')).toBeVisible();
  await titleField.fill(title);
  await app.button('Save').click();
  await expect(app.songRow(title)).toContainText('Trio Lume');

  await hold(app.songRow(title));
  await app.button('Remove from library').click();
  await expect(app.page.getByText('This also deletes 2 set-list entries.')).toBeVisible();
  await app.button('Remove').click();
  await expect(rowsOf(app, 'song-row')).toHaveCount(2);
  await openSetList(app, 'Saturday');
  await expect(rowsOf(app, 'entry-row')).toHaveText(starting('1Lanterns'));
});

test('a set list is made, renamed, annotated, emptied and deleted', async ({ app }) => {
  await app.launch();
  await app.makeSetList('Saturday', ['Lanterns']);
  await openSetList(app, 'Saturday');
  await app.button('Rename').click();
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Sunday');
  await app.button('Save').click();
  await expect(app.page.getByRole('heading', { name: 'Sunday' })).toBeVisible();

  await hold(rowsOf(app, 'entry-row'));
  await app.button('Edit note').click();
  await app.page.getByLabel('Note').fill('Count in');
  await app.button('Save').click();
  await expect(rowsOf(app, 'entry-row')).toContainText('Count in');

  await hold(rowsOf(app, 'entry-row'));
  await app.button('Remove from set list').click();
  await app.button('Remove').click();
  await expect(app.button('Go to Library')).toBeVisible();
  await app.button('Delete').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.page.getByText('No set lists yet.')).toBeVisible();
});

test('a long set list scrolls under an entry held at its edge', async ({ app }) => {
  await app.launch({ screen: SCREENS.smallPhone });
  await app.makeSetList('Saturday', ['Via del Porto', ...Array(8).fill('Lanterns')]);
  await openSetList(app, 'Saturday');
  const list = app.page.getByTestId('reorderable');
  const { y, height } = await list.boundingBox();
  const roomBelow = () => list.evaluate(e => e.scrollHeight - e.clientHeight - e.scrollTop);

  await holdEntryAt(app, 'Via del Porto', y + height - 5);
  await expect.poll(roomBelow).toBeLessThan(2);
  await app.page.mouse.up();
  await expect(rowsOf(app, 'entry-row').last()).toContainText('9Via del Porto');

  await holdEntryAt(app, 'Via del Porto', y + 5);
  await expect.poll(() => list.evaluate(e => e.scrollTop)).toBe(0);
  await app.page.mouse.up();
  await expect(rowsOf(app, 'entry-row').first()).toContainText('1Via del Porto');
});

test('a second tab says why it cannot start, and the first goes on', async ({ app }) => {
  await app.launch();
  const second = await app.browser.newPage();
  await second.goto(app.url);
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
  await second.close();
  await app.makeSetList('Saturday', ['Lanterns']);
  await app.restart();
  await app.openEntry('Saturday', 0);
});

test('a database that fails to open is still whole at the next start', async ({ app }) => {
  await app.launch();
  await app.makeSetList('Saturday', ['Lanterns']);
  await expect(app.page.getByText('Added to Saturday.')).toBeVisible();
  const failing = `{
    const open = FileSystemFileHandle.prototype.createSyncAccessHandle;
    FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
      return this.name.startsWith('.') ? open.call(this) : Promise.reject(new Error('Disk busy'));
    };
  }`;
  await app.browser.route('**/*.worker*.js', async route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: failing + (await (await route.fetch()).text()),
    }),
  );
  await app.page.reload();
  await expect(app.page.getByText(/has not been changed.*Disk busy/)).toBeVisible();
  await app.restart();
  await app.openTab('Set Lists');
  await expect(rowsOf(app, 'set-list-row')).toHaveText('Saturday1 song');
});
