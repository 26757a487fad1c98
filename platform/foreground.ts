import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

/** Calls back each time that the user returns to the app. */
export function onForeground(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => watch.remove();
}
