import { openAudio } from '../platform/audio';
import { banks } from '../platform/banks';
import { isTablet } from '../platform/device';
import { display } from '../platform/display';
import { midiPorts } from '../platform/midiPorts';
import { secrets } from '../platform/secrets';
import { shareClient } from '../platform/share';
import { store } from '../platform/store';
import { openRepository } from '../storage/repository';
import { openAudience } from './audience';
import { openLibrary } from './library/library';
import { openMidiAccess } from './midiAccess';
import { openMidiOutput } from './midiOutput';
import { Notices } from './notices';
import { Observable } from './observable';
import { openPedal } from './pedal';
import { Player } from './player';
import { openSettings } from './settings';
import { openShares } from './shares';
import { SoundBank } from './soundBank';
import { openUnlock } from './unlock';

/** Starts everything that lives as long as the app, and joins the parts. */
export async function startServices() {
  const notices = new Notices();
  // First, because it is the one part that can refuse to start: nothing else is then left running.
  const repository = await openRepository();
  const shares = openShares(shareClient, secrets);
  const [library, settings, unlock] = await Promise.all([
    openLibrary({ repository, notices, shares }),
    openSettings(notices, isTablet()),
    openUnlock(store, notices),
  ]);

  const isPlaying = new Observable(false);
  const midiAccess = openMidiAccess(midiPorts, settings, notices);
  const midiOutput = openMidiOutput(midiAccess, settings, notices, isPlaying);
  for (const changing of [isPlaying, midiOutput.current]) {
    changing.subscribe(() =>
      library.setPlaying(isPlaying.get(), midiOutput.current.get() !== null),
    );
  }
  const audio = openAudio();
  const soundBank = new SoundBank(audio.context, banks, settings, notices);
  const player = new Player({
    audio,
    notices,
    isPlaying,
    unlocked: unlock.unlocked,
    port: midiOutput.current,
    sheetDelayMs: () => settings.get().sheetDelayMs,
  });
  // Ahead of the first song, which tries again and reports any failure.
  soundBank.synth().catch(() => {});

  return {
    notices,
    settings,
    library,
    shares,
    unlock,
    midiOutput,
    soundBank,
    player,
    pedal: openPedal(midiAccess, settings),
    audience: openAudience(display, player.showing, notices),
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
