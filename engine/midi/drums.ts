import type { MidiEvent } from 'midi-file';
import { startsWith } from './bytes';

const GM_DRUM_CHANNEL = 9;
const BANK_SELECT = 0;
const GM2_DRUM_BANK = 120;
/** Effect kits and drum kits. Outside XG, these banks hold Roland's melodic sounds. */
const XG_DRUM_BANKS = [126, 127];
/** GS numbers its parts with the drums first. */
const GS_PART_CHANNELS = [9, 0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

/** Follows which channels (0 to 15) hold drums, as a song's events are fed to it in order. */
export class DrumTracker {
  private isXg = false;
  private banks: number[] = [];
  private byBank: boolean[] = [];
  private byPartMode: boolean[] = [];

  isDrums(channel: number): boolean {
    return channel === GM_DRUM_CHANNEL || !!this.byPartMode[channel] || !!this.byBank[channel];
  }

  /** Back to a song's start. */
  reset(): void {
    this.isXg = false;
    this.banks = [];
    this.byBank = [];
    this.byPartMode = [];
  }

  feed(event: MidiEvent): void {
    if (event.type === 'controller' && event.controllerType === BANK_SELECT) {
      this.banks[event.channel] = event.value;
    } else if (event.type === 'programChange') {
      this.applyBank(event.channel);
    } else if (event.type === 'sysEx') {
      this.feedSysEx(event.data);
    }
  }

  private applyBank(channel: number): void {
    const bank = this.banks[channel] ?? 0;
    this.byBank[channel] = bank === GM2_DRUM_BANK || (this.isXg && XG_DRUM_BANKS.includes(bank));
  }

  private feedSysEx(data: ArrayLike<number>): void {
    const mode = resetModeOf(data);
    if (mode) {
      this.reset();
      this.isXg = mode === 'xg';
    } else if (isGs(data) && data[4] === 0x40 && data[5]! >> 4 === 1 && data[6] === 0x15) {
      this.byPartMode[GS_PART_CHANNELS[data[5]! & 0x0f]!] = data[7] !== 0;
    } else if (isXg(data) && data[3] === 0x08 && data[5] === 0x07) {
      this.byPartMode[data[4]!] = data[6] !== 0;
    }
  }
}

const isGs = (data: ArrayLike<number>) => data[0] === 0x41 && startsWith(data, [0x42, 0x12], 2);
const isXg = (data: ArrayLike<number>) => data[0] === 0x43 && data[2] === 0x4c;

/** The standard that a SysEx message (without its F0) resets a module to, if it is a reset. */
export function resetModeOf(data: ArrayLike<number>): 'gm' | 'gs' | 'xg' | null {
  if (data[0] === 0x7e && data[2] === 0x09) return 'gm';
  if (isGs(data) && (data[4] === 0x40 || data[4] === 0) && startsWith(data, [0, 0x7f], 5)) {
    return 'gs';
  }
  return isXg(data) && startsWith(data, [0, 0, 0x7e], 3) ? 'xg' : null;
}
