import type { ByteRanges } from '../engine/synth/bank/types';

export interface PickedBank {
  name: string;
  size: number;
  copyTo(path: string): Promise<void>;
}

/** Where SoundFonts are kept. Paths are relative to the app's own bank folder. */
export interface BankStore {
  openBuiltIn(): Promise<ByteRanges>;
  open(path: string): Promise<ByteRanges>;
  /** Null if the user cancels. */
  pick(): Promise<PickedBank | null>;
  /** Deletes every imported bank but this one. */
  keepOnly(path: string | null): Promise<void>;
}
