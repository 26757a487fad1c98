import { CHANNELS, LEVEL_NAMES, type ChannelSound } from './channelState';
import { DEFAULT_LEVELS, type FileChannel } from './fileChannels';
import type { ChannelLevels, Performance } from './performance';

/** The user's say over one channel. */
export interface Strip {
  silent: boolean;
  touched: Partial<ChannelLevels>;
  /** The file's own volume, at which the slider started. */
  startVolume: number;
}

export const OPEN_STRIPS: readonly Strip[] = CHANNELS.map(() => ({
  silent: false,
  touched: {},
  startVolume: DEFAULT_LEVELS.volume,
}));

/** Sixteen strips, channel 1 first. `melodyChannel` is 1 to 16. Mute and MLD win over solo. */
export function stripsFor(
  { mixer, melodyMuted }: Performance,
  melodyChannel: number,
  channels: readonly FileChannel[],
): Strip[] {
  const anySolo = mixer.some(mix => mix.solo);
  return channels.map(({ channel, levels }) => {
    const mix = mixer.find(candidate => candidate.channel === channel);
    return {
      silent: !!mix?.mute || (melodyMuted && channel === melodyChannel) || (anySolo && !mix?.solo),
      touched: mix ?? {},
      startVolume: levels.volume,
    };
  });
}

export function isSameStrip(a: Strip, b: Strip): boolean {
  return (
    a.silent === b.silent &&
    a.startVolume === b.startVolume &&
    LEVEL_NAMES.every(name => a.touched[name] === b.touched[name])
  );
}

/** A touched level overrides the file's, except that the file's volume moves are scaled by it. */
export function mixedLevel(
  name: keyof ChannelLevels,
  { levels }: ChannelSound,
  { touched, startVolume }: Strip,
): number {
  const written = levels[name];
  const chosen = touched[name];
  if (chosen === undefined) return written ?? DEFAULT_LEVELS[name];
  if (name !== 'volume' || written === undefined || startVolume === 0) return chosen;
  return Math.min(127, Math.round((written * chosen) / startVolume));
}
