import type { PedalAction } from '../storage/settings';
import type { MidiAccess } from './midiAccess';
import { Observable, type Observed } from './observable';
import { stampReader, type PedalControl } from './pedalStamps';
import type { LiveSettings } from './settings';

export interface Pedal {
  /** The action that the next stamp will be given to. */
  learning: Observed<PedalAction | null>;
  learn(action: PedalAction): Promise<void>;
  stopLearning(): void;
  forget(action: PedalAction): void;
  onAction(listener: (action: PedalAction) => void): () => void;
}

const BANK_SELECTS = [0, 32];

/** A foot controller sends these ahead of each program change, the same for all of its switches. */
const isBankSelect = ({ controlType, number }: PedalControl) =>
  controlType === 'cc' && BANK_SELECTS.includes(number);

const isSameControl = (one: PedalControl, other: PedalControl) =>
  one.controlType === other.controlType && one.number === other.number;

export function openPedal(access: MidiAccess, settings: LiveSettings): Pedal {
  const learning = new Observable<PedalAction | null>(null);
  const listeners = new Set<(action: PedalAction) => void>();
  const bindingsBut = (action: PedalAction) =>
    settings.get().pedalMap.filter(binding => binding.action !== action);

  function teach(action: PedalAction, control: PedalControl) {
    if (isBankSelect(control)) return;
    const others = bindingsBut(action).filter(binding => !isSameControl(binding, control));
    void settings.update({ pedalMap: [...others, { ...control, action }] });
    learning.set(null);
  }

  access.onMessage(
    stampReader(control => {
      const action = learning.get();
      if (action) return teach(action, control);
      const bound = settings.get().pedalMap.find(binding => isSameControl(binding, control));
      if (bound) listeners.forEach(listener => listener(bound.action));
    }),
  );

  return {
    learning,
    async learn(action) {
      learning.set(action);
      if (!(await access.request())) learning.set(null);
    },
    stopLearning: () => learning.set(null),
    forget: action => settings.update({ pedalMap: bindingsBut(action) }),
    onAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
