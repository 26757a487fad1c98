import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const RETRY_MS = 500;

/**
 * iOS refuses a modal while another, or a picker, is up or on its way out. React Native never asks
 * again, and the unseen modal takes every touch. So it is made anew, by `attempt`, until it shows.
 */
export function usePresentation() {
  const [attempt, setAttempt] = useState(0);
  const [isSettled, setSettled] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [attempt, isSettled]);

  return { attempt, onShow: () => setSettled(true) };
}
