import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pickFolder } from '../../scripts/browser/pickFolder';
import { expect, test } from '../support/browserTest';
import { plainSong, rowsOf } from '../support/librarySteps';

const gigs = app => rowsOf(app, 'source-row').filter({ hasText: 'Gigs' });

async function addFolder(app) {
  const folder = test.info().outputPath('Gigs');
  mkdirSync(join(folder, '50% off'), { recursive: true });
  writeFileSync(join(folder, 'Opener.mid'), plainSong('Opener').bytes);
  writeFileSync(join(folder, '50% off', 'Encore.KAR'), plainSong('Encore').bytes);
  writeFileSync(join(folder, 'empty.mid'), '');
  await app.launch();
  await app.button('Add sources').click();
  await pickFolder(app, folder);
  await expect(gigs(app)).toContainText('ok2 songs');
  return folder;
}

test('a folder on disk is scanned, rescanned and removed', async ({ app }) => {
  const folder = await addFolder(app);
  await app.button('1 file not added').click();
  await expect(app.page.getByTestId('refusal')).toContainText(/empty\.mid.*empty/);
  await app.button('Close').click();

  rmSync(join(folder, 'Opener.mid'));
  await gigs(app).getByRole('button', { name: 'Rescan' }).click();
  await expect(gigs(app)).toContainText('ok1 song');
  await app.makeSetList('Saturday', ['Encore']);
  await expect(app.songRow('Opener')).toContainText('file not found');
  await app.songRow('Opener').click();
  await expect(app.page.getByRole('alert')).toContainText('File not found');
  await app.openSong('Encore');

  await app.openTab('Library');
  await app.button('Add sources').click();
  await gigs(app).getByRole('button', { name: 'Remove' }).click();
  const question = app.page.getByRole('dialog');
  await expect(question).toContainText('2 songs and 1 set-list entry');
  await question.getByRole('button', { name: 'Remove' }).click();
  await expect(gigs(app)).toBeHidden();
  await app.openTab('Library');
  await expect(rowsOf(app, 'song-row')).toHaveCount(2);
});

test('an unplugged folder’s songs grey out, say so, and come back by themselves', async ({
  app,
}) => {
  const folder = await addFolder(app);
  await app.openTab('Library');
  renameSync(folder, `${folder} unplugged`);
  await expect(app.songRow('Opener')).toHaveCSS('opacity', '0.45');
  await app.songRow('Opener').click();
  await expect(app.page.getByRole('alert')).toContainText('Source offline');
  renameSync(`${folder} unplugged`, folder);
  await expect(app.songRow('Opener')).toHaveCSS('opacity', '1');
  await app.openSong('Opener');
});

test('after a restart, a folder that the browser no longer allows says what to do', async ({
  app,
}) => {
  const folder = await addFolder(app);
  await app.restart();
  await app.button('Add sources').click();
  await expect(gigs(app)).toContainText(/unreachable.*needs your permission/);
  await pickFolder(app, folder);
  await expect(gigs(app)).toHaveText([/ok2 songs/]);
});

// A script cannot answer Chromium's question on access, and it asks none for the site's own folders.
test('after a restart, a folder that is still allowed plays through its bookmark', async ({
  app,
}) => {
  await app.launch();
  await app.page.evaluate(
    async bytes => {
      const top = await navigator.storage.getDirectory();
      const folder = await top.getDirectoryHandle('Gigs', { create: true });
      const file = await folder.getFileHandle('Opener.mid', { create: true });
      await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
      window.showDirectoryPicker = async () => folder;
    },
    Array.from(plainSong('Opener').bytes),
  );
  await app.button('Add sources').click();
  await app.button('Pick folder').click();
  await expect(gigs(app)).toContainText('ok1 song');
  await app.restart();
  await app.openSong('Opener');
});
