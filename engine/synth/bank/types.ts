/** A file that can be read in parts, since a bank may be far too large to hold. */
export interface ByteRanges {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A run of 16-bit frames in a bank's file. Zones that play the same run share one. */
export interface Clip {
  file: ByteRanges;
  byteOffset: number;
  frames: number;
  /** The loop runs from here to the last frame. */
  loopStart: number | null;
}

export interface Modulator {
  source: number;
  target: number;
  amount: number;
  amountSource: number;
  transform: number;
}

/** A preset zone and an instrument zone together: what one voice plays. */
export interface Region {
  keys: Range;
  velocities: Range;
  /** By SoundFont generator number. */
  generators: number[];
  modulators: Modulator[];
  clip: Clip;
  sampleRate: number;
  rootKey: number;
  correctionCents: number;
}

export interface Range {
  low: number;
  high: number;
}

export interface Preset {
  drums: boolean;
  bank: number;
  program: number;
  /** Worked out on first use. */
  regions(): Region[];
}

export interface Bank {
  presets: Preset[];
}
