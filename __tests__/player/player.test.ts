import { freshGig } from '../support/gigRig';
import { midiFile } from '../support/midiBuilder';
import { RecordingPort } from '../support/recordingPort';

const rig = freshGig();
const tickNow = () => rig.player.showing.get().clock.tick();

/** Ten seconds at 120 BPM: a note on each second. */
function tenSeconds() {
  const file = midiFile().trackName('Ten');
  for (let second = 0; second < 10; second++) file.note(960 * second, 60 + second, { length: 960 });
  return file.bytes();
}

beforeEach(async () => {
  await rig.shelf.pickFiles({ 'Ten.mid': tenSeconds() });
  await rig.openSong('Ten');
});

async function playFor(seconds: number) {
  await rig.gig.playOrStop();
  rig.audio.advance(seconds);
}

test('the trial stops at 60% of the position, whatever the tempo', async () => {
  rig.gig.control({ type: 'typeBpm', text: '240' });
  await playFor(3.3);
  expect([rig.player.positionMs(), rig.audio.voices.length]).toEqual([6000, 6]);
  expect([rig.player.isPlaying.get(), rig.player.trialEnded.get()]).toEqual([false, true]);
});

test('the trial blocks a seek past its point, and binds MIDI output too', async () => {
  const port = new RecordingPort();
  rig.port.set(port);
  rig.player.seek(9000);
  expect([rig.player.positionMs(), rig.player.trialEnded.get()]).toEqual([6000, true]);
  await playFor(1);
  expect([rig.player.isPlaying.get(), port.notes]).toEqual([false, []]);
});

test('an unlock in mid-song plays on to the end, which rewinds', async () => {
  await playFor(5.8);
  rig.unlocked.set(true);
  rig.audio.advance(2);
  expect(rig.player.positionMs()).toBeGreaterThan(7000);
  rig.audio.advance(4);
  expect([rig.player.positionMs(), rig.player.trialEnded.get()]).toEqual([0, false]);
});

test('a call stops the song and keeps its place', async () => {
  await playFor(2);
  const place = rig.player.positionMs();
  rig.audio.interrupt();
  rig.audio.advance(2);
  expect(place).toBeGreaterThan(1500);
  expect([rig.player.isPlaying.get(), rig.player.positionMs()]).toEqual([false, place]);
  expect(rig.audio.sounding).toEqual([]);
});

test('Stop calls off a Play that is still getting ready', async () => {
  await Promise.all([rig.gig.playOrStop(), rig.gig.playOrStop()]);
  rig.audio.advance(1);
  expect([rig.player.isPlaying.get(), rig.audio.voices]).toEqual([false, []]);
});

test('audio that will not start says so', async () => {
  rig.audio.start = () => Promise.reject(new Error('A call is in progress.'));
  await playFor(1);
  expect(rig.shelf.told.at(-1)).toBe('The song could not be started: A call is in progress.');
  expect(rig.player.isPlaying.get()).toBe(false);
});

test('the sheet delay holds the sheet back in real time, at any tempo', async () => {
  rig.gig.control({ type: 'typeBpm', text: '240' });
  await playFor(2);
  const undelayed = tickNow();
  rig.delayMs = 250;
  expect(undelayed - tickNow()).toBeCloseTo(480, 0);
});
