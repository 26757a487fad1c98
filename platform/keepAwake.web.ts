/// <reference lib="dom" />
import { useEffect } from 'react';

export function useKeepAwake() {
  useEffect(() => {
    let lock: WakeLockSentinel | undefined;
    // A browser lets go whenever the page is hidden, and may refuse to save the battery.
    const hold = async () => {
      lock = await navigator.wakeLock.request('screen').catch(() => undefined);
    };
    void hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
      document.removeEventListener('visibilitychange', hold);
      void lock?.release();
    };
  }, []);
}
