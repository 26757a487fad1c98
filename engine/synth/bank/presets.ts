import type { Patch } from '../../playback/channelState';
import type { Bank, Preset, Range, Region } from './types';

/** A bank whose missing instruments come from another, so that a piano bank still has drums. */
export function backedBy(bank: Bank, fallback: Bank): Bank {
  const covers = (own: Preset, other: Preset) =>
    own.drums === other.drums && (own.drums || own.program === other.program);
  const missing = fallback.presets.filter(other => !bank.presets.some(own => covers(own, other)));
  return { presets: [...bank.presets, ...missing] };
}

/** The nearest thing to a patch that the bank has. Programs come in families of eight. */
export function presetFor({ presets }: Bank, { drums, bank, program }: Patch): Preset {
  const ofKind = presets.filter(preset => preset.drums === drums);
  const wishes: ((preset: Preset) => boolean)[] = [
    preset => preset.program === program && preset.bank === bank,
    preset => preset.program === program && preset.bank === 0,
    preset => preset.program === program,
    preset => preset.program === (program & ~7) && preset.bank === 0,
    preset => preset.program >> 3 === program >> 3,
    preset => preset.program === 0,
    () => true,
  ];
  const plays = (preset: Preset) => preset.regions().length > 0;
  for (const wish of wishes) {
    const found = ofKind.find(preset => wish(preset) && plays(preset));
    if (found) return found;
  }
  // A bank with nothing to play is refused when it is opened.
  return presets.find(plays)!;
}

const distance = ({ low, high }: Range, value: number) => Math.max(low - value, value - high, 0);
export const includes = ({ low, high }: Range, value: number) => value >= low && value <= high;

/** KEY can push a note off an instrument's range, so a melodic key takes the nearest zones. */
export function regionsAtKey(preset: Preset, key: number): Region[] {
  const regions = preset.regions();
  const inRange = regions.filter(region => includes(region.keys, key));
  if (inRange.length > 0 || preset.drums) return inRange;
  const nearest = regions.reduce((least, { keys }) => Math.min(least, distance(keys, key)), 128);
  return regions.filter(region => distance(region.keys, key) === nearest);
}
