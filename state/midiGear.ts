import { useServices } from './services';
import { useObserved } from './useObserved';

export function useMidiOutput() {
  const { access, current, choose } = useServices().midiOutput;
  return {
    /** Null until there is access to MIDI. */
    ports: useObserved(access.outputs),
    refusal: useObserved(access.refusal),
    isExternal: useObserved(current) !== null,
    requestAccess: access.request,
    choose,
  };
}

export function usePedal() {
  const { pedal } = useServices();
  return { ...pedal, learning: useObserved(pedal.learning) };
}
