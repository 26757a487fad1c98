import type { MidiEvent } from 'midi-file';
import type { ChannelLevels } from './performance';

export const CHANNELS = Array.from({ length: 16 }, (_, channel) => channel);

export const CC = {
  bank: 0,
  modulation: 1,
  dataEntry: 6,
  volume: 7,
  pan: 10,
  expression: 11,
  bankFine: 32,
  dataEntryFine: 38,
  sustain: 64,
  reverb: 91,
  chorus: 93,
  dataIncrement: 96,
  nrpnFine: 98,
  nrpn: 99,
  rpnFine: 100,
  rpn: 101,
  allSoundOff: 120,
  resetControllers: 121,
  allNotesOff: 123,
} as const;

export const CENTRE = 64;
export const DEFAULT_BEND_RANGE = 2;
/** Three octaves, for bend and tuning together. */
const MAX_CENTS = 3600;
const NO_PARAMETER = 0x3fff;
const RPN = { bendRange: 0, fineTuning: 1, coarseTuning: 2 };

export const LEVEL_NAMES = ['volume', 'pan', 'reverb', 'chorus'] as const;
export const levelNameOf = (controller: number) =>
  LEVEL_NAMES.find(name => CC[name] === controller);

export interface Patch {
  drums: boolean;
  bank: number;
  program: number;
}

/** What the file asks of a channel (0 to 15) at one moment. */
export interface ChannelSound {
  channel: number;
  /** Only those that the file has set since its last reset. */
  levels: Partial<ChannelLevels>;
  /** Expression times master volume, from 0 to 1. */
  expression: number;
  /** Pitch bend and tuning together. */
  cents: number;
  /** From 0 to 1. */
  modulation: number;
}

/** What SysEx sets for all channels at once, as fourteen-bit values. */
export const RESTING_MASTER = {
  volume: 0x3fff,
  fineTuning: CENTRE << 7,
  coarseTuning: CENTRE << 7,
};
export type MasterSettings = typeof RESTING_MASTER;

/** In semitones. */
const tuning = (fine: number, coarse: number) => fine / 8192 - 1 + (coarse >> 7) - CENTRE;

export const restingSound = (channel: number) => new ChannelState(channel).sound(RESTING_MASTER);

/** Follows one channel's programs and controllers, as General MIDI defines them. */
export class ChannelState {
  bank = 0;
  program = 0;
  sustain = false;
  private selectedBank = 0;
  private levels: Partial<ChannelLevels> = {};
  private expression = 127;
  private modulation = 0;
  private bend = 0;
  private parameter = NO_PARAMETER;
  /** Fourteen-bit values, by registered parameter number. */
  private readonly parameters = [DEFAULT_BEND_RANGE << 7, CENTRE << 7, CENTRE << 7];

  constructor(private readonly channel: number) {}

  /** Returns whether the event bears on `sound()`. */
  feed(event: MidiEvent): boolean {
    if (event.type === 'controller') return this.control(event.controllerType, event.value);
    if (event.type === 'pitchBend') {
      this.bend = event.value / 8192;
      return true;
    }
    if (event.type === 'programChange') {
      this.bank = this.selectedBank;
      this.program = event.programNumber;
    }
    return false;
  }

  sound(master: MasterSettings): ChannelSound {
    const range = this.parameters[RPN.bendRange]!;
    const semitones =
      this.bend * ((range >> 7) + (range & 0x7f) / 100) +
      tuning(this.parameters[RPN.fineTuning]!, this.parameters[RPN.coarseTuning]!) +
      tuning(master.fineTuning, master.coarseTuning);
    return {
      channel: this.channel,
      levels: this.levels,
      expression: (this.expression / 127) * ((master.volume >> 7) / 127),
      cents: Math.max(-MAX_CENTS, Math.min(semitones * 100, MAX_CENTS)),
      modulation: this.modulation / 127,
    };
  }

  private control(controller: number, value: number): boolean {
    switch (controller) {
      case CC.expression:
        this.expression = value;
        return true;
      case CC.modulation:
        this.modulation = value;
        return true;
      case CC.sustain:
        this.sustain = value >= CENTRE;
        return false;
      case CC.bank:
        this.selectedBank = value;
        return false;
      case CC.rpn:
        this.parameter = (value << 7) | (this.parameter & 0x7f);
        return false;
      case CC.rpnFine:
        this.parameter = (this.parameter & ~0x7f) | value;
        return false;
      case CC.nrpn:
      case CC.nrpnFine:
        this.parameter = NO_PARAMETER;
        return false;
      case CC.dataEntry:
      case CC.dataEntryFine:
        return this.enterData(controller, value);
      case CC.resetControllers:
        this.expression = 127;
        this.modulation = this.bend = 0;
        this.sustain = false;
        this.parameter = NO_PARAMETER;
        return true;
      default:
        return this.setLevel(controller, value);
    }
  }

  private enterData(controller: number, value: number): boolean {
    const old = this.parameters[this.parameter];
    if (old === undefined) return false;
    this.parameters[this.parameter] =
      controller === CC.dataEntry ? value << 7 : (old & ~0x7f) | value;
    return true;
  }

  private setLevel(controller: number, value: number): boolean {
    const name = levelNameOf(controller);
    if (name) this.levels = { ...this.levels, [name]: name === 'pan' ? value - CENTRE : value };
    return name !== undefined;
  }
}
