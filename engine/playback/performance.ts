export const KEY_LIMIT = 24;
export const MIN_BPM = 20;
export const MAX_BPM = 300;

/** Volume, reverb and chorus are 0 to 127; pan is −64 to 63. */
export interface ChannelLevels {
  volume: number;
  pan: number;
  reverb: number;
  chorus: number;
}

/** Only what the user touched: a level that is absent follows the file. */
export interface ChannelMix extends Partial<ChannelLevels> {
  /** 1 to 16. */
  channel: number;
  mute: boolean;
  solo: boolean;
}

/** How the musician wants a song played; what a set-list entry remembers. */
export interface Performance {
  keyOffset: number;
  bpm: number;
  melodyMuted: boolean;
  mixer: ChannelMix[];
}

/** One list for all, so that a view that watches the mix sees no change where there is none. */
const UNTOUCHED: ChannelMix[] = [];

export function asWritten(bpm: number): Performance {
  return { keyOffset: 0, bpm, melodyMuted: false, mixer: UNTOUCHED };
}
