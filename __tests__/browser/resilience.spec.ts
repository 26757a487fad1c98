import fc from 'fast-check';
import { withSpeaker } from '../../scripts/browser/speaker';
import { expect, test } from '../support/browserTest';
import { expectPitch, expectSilence, expectSound, toneThenDrum } from '../support/playerSteps';

test('KEY, Next, Play and seeks at random leave nothing sounding after Stop', async ({ app }) => {
  await app.launch({ prepare: withSpeaker });
  await app.makeSetList('Gig', ['Lanterns', 'Via del Porto', 'Lanterns']);
  await app.openEntry('Gig', 0);
  const names = ['Key up', 'Key down', 'Next', 'Previous', /^(Play|Stop)$/, 'Tempo up'];
  const buttons = await Promise.all(names.map(name => app.button(name).boundingBox()));
  const seekBar = await app.page.getByRole('slider', { name: 'Position' }).boundingBox();
  const targets = [...buttons, buttons[4], seekBar, seekBar];

  const press = fc.tuple(fc.constantFrom(...targets), fc.integer({ min: 10, max: 90 }));
  for (const [box, percent] of fc.sample(press, { seed: 8, numRuns: 300 })) {
    await app.page.mouse.click(box.x + (box.width * percent) / 100, box.y + box.height / 2);
  }

  await app.page.waitForTimeout(1000);
  await app.slide('Position', 0.3);
  if (await app.button('Play').isVisible()) await app.button('Play').click();
  await expectSound(app);
  await app.button('Stop').click();
  await expectSilence(app);
  await expect(app.page.getByTestId('current-line')).toBeVisible();
});

test('a fault in one view neither stops the music nor blanks the app', async ({ app }) => {
  await app.launch({ prepare: withSpeaker });
  await app.addFiles([toneThenDrum()]);
  await app.openSong('Tone');
  await app.button('Play').click();
  await expectPitch(app, 69);

  // A view measures itself as it opens, so it is the one part that meets this.
  await app.page.evaluate(() => {
    const { prototype } = globalThis.Element;
    const measure = prototype.getBoundingClientRect;
    prototype.getBoundingClientRect = function () {
      if (this.parentElement?.dataset.testid !== 'song-view') return measure.call(this);
      prototype.getBoundingClientRect = measure;
      throw new Error('A planted fault');
    };
  });
  await app.page.getByRole('tab', { name: 'Staff' }).click();
  await expect(app.page.getByText('This view could not be shown.')).toBeVisible();
  await app.button('Key up').click();
  await expectPitch(app, 70);
  await app.button('Try again').click();
  await expect(app.page.getByRole('img', { name: 'The melody on a staff' })).toBeVisible();
});

test('the app asks for nothing but its own files, and sends nothing', async ({ app }) => {
  const requests = [];
  await app.launch({
    prepare: async browser => {
      browser.on('request', request => requests.push(`${request.method()} ${request.url()}`));
      browser.pages()[0].on('websocket', socket => requests.push(socket.url()));
    },
  });
  await app.addFiles([toneThenDrum()]);
  await app.openSong('Tone');
  await app.button('Play').click();
  await expect(app.page.getByTestId('position')).toContainText('0:01');
  for (const tab of ['Set Lists', 'Player', 'Settings']) await app.openTab(tab);
  await app.button('Licences').click();
  await app.button(/GeneralUser GS/).click();
  await expect(app.page.getByText(/License of the complete work/)).toBeVisible();

  const own = request => request.replace('blob:', '').startsWith(`GET ${app.url}`);
  expect(requests.filter(own).join()).toMatch(/Roboto.*\.sf2/);
  expect(requests.filter(request => !own(request))).toEqual([]);
});
