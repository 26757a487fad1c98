import { DrumTracker, resetModeOf } from '../midi/drums';
import type { MidiSong, TimedEvent } from '../midi/types';
import { CC, CHANNELS, ChannelState, RESTING_MASTER, restingSound } from './channelState';
import type { ChannelSound, MasterSettings, Patch } from './channelState';
import { Keyboard, type ScoreNote } from './keyboard';

export type { ScoreNote };

/** A program change, controller, bend, aftertouch or SysEx. */
export interface Message {
  kind: 'message';
  ms: number;
  event: TimedEvent;
  /** The new sound of each channel that it changes. */
  sounds: readonly ChannelSound[];
}

export type Cue = ScoreNote | Message;

/** A song as playback needs it: one list in order of time, with no state left to work out. */
export interface Score {
  cues: Cue[];
  /** The channels (0 to 15) that have notes. */
  channels: number[];
}

const scores = new WeakMap<MidiSong, Score>();

export function scoreOf(midi: MidiSong): Score {
  let score = scores.get(midi);
  if (!score) scores.set(midi, (score = new ScoreWriter(midi).score));
  return score;
}

/** Every channel's sound once the first `count` cues have been played. */
export function soundsAfter({ cues }: Score, count: number): ChannelSound[] {
  const sounds = CHANNELS.map(restingSound);
  for (let i = 0; i < count; i++) {
    const cue = cues[i]!;
    if (cue.kind === 'message') for (const sound of cue.sounds) sounds[sound.channel] = sound;
  }
  return sounds;
}

const NO_SOUNDS: readonly ChannelSound[] = [];
const freshStates = () => CHANNELS.map(channel => new ChannelState(channel));
const DEVICE_CONTROLS: Partial<Record<number, keyof MasterSettings>> = {
  1: 'volume',
  3: 'fineTuning',
  4: 'coarseTuning',
};
const deviceControlOf = (data: ArrayLike<number>) =>
  data[0] === 0x7f && data[2] === 0x04 && data.length > 5 ? DEVICE_CONTROLS[data[3]!] : undefined;

class ScoreWriter {
  readonly score: Score;
  private readonly drums = new DrumTracker();
  private readonly keyboards: Keyboard[];
  private states = freshStates();
  private patches: (Patch | undefined)[] = [];
  private master = RESTING_MASTER;

  constructor(private readonly midi: MidiSong) {
    this.score = { cues: [], channels: CHANNELS.filter(channel => midi.notes[channel]!.length) };
    const { events, unpaired } = playableEvents(midi);
    this.keyboards = unpaired.map(counts => new Keyboard(counts));
    let tick = 0;
    let ms = 0;
    for (let i = 0; i < events.length; i++) {
      const event = events[i]!;
      if (event.tick !== tick) ms = midi.tempo.msAt((tick = event.tick));
      this.write(event, ms);
    }
  }

  private write(event: TimedEvent, ms: number): void {
    if (event.type === 'noteOn') {
      const { channel, noteNumber: pitch, velocity } = event;
      const endMs = Math.max(ms, this.midi.durationMs);
      const patch = this.patchOf(channel);
      // prettier-ignore
      const note: ScoreNote = { kind: 'note', ms, keyUpMs: endMs, releaseMs: endMs, channel, pitch, velocity, patch };
      this.keyboards[channel]!.press(note);
      this.score.cues.push(note);
    } else if (event.type === 'noteOff') {
      const { channel } = event;
      this.keyboards[channel]!.lift(event.noteNumber, ms, this.states[channel]!.sustain);
    } else {
      this.drums.feed(event);
      this.score.cues.push({ kind: 'message', ms, event, sounds: this.follow(event, ms) });
    }
  }

  private follow(event: TimedEvent, ms: number): readonly ChannelSound[] {
    if (event.type === 'sysEx') return this.followSysEx(event.data, ms);
    if (!('channel' in event)) return NO_SOUNDS;
    const state = this.states[event.channel]!;
    const keyboard = this.keyboards[event.channel]!;
    const changed = state.feed(event);
    if (event.type === 'programChange') this.patches[event.channel] = undefined;
    if (event.type === 'controller') {
      const allSoundOff = event.controllerType === CC.allSoundOff;
      // The mode messages that follow All Notes Off imply it.
      if (allSoundOff || event.controllerType >= CC.allNotesOff) keyboard.liftAll(ms, true);
      if (allSoundOff || !state.sustain) keyboard.liftPedal(ms);
    }
    return changed ? [state.sound(this.master)] : NO_SOUNDS;
  }

  private followSysEx(data: ArrayLike<number>, ms: number): readonly ChannelSound[] {
    this.patches = [];
    const setting = deviceControlOf(data);
    if (resetModeOf(data)) {
      this.states = freshStates();
      this.master = RESTING_MASTER;
      for (const keyboard of this.keyboards) keyboard.liftPedal(ms);
    } else if (setting) {
      this.master = { ...this.master, [setting]: ((data[5]! & 0x7f) << 7) | (data[4]! & 0x7f) };
    } else {
      return NO_SOUNDS;
    }
    return this.states.map(state => state.sound(this.master));
  }

  private patchOf(channel: number): Patch {
    const { bank, program } = this.states[channel]!;
    return (this.patches[channel] ??= { drums: this.drums.isDrums(channel), bank, program });
  }
}

/** Above any index that a file within the limits can have. */
const INDEX_SPAN = 2 ** 21;

/** All tracks merged, without meta events. Those on one tick keep the file's order. */
function playableEvents({ tracks, endTick }: MidiSong) {
  const unsorted: TimedEvent[] = [];
  const unpaired = CHANNELS.map(() => new Array<number>(128).fill(0));
  for (const track of tracks) {
    for (let i = 0; i < track.length; i++) {
      const event = track[i]!;
      if ('meta' in event || event.tick > endTick) continue;
      if (event.type === 'noteOn' || event.type === 'noteOff') {
        const counts = unpaired[event.channel]!;
        if (event.type === 'noteOn') counts[event.noteNumber]!++;
        else if (counts[event.noteNumber]! > 0) counts[event.noteNumber]!--;
      }
      unsorted.push(event);
    }
  }
  if (tracks.length === 1) return { events: unsorted, unpaired };
  // Sorting numbers needs no comparator, which is what costs time in Hermes.
  const order = new Float64Array(unsorted.length);
  for (let i = 0; i < order.length; i++) order[i] = unsorted[i]!.tick * INDEX_SPAN + i;
  order.sort();
  return { events: unsorted.map((_, i) => unsorted[order[i]! % INDEX_SPAN]!), unpaired };
}
