import { useSyncExternalStore } from 'react';
import type { Observed } from '../tasks/observable';

export function useObserved<Value>(observed: Observed<Value>): Value {
  return useSyncExternalStore(observed.subscribe, observed.get);
}
