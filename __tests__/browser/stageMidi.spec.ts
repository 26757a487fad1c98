import type { AppDriver } from '../../scripts/browser/appDriver';
import { expect, test } from '../support/browserTest';
import { BEAT, hex, midiFile } from '../support/midiBuilder';
import { learn, secondsShown, unlockPrompt } from '../support/stageSteps';
import { midiGearOf, MODULE, PEDAL, withMidiGear, type Sent } from '../support/webMidi';

const GS_RESET = '41 10 42 12 40 00 7F 00 41 F7';
const [PIANO, MELODY, DRUMS] = [1, 4, 10];

/** 100 seconds of beats at 120 BPM, on three channels. */
function band() {
  const song = midiFile().tempo(0, 120).sysEx(0, hex(GS_RESET));
  for (let beat = 0; beat < 200; beat++) {
    song.note(beat * BEAT, 60, { channel: PIANO }).note(beat * BEAT, 72, { channel: MELODY });
    song.note(beat * BEAT, 38, { channel: DRUMS, length: 60 });
  }
  return { name: 'Band.mid', bytes: song.bytes() };
}

const strikes = (sent: Sent[], channel: number) =>
  sent.filter(({ bytes }) => bytes[0] === 0x8f + channel && bytes[2] > 0);

/** The keys that are down once the gear has played everything in the order of its timestamps. */
function keysLeftDown(sent: Sent[]) {
  const down = new Set<string>();
  const due = ({ at, sentAt }: Sent) => Math.max(at, sentAt);
  for (const { bytes } of [...sent].sort((a, b) => due(a) - due(b))) {
    const key = `${bytes[0] & 0xf} ${bytes[1]}`;
    if (bytes[0] >> 4 === 0x9 && bytes[2] > 0) down.add(key);
    else if (bytes[0] >> 4 <= 0x9) down.delete(key);
  }
  return [...down];
}

async function playOnModule(app: AppDriver) {
  await app.launch({ prepare: withMidiGear });
  const gear = midiGearOf(app.page);
  await app.addFiles([band()]);
  await app.openTab('Settings');
  expect(await gear.requests()).toBe(0);
  await app.button('Find MIDI devices').click();
  await app.button(MODULE).click();
  await app.openSong('Band');
  await app.button('Play').click();

  /** What is sent from now until some more beats have been. */
  async function nextBeats(count: number) {
    const from = (await gear.sent()).length;
    const since = async () => (await gear.sent()).slice(from);
    await expect
      .poll(async () => strikes(await since(), DRUMS).length)
      .toBeGreaterThanOrEqual(count);
    return since();
  }
  return { ...gear, nextBeats };
}

const pitches = (sent: Sent[], channel: number) => [
  ...new Set(strikes(sent, channel).map(({ bytes }) => bytes[1])),
];

/** The usual gap between drum beats, which a late timer on a busy machine cannot move. */
function beatMs(sent: Sent[]) {
  const times = strikes(sent, DRUMS).map(({ at }) => at);
  const gaps = times.slice(1).map((at, i) => at - times[i]);
  return gaps.sort((a, b) => a - b)[gaps.length >> 1];
}

test('MIDI out carries timestamps, SysEx, KEY, tempo, MLD and the mixer', async ({ app }) => {
  const gear = await playOnModule(app);
  const asWritten = await gear.nextBeats(6);
  expect(beatMs(asWritten)).toBeCloseTo(500, 1);
  expect(strikes(asWritten, DRUMS).some(({ at, sentAt }) => at > sentAt)).toBe(true);
  expect([PIANO, MELODY, DRUMS].map(c => pitches(asWritten, c))).toEqual([[60], [72], [38]]);
  expect((await gear.sent()).map(({ bytes }) => bytes)).toContainEqual(hex(`F0 ${GS_RESET}`));

  await app.button('Key up').click();
  await app.button('Key up').click();
  await app.button('Mute the melody').click();
  await app.page.getByLabel('BPM').fill('240');
  await app.page.getByLabel('BPM').blur();
  const changed = await gear.nextBeats(8);
  expect([PIANO, MELODY, DRUMS].map(c => pitches(changed, c))).toEqual([[62], [], [38]]);
  expect(beatMs(changed)).toBeCloseTo(250, 1);

  await app.button('Mixer').click();
  await app.button('Mute channel 1').click();
  expect(pitches(await gear.nextBeats(3), PIANO)).toEqual([]);
});

test('Stop, the trial and a change of output each leave no note on the gear', async ({ app }) => {
  const gear = await playOnModule(app);
  await gear.nextBeats(2);
  expect(keysLeftDown(await gear.sent())).not.toEqual([]);
  await app.button('Stop').click();
  expect(keysLeftDown(await gear.sent())).toEqual([]);

  await app.slide('Position', 0.57);
  await app.button('Play').click();
  await gear.nextBeats(1);
  await expect(unlockPrompt(app.page)).toBeVisible();
  expect(keysLeftDown(await gear.sent())).toEqual([]);
  await app.button('Not now').click();

  await app.slide('Position', 0.1);
  await app.button('Play').click();
  await gear.nextBeats(2);
  await app.openTab('Settings');
  await app.button('Internal synthesizer').click();
  await expect(app.button('Internal synthesizer')).toBeChecked();
  expect(keysLeftDown(await gear.sent())).toEqual([]);
  await app.openTab('Player');
  await expect(app.button('Stop')).toBeVisible();
});

test('an unplugged port hands the song to the synthesizer, and returns after Stop', async ({
  app,
}) => {
  const gear = await playOnModule(app);
  await app.slide('Position', 0.2);
  await gear.nextBeats(2);
  const before = await secondsShown(app.page);
  await gear.pullOut(MODULE);
  await expect(app.page.getByText(`${MODULE} was disconnected.`)).toBeVisible();
  expect(await secondsShown(app.page)).toBeGreaterThanOrEqual(before);

  await gear.plugIn(MODULE);
  const sentBefore = (await gear.sent()).length;
  await expect.poll(() => secondsShown(app.page)).toBeGreaterThan(before + 2);
  expect(await gear.sent()).toHaveLength(sentBefore);

  await app.button('Stop').click();
  await expect(app.page.getByText(`Playing through ${MODULE} again.`)).toBeVisible();
  await app.button('Play').click();
  expect(pitches(await gear.nextBeats(2), PIANO)).toEqual([60]);
});

test('the pedal works on every tab, after replugging and after a restart', async ({ app }) => {
  await app.launch({ prepare: withMidiGear });
  await learn(app, 'Play/Stop', 64);
  await learn(app, 'Next', 66);
  await learn(app, 'Prev', 67);
  // Left waiting, it must not take the next stamp.
  await app.button('Learn Prev').click();
  await app.makeSetList('Friday', ['Lanterns', 'Via del Porto']);
  await app.openEntry('Friday', 0);
  let gear = midiGearOf(app.page);

  const steps = [
    ['Library', 66, app.page.getByRole('heading', { name: 'Via del Porto' })],
    ['Set Lists', 67, app.page.getByRole('heading', { name: 'Lanterns' })],
    ['Settings', 64, app.button('Stop')],
    ['Player', 64, app.button('Play')],
  ] as const;
  for (const [tab, controller, result] of steps) {
    await app.openTab(tab);
    await gear.pullOut(PEDAL);
    await gear.plugIn(PEDAL);
    await gear.stamp(controller);
    await app.openTab('Player');
    await expect(result).toBeVisible();
  }

  await app.restart();
  gear = midiGearOf(app.page);
  await app.openSong('Lanterns');
  await gear.stamp(64);
  await expect(app.button('Stop')).toBeVisible();
});
