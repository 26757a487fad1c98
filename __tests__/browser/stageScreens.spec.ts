import { expect, test } from '../support/browserTest';
import { midiFile } from '../support/midiBuilder';
import { openSecondWindow, secondsShown, setStore } from '../support/stageSteps';

test('the store shows progress and each refusal, and a pending purchase completes', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Settings');
  const unlock = app.button('Unlock (stand-in store)');
  const answers = { cancelled: /^Cancelled/, unreachable: /not be reached/, pending: /is pending/ };
  for (const [answer, message] of Object.entries(answers)) {
    await setStore(app.page, { answer, delayMs: 1500 });
    await unlock.click();
    await expect(unlock).toHaveAttribute('aria-busy', 'true');
    await expect(app.page.getByText(message)).toBeVisible();
    await expect(app.page.getByText(/^Trial/)).toBeVisible();
  }

  // The store is elsewhere: here, another page of the same site.
  const elsewhere = await app.browser.newPage();
  await elsewhere.route('**/store', route => route.fulfill({ body: '' }));
  await elsewhere.goto(`${app.url}store`);
  await setStore(elsewhere, { owned: true });
  await expect(app.page.getByText(/^Full version/)).toBeVisible();

  await setStore(elsewhere, { answer: 'unreachable' });
  await app.restart();
  await app.openTab('Settings');
  await expect(app.page.getByText(/^Full version/)).toBeVisible();
});

test('closing the second screen leaves the music playing', async ({ app }) => {
  await app.launch();
  await app.openSong('Lanterns');
  const display = await openSecondWindow(app);
  await app.button('Play').click();
  await display.close({ runBeforeUnload: true });

  await expect(app.page.getByText('The second screen was disconnected.')).toBeVisible();
  await expect(app.button('Second screen')).toBeDisabled();
  const before = await secondsShown(app.page);
  await expect.poll(() => secondsShown(app.page)).toBeGreaterThan(before);
});

test('the second screen shows markup as text, and fits long lines', async ({ app }) => {
  const words = Array.from({ length: 40 }, () => 'WONDERWOMAN & ');
  const bytes = midiFile()
    .note(0, 60, { length: 20_000 })
    .lyrics(0, ['R&amp;B ', `${words.join('')}\r`, ...words], 120)
    .bytes();
  await app.launch();
  await app.addFiles([{ name: 'Wordy.mid', bytes }]);
  await app.openSong('Wordy');
  const display = await openSecondWindow(app);
  await expect(display.locator('#line')).toContainText('R&amp;B');
  for (const size of [
    { width: 1920, height: 1080 },
    { width: 800, height: 600 },
  ]) {
    await display.setViewportSize(size);
    await expect(display.locator('#line')).toBeInViewport({ ratio: 1 });
    await expect(display.locator('#next')).toBeInViewport({ ratio: 1 });
  }
});

test('the browser says that shares need the phone app', async ({ app }) => {
  await app.launch();
  await app.button('Add sources').click();
  await app.button('Network share').click();
  await expect(app.page.getByText('Network shares need the phone or tablet app.')).toBeVisible();
});
