import { expect, test } from '../support/browserTest';
import { BAR } from '../support/midiBuilder';
import { backing, countingSong, openBuilt } from '../support/sheetSongs';

const SUNG = 'rgb(127, 209, 211)';
const UNSUNG = 'rgb(255, 255, 255)';

test('check 2: an imported .kar file has the lyrics icon, and its lines follow playback', async ({
  app,
}) => {
  const file = backing(16)
    .track()
    .texts(0, ['@KMIDI KARAOKE FILE', '@TMorning Boat', '@TThe Crew'], 0)
    .texts(BAR / 2, ['\\Row ', 'the ', 'morn', 'ing ', 'boat'])
    .texts(2 * BAR, ['/out ', 'be', 'yond ', 'the ', 'pier'])
    .texts(6 * BAR, ['/home ', 'a', 'gain ', 'by ', 'noon']);
  await app.launch();
  await app.addFiles([{ name: 'boat.kar', bytes: file.bytes() }]);
  await expect(app.songRow('Morning Boat').getByRole('img', { name: /lyrics/i })).toBeVisible();

  await app.openSong('Morning Boat');
  const current = app.page.getByTestId('current-line');
  const syllable = text => app.page.getByTestId('chord-sheet').getByText(text, { exact: true });
  await expect(current).toHaveText('Row the morning boat');
  await expect(syllable('Row')).toHaveCSS('color', UNSUNG);

  await app.button('Play').click();
  await expect(current).toHaveText('out beyond the pier');
  await expect(syllable('pier')).toHaveCSS('color', SUNG);
  await app.button('Stop').click();
  await expect(app.page.getByTestId('position')).toContainText(/0:(0[6-9]|1[01]) /);
  await expect(syllable('boat')).toHaveCSS('color', SUNG);
  await expect(syllable('home')).toHaveCSS('color', UNSUNG);
});

test('check 5: in Italian notation an A minor chord reads "LAm"', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.button('Italian').click();
  await openBuilt(app, countingSong());
  await expect(
    app.page.getByTestId('chord-sheet').getByTestId('current-line').getByTestId('chord'),
  ).toHaveText(['DO', 'LAm', 'FA', 'SOL7']);
});
