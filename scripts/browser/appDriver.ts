import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { launchChromium, SCREENS } from './chromium';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

const LONG_PRESS_MS = 800;

type Prepare = (browser: BrowserContext) => Promise<unknown>;

/** Works the browser build as a user does. The tests and the benchmarks share it. */
export class AppDriver {
  browser!: BrowserContext;
  page!: Page;
  /** Uncaught errors in the page. */
  readonly faults: string[] = [];
  private readonly profile = mkdtempSync(join(tmpdir(), 'midi-player-profile-'));
  private options: { screen?: typeof SCREENS.phone; prepare?: Prepare } = {};

  constructor(readonly url: string) {}

  /** `prepare` runs before the app loads, also after a restart: the place for init scripts. */
  async launch(options = this.options) {
    this.options = options;
    this.browser = await launchChromium(this.profile, options.screen);
    await options.prepare?.(this.browser);
    this.page = this.browser.pages()[0]!;
    this.page.on('pageerror', error => this.faults.push(error.stack ?? error.message));
    await this.page.goto(this.url);
    await this.page.getByRole('tab', { name: 'Settings' }).waitFor();
  }

  async restart() {
    await this.browser.close();
    await this.launch();
  }

  async close() {
    await this.browser?.close();
    rmSync(this.profile, { recursive: true });
  }

  /** A button or toggle on the screen in front. */
  button(name: string | RegExp) {
    const options = { name, exact: true };
    return this.page.getByRole('button', options).or(this.page.getByRole('switch', options));
  }

  async openTab(name: 'Library' | 'Set Lists' | 'Player' | 'Settings') {
    const tab = this.page.getByRole('tab', { name, exact: true });
    if (!(await tab.isVisible())) await this.button('Back').click();
    await tab.click();
  }

  /** Picks files through the app's own Add flow and returns to the Library. */
  async addFiles(files: PickedFile[]) {
    await this.openTab('Library');
    await this.button('Add sources').click();
    await this.pick('Pick files', files);
    await this.button('Back').click();
  }

  /** Presses a button that opens the browser's file picker, and picks. */
  async pick(button: string, files: PickedFile[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (
      await chooser
    ).setFiles(
      files.map(({ name, bytes }) => ({ name, mimeType: '', buffer: Buffer.from(bytes) })),
    );
  }

  songRow(title: string) {
    return this.page.getByTestId('song-row').filter({ hasText: title, visible: true }).first();
  }

  async openSong(title: string) {
    await this.openTab('Library');
    await this.songRow(title).click();
    await this.page.getByRole('heading', { name: title }).waitFor();
  }

  async makeSetList(name: string, titles: string[]) {
    await this.openTab('Library');
    const search = this.page.getByPlaceholder('Search title or artist');
    for (const [index, title] of titles.entries()) {
      await search.fill(title);
      await this.songRow(title).click({ delay: LONG_PRESS_MS });
      await this.button('Add to set list').click();
      await this.button(index === 0 ? 'New set list' : name).click();
      if (index === 0) {
        await this.page.getByLabel('Name').fill(name);
        await this.button('Save').click();
      }
      // An open dialog would take the next title's keys.
      await this.button('Cancel').waitFor({ state: 'hidden' });
    }
    await search.clear();
  }

  async openEntry(setList: string, index: number) {
    await this.openTab('Set Lists');
    const list = this.page.getByTestId('set-list-row').filter({ hasText: setList, visible: true });
    const entry = this.page.getByTestId('entry-row').filter({ visible: true }).nth(index);
    await list.or(entry).waitFor();
    if (await list.isVisible()) await list.click();
    await entry.click();
    await this.page.getByTestId('position').waitFor();
  }

  /** Taps a slider at a fraction of its length. */
  async slide(name: string, fraction: number) {
    const slider = this.page.getByRole('slider', { name, exact: true });
    await slider.scrollIntoViewIfNeeded();
    const { width, height } = (await slider.boundingBox())!;
    const thumb = 20;
    await slider.click({ position: { x: thumb / 2 + fraction * (width - thumb), y: height / 2 } });
  }
}
