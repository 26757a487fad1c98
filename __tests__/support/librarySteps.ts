import { midiFile } from './midiBuilder';

/** A short song with no title of its own, so that it is listed by its file's name. */
export const plainSong = (name: string, bpm = 100) => ({
  name: `${name}.mid`,
  bytes: midiFile()
    .tempo(0, bpm)
    .note(0, 60, { length: 9600, channel: 2 })
    .meta(0, 0x7f, [0x7d, ...Buffer.from(name)])
    .bytes(),
});

export const rowsOf = (app, testId: string) =>
  app.page.getByTestId(testId).filter({ visible: true });

export const starting = (...texts: string[]) => texts.map(text => new RegExp(`^${text}`));

/** Takes an entry by its handle and holds it over a height on the screen. */
export async function holdEntryAt(app, title: string, y: number) {
  const handle = app.button(`Move ${title}`);
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y, { steps: 10 });
}

export async function openSetList(app, name: string) {
  await app.openTab('Set Lists');
  await rowsOf(app, 'set-list-row').filter({ hasText: name }).click();
}
