import uuid from 'react-native-uuid';
import { checkBankSize, openBank } from '../engine/synth/bank/openBank';
import { backedBy } from '../engine/synth/bank/presets';
import type { Bank } from '../engine/synth/bank/types';
import type { SynthContext } from '../engine/synth/context';
import { Synth } from '../engine/synth/synth';
import type { BankStore } from '../platform/bankStore';
import { causeOf, type Notice, type Notices } from './notices';
import { Observable } from './observable';
import type { LiveSettings } from './settings';

/** The one synthesizer, and the choice of the bank that it plays. */
export class SoundBank {
  readonly busy = new Observable(false);
  readonly outcome = new Observable<Notice | null>(null);
  private opening: Promise<Synth> | null = null;

  constructor(
    private readonly context: SynthContext,
    private readonly store: BankStore,
    private readonly settings: LiveSettings,
    private readonly notices: Notices,
  ) {}

  /** Opened once; after a failure the next call tries again. */
  synth(): Promise<Synth> {
    return (this.opening ??= this.openChosen().then(
      bank => new Synth(this.context, bank),
      error => {
        this.opening = null;
        throw new Error(`The sound bank could not be opened. ${causeOf(error)}`);
      },
    ));
  }

  readonly importBank = () =>
    this.change(async () => {
      const picked = await this.store.pick();
      if (!picked) return;
      try {
        checkBankSize(picked.size);
        const path = `${uuid.v4()}.sf2`;
        await picked.copyTo(path);
        await this.switchTo(await this.openImported(path), path, picked.name);
      } catch (error) {
        throw new Error(`${picked.name} was not imported. ${causeOf(error)}`);
      }
    });

  readonly restoreBuiltIn = () =>
    this.change(async () => this.switchTo(await this.openBuiltIn(), null, null));

  private async change(work: () => Promise<void>) {
    this.busy.set(true);
    this.outcome.set(null);
    await work().catch(error => this.outcome.set({ tone: 'danger', text: causeOf(error) }));
    await this.notices.attempt('An unused bank could not be deleted', () =>
      this.store.keepOnly(this.settings.get().soundfontPath),
    );
    this.busy.set(false);
  }

  private async switchTo(bank: Bank, soundfontPath: string | null, soundfontName: string | null) {
    const before = this.settings.get();
    const synth = await this.synth();
    await synth.setBank(bank);
    if (!(await this.settings.update({ soundfontPath, soundfontName }))) {
      // The stored settings still name the old bank, so that is the one to keep.
      await this.settings.update(before);
      await synth.setBank(await this.openChosen());
      throw new Error('The choice could not be saved.');
    }
    this.outcome.set({
      tone: 'active',
      text: `Now playing with ${soundfontName ?? 'the built-in bank'}.`,
    });
  }

  private async openChosen(): Promise<Bank> {
    const { soundfontPath, soundfontName } = this.settings.get();
    if (soundfontPath === null) return this.openBuiltIn();
    try {
      return await this.openImported(soundfontPath);
    } catch (error) {
      const text = `${soundfontName} could not be opened, so the built-in bank plays.`;
      this.notices.show('warning', `${text} ${causeOf(error)}`);
      return this.openBuiltIn();
    }
  }

  private async openImported(path: string) {
    return backedBy(await openBank(await this.store.open(path)), await this.openBuiltIn());
  }

  private async openBuiltIn() {
    return openBank(await this.store.openBuiltIn());
  }
}
