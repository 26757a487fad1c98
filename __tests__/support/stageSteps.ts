import { expect, type Page } from '@playwright/test';
import type { AppDriver } from '../../scripts/browser/appDriver';
import { BAR, midiFile } from './midiBuilder';
import { midiGearOf } from './webMidi';

/** A file of exactly 100 seconds: 50 bars at 120 BPM, with a chord and four syllables in each. */
export function hundredSeconds(title: string) {
  const song = midiFile().tempo(0, 120);
  const verses = [
    ['Lan', 'terns ', 'glow ', 'low\r'],
    ['Boats ', 'are ', 'com', 'ing\r'],
    ['Morn', 'ing ', 'will ', 'wait\r'],
  ];
  for (let bar = 0; bar < 50; bar++) {
    song.note(bar * BAR, 60, { length: BAR }).xfChord(bar * BAR, bar % 2 ? 'G7' : 'F#m7');
    song.lyrics(bar * BAR, verses[bar % 3]);
  }
  return { name: `${title}.mid`, bytes: song.bytes() };
}

export async function secondsShown(page: Page) {
  const [minutes, seconds] = (await page.getByTestId('position').innerText()).match(/\d+/g)!;
  return Number(minutes) * 60 + Number(seconds);
}

export const unlockPrompt = (page: Page) =>
  page.getByRole('heading', { name: 'Unlock full playback' });

/** Sets the record of the browser build's stand-in store. */
export const setStore = (page: Page, record: object) =>
  page.evaluate(text => localStorage.setItem('stand-in-store', text), JSON.stringify(record));

export async function learn(app: AppDriver, action: string, controller = 64) {
  await app.openTab('Settings');
  await app.button(`Learn ${action}`).click();
  await expect(app.page.getByText('Press the pedal…')).toBeVisible();
  await midiGearOf(app.page).stamp(controller);
  await expect(app.page.getByText(`Controller ${controller}`)).toBeVisible();
}

/** Connects the browser's kind of display, and gives its page. */
export async function openSecondWindow(app: AppDriver) {
  await app.button('No display is connected').click();
  const opened = app.page.waitForEvent('popup');
  await app.button('Open window').click();
  return opened;
}
