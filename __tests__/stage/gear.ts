import { defaultSettings, type Settings } from '../../storage/settings';
import { openMidiAccess } from '../../tasks/midiAccess';
import { Notices } from '../../tasks/notices';
import { Observable } from '../../tasks/observable';
import { StandInPorts } from '../support/standInPorts';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Notices, with the text of each one shown. */
export function heardNotices() {
  const notices = new Notices();
  const shown: string[] = [];
  notices.current.subscribe(() => notices.current.get() && shown.push(notices.current.get()!.text));
  return { notices, shown };
}

export function midiGear(saved: Partial<Settings> = {}, ports = new StandInPorts()) {
  const value = new Observable({ ...defaultSettings(false), ...saved });
  const settings = {
    ...value,
    async update(change: Partial<Settings>) {
      value.set({ ...value.get(), ...change });
      return true;
    },
  };
  const { notices, shown } = heardNotices();
  return { ports, settings, notices, shown, access: openMidiAccess(ports, settings, notices) };
}
