import { defaultSettings, storedSettings, type Settings } from '../storage/settings';
import type { Notices } from './notices';
import { Observable, type Observed } from './observable';

export interface LiveSettings extends Observed<Settings> {
  /** Takes effect at once, and resolves to whether it was also saved. */
  update(change: Partial<Settings>): Promise<boolean>;
}

export async function openSettings(notices: Notices, onTablet: boolean): Promise<LiveSettings> {
  const settings = new Observable(defaultSettings(onTablet));
  await notices.attempt('Your settings could not be read', async () =>
    settings.set(await storedSettings.load(settings.get())),
  );
  return {
    get: settings.get,
    subscribe: settings.subscribe,
    update(change) {
      settings.set({ ...settings.get(), ...change });
      return notices.attempt('The setting could not be saved', () =>
        storedSettings.save(settings.get()),
      );
    },
  };
}
