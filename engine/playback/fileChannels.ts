import type { MidiSong } from '../midi/types';
import { CHANNELS, restingSound, type ChannelSound, type Patch } from './channelState';
import { instrumentName } from './instrumentNames';
import type { ChannelLevels } from './performance';
import { scoreOf } from './score';

export const DEFAULT_LEVELS: ChannelLevels = { volume: 100, pan: 0, reverb: 40, chorus: 0 };

/** A channel that starts below this share of its loudest is fading in. */
const FADE_IN = 0.25;

/** What a mixer strip shows before the user touches it. */
export interface FileChannel {
  /** 1 to 16. */
  channel: number;
  instrument: string;
  hasNotes: boolean;
  levels: ChannelLevels;
}

const known = new WeakMap<MidiSong, FileChannel[]>();

/** The sixteen channels as they stand at their first notes. */
export function fileChannels(midi: MidiSong): FileChannel[] {
  let channels = known.get(midi);
  if (!channels) known.set(midi, (channels = describeChannels(midi)));
  return channels;
}

function describeChannels(midi: MidiSong): FileChannel[] {
  const sounds = CHANNELS.map(restingSound);
  const entries: { patch: Patch; sound: ChannelSound; loudest: number }[] = [];
  for (const cue of scoreOf(midi).cues) {
    if (cue.kind === 'message') {
      for (const sound of cue.sounds) sounds[sound.channel] = sound;
    } else {
      const sound = sounds[cue.channel]!;
      const entry = (entries[cue.channel] ??= { patch: cue.patch, sound, loudest: 0 });
      entry.loudest = Math.max(entry.loudest, sound.levels.volume ?? DEFAULT_LEVELS.volume);
    }
  }
  return CHANNELS.map(channel => {
    const entry = entries[channel];
    const levels = { ...DEFAULT_LEVELS, ...(entry?.sound ?? sounds[channel]!).levels };
    // The file's moves are scaled against this volume, so the foot of a fade would be useless.
    if (entry && levels.volume < entry.loudest * FADE_IN) levels.volume = entry.loudest;
    const patch = entry?.patch ?? { drums: midi.drums[channel]!, bank: 0, program: 0 };
    return { channel: channel + 1, instrument: instrumentName(patch), hasNotes: !!entry, levels };
  });
}
