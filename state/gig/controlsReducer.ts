import {
  KEY_LIMIT,
  MAX_BPM,
  MIN_BPM,
  type ChannelLevels,
  type ChannelMix,
} from '../../engine/playback/performance';
import type { EntrySettings } from '../../storage/repository';

export type Control =
  | { type: 'stepKey'; by: -1 | 1 }
  | { type: 'stepBpm'; by: -1 | 1 }
  | { type: 'typeBpm'; text: string }
  | { type: 'toggleMelody' }
  | { type: 'toggle'; channel: number; which: 'mute' | 'solo' }
  | { type: 'setLevel'; channel: number; level: keyof ChannelLevels; value: number }
  | { type: 'setNote'; note: string };

/** Files hold tempos such as 119.99; the field shows tenths. */
export const shownBpm = (bpm: number) => Math.round(bpm * 10) / 10;

/** Coming back to the song's own figure gives its exact tempo again. */
function chosenBpm(bpm: number, songBpm: number) {
  if (shownBpm(bpm) === shownBpm(songBpm)) return songBpm;
  return Math.max(MIN_BPM, Math.min(MAX_BPM, shownBpm(bpm)));
}

function changeStrip(mixer: ChannelMix[], channel: number, change: (mix: ChannelMix) => object) {
  const untouched = { channel, mute: false, solo: false };
  const before = mixer.find(mix => mix.channel === channel) ?? untouched;
  const after = { ...before, ...change(before) };
  const others = mixer.filter(mix => mix !== before);
  const isUntouched = JSON.stringify(after) === JSON.stringify(untouched);
  return isUntouched ? others : [...others, after].sort((a, b) => a.channel - b.channel);
}

/** What a touch of one of the Player's controls changes. */
export function controlsReducer(
  settings: EntrySettings,
  control: Control,
  songBpm: number,
): Partial<EntrySettings> {
  switch (control.type) {
    case 'stepKey': {
      const keyOffset = settings.keyOffset + control.by;
      return Math.abs(keyOffset) > KEY_LIMIT ? {} : { keyOffset };
    }
    case 'stepBpm': {
      const whole = (control.by > 0 ? Math.floor : Math.ceil)(shownBpm(settings.bpm));
      const bpm = chosenBpm(whole + control.by, songBpm);
      // A file written past the limits must not move against the button.
      return Math.sign(bpm - settings.bpm) === control.by ? { bpm } : {};
    }
    case 'typeBpm': {
      const text = control.text.trim().replace(',', '.');
      return /^\d+\.?\d*$/.test(text) ? { bpm: chosenBpm(Number(text), songBpm) } : {};
    }
    case 'toggleMelody':
      return { melodyMuted: !settings.melodyMuted };
    case 'toggle': {
      const { channel, which } = control;
      return { mixer: changeStrip(settings.mixer, channel, mix => ({ [which]: !mix[which] })) };
    }
    case 'setLevel': {
      const { channel, level, value } = control;
      return { mixer: changeStrip(settings.mixer, channel, () => ({ [level]: value })) };
    }
    case 'setNote':
      return { note: control.note };
  }
}
