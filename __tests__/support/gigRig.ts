import { freshLibrary, until } from './libraryRig';
import { Gig } from '../../state/gig/gig';
import { settingsOf } from '../../state/gig/gigReducer';
import { openBank } from '../../engine/synth/bank/openBank';
import { Synth } from '../../engine/synth/synth';
import { Notices } from '../../tasks/notices';
import { Observable } from '../../tasks/observable';
import { Player } from '../../tasks/player';
import { rangesOf, soundFont } from './soundFontBuilder';
import { StrictAudio } from './strictAudio';

/** For each test: the real library, player and gig, on the strict audio engine. */
export function freshGig() {
  const shelf = freshLibrary();
  const rig = {
    shelf,
    settings: () => settingsOf(rig.gig.state.get(), rig.gig.state.get().loaded),
    title: () => rig.gig.state.get().loaded?.song.title,
    /** Opens the first entry of a new set list, and resolves to the list's entries. */
    async openSet(...titles: string[]) {
      const id = await shelf.setListOf(...titles);
      const entries = await shelf.library.setLists.entries(id);
      await rig.gig.openEntry(id, entries[0].id);
      return entries;
    },
    openSong: async (title: string) => rig.gig.openSong((await shelf.named(title)).id),
    until,
  };

  beforeEach(async () => {
    const audio = new StrictAudio();
    const synth = new Synth(audio.context, await openBank(rangesOf(soundFont())));
    const notices = Object.assign(new Notices(), { show: (_tone, text) => shelf.told.push(text) });
    const inputs = { unlocked: new Observable(false), port: new Observable(null), delayMs: 0 };
    const player = new Player({
      audio,
      notices,
      ...inputs,
      isPlaying: new Observable(false),
      sheetDelayMs: () => rig.delayMs,
    });
    const soundBank = { synth: async () => synth };
    const gig = new Gig({ library: shelf.library, player, soundBank, notices });
    shelf.library.revision.subscribe(gig.refresh);
    Object.assign(rig, { audio, player, gig, ...inputs });
  });
  return rig;
}
