import type { SetListEntry } from '../../storage/repository';
import type { PedalAction } from '../../storage/settings';
import { causeOf } from '../../tasks/notices';
import { Observable } from '../../tasks/observable';
import type { Services } from '../../tasks/services';
import type { Control } from './controlsReducer';
import { gigReducer, neighbourOf, NO_GIG, settingsOf, type GigAction } from './gigReducer';

export type PlayerView = 'sheet' | 'keys' | 'staff';

type Needs = Pick<Services, 'library' | 'player' | 'soundBank' | 'notices'>;

/**
 * What the musician is playing and how. It keeps the reducer's state outside React, so that a
 * control reaches the sound before the screen is drawn, and the pedal works with no screen at all.
 */
export class Gig {
  readonly state = new Observable(NO_GIG);
  readonly view = new Observable<PlayerView>('sheet');
  private serial = 0;
  private loading: Promise<boolean> | null = null;

  constructor(private readonly needs: Needs) {}

  /** These resolve to whether the song is now the loaded one. Failures are shown. */
  async openSong(songId: string) {
    const { loaded } = this.state.get();
    if (this.isSounding && loaded?.song.id === songId && !loaded.entry) return true;
    return this.load(songId, null, []);
  }

  async openEntry(setListId: string, entryId: string) {
    if (this.isSounding && this.state.get().loaded?.entry?.id === entryId) return true;
    let entries: SetListEntry[] = [];
    await this.needs.notices.attempt('The set list could not be read', async () => {
      entries = await this.needs.library.setLists.entries(setListId);
    });
    const entry = entries.find(({ id }) => id === entryId);
    return entry !== undefined && this.load(entry.songId, entry, entries);
  }

  readonly control = (control: Control) => this.dispatch(control);

  readonly discardEdits = () => this.dispatch({ type: 'discard' });

  readonly playOrStop = async () => {
    const { player } = this.needs;
    if (player.isPlaying.get()) return player.stop();
    // Next and then Play, in quick succession, mean the new song.
    if (this.loading && !(await this.loading)) return;
    await player.play();
  };

  readonly next = () => this.step(1);

  readonly prev = () => {
    const { player } = this.needs;
    const isHeldMidSong = !player.isPlaying.get() && player.positionMs() > 0 && !this.loading;
    return isHeldMidSong ? player.seek(0) : this.step(-1);
  };

  readonly onPedal = (action: PedalAction) => {
    this.needs.player.trialEnded.set(false);
    void { play_stop: this.playOrStop, next: this.next, prev: this.prev }[action]();
  };

  readonly saveEntry = async () => {
    const state = this.state.get();
    const { loaded } = state;
    if (!loaded?.entry) return;
    const { notices, library } = this.needs;
    const { id } = loaded.entry;
    const saved = await notices.attempt('The entry could not be saved', () =>
      library.setLists.saveEntry(id, settingsOf(state, loaded)),
    );
    if (saved) notices.show('active', 'Saved to the set list.');
  };

  readonly chooseMelodyChannel = (channel: number) => {
    const { loaded } = this.state.get();
    if (!loaded) return;
    void this.needs.notices.attempt('The melody channel could not be saved', () =>
      this.needs.library.songs.setMelodyChannel(loaded.song.id, channel),
    );
  };

  /** Follows saves, renames, reorders and removals, wherever they were made. */
  readonly refresh = () =>
    this.needs.notices.attempt('The library could not be read', async () => {
      const { loaded } = this.state.get();
      if (!loaded) return;
      const { songs, setLists } = this.needs.library;
      const stored = await songs.get(loaded.song.id);
      const entries = loaded.entry ? await setLists.entries(loaded.entry.setListId) : [];
      const now = this.state.get();
      if (now.loaded?.serial !== loaded.serial) return;
      // The file may have changed on disk, but what plays is what was loaded.
      const { title, artist, melodyChannel } = stored ?? loaded.song;
      const song = { ...loaded.song, title, artist, melodyChannel };
      const isNews =
        JSON.stringify([song, entries]) !== JSON.stringify([now.loaded.song, now.entries]);
      if (isNews) this.dispatch({ type: 'refresh', song, entries });
    });

  private get isSounding() {
    return this.needs.player.isPlaying.get() && !this.loading;
  }

  private async step(by: -1 | 1) {
    const entry = neighbourOf(this.state.get(), by);
    if (!entry) return;
    this.needs.player.stop();
    this.dispatch({ type: 'aim', cursor: entry });
    await this.load(entry.songId, entry, this.state.get().entries);
  }

  private load(songId: string, entry: SetListEntry | null, entries: SetListEntry[]) {
    const { library, soundBank, player, notices } = this.needs;
    const serial = ++this.serial;
    const attempt = async () => {
      try {
        const [read, synth] = await Promise.all([library.loadSong(songId), soundBank.synth()]);
        if (serial !== this.serial) return false;
        const loaded = { ...read, entry, serial };
        const state = gigReducer(this.state.get(), { type: 'load', loaded, entries });
        const track = { ...read, isSample: read.song.isSample };
        player.load(track, synth, settingsOf(state, loaded), read.song.melodyChannel);
        this.state.set(state);
        void this.refresh();
        return true;
      } catch (error) {
        if (serial === this.serial) notices.show('danger', causeOf(error));
        return false;
      } finally {
        if (serial === this.serial) this.loading = null;
      }
    };
    return (this.loading = attempt());
  }

  private dispatch(action: GigAction) {
    const state = gigReducer(this.state.get(), action);
    const { loaded } = state;
    if (loaded) this.needs.player.apply(settingsOf(state, loaded), loaded.song.melodyChannel);
    this.state.set(state);
  }
}
