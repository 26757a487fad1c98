import { useCallback } from 'react';
import type { SourceSummary } from '../storage/sources';
import { useLibrary, useStored } from './library';
import { useObserved } from './useObserved';

export type { Refusal } from '../storage/files';
export type { SourceSummary } from '../storage/sources';

export const useSourceActions = () => useLibrary().sources;

/** A source counts as scanning for as long as it is worked on, the wait for its answer included. */
export function useSources(): SourceSummary[] {
  const { summaries, busy } = useSourceActions();
  const working = useObserved(busy);
  return (useStored(summaries) ?? []).map(source => ({
    ...source,
    status: working.includes(source.id) ? 'scanning' : source.offlineCause ? 'unreachable' : 'ok',
  }));
}

export const useScanProgress = () => useObserved(useSourceActions().progress);

export const useRefusedPicks = () => useObserved(useSourceActions().refusedPicks);

export function useRefusals(sourceId: string) {
  const { refusals } = useSourceActions();
  return useStored(useCallback(() => refusals(sourceId), [refusals, sourceId]));
}

export function useRemovalCost(sourceId: string) {
  const { removalCost } = useSourceActions();
  return useStored(useCallback(() => removalCost(sourceId), [removalCost, sourceId]));
}
