import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How many rows the controls take, and whether the rest of them fold away behind a button. */
export type Arrangement =
  'oneRow' | 'oneRowFolded' | 'shortRowFolded' | 'twoRows' | 'threeRows' | 'threeRowsFolded';

const SHEET_SHARE = 0.55;
/** Three rows, the view switcher, the entry's footer and the tab bar. */
const FULL_HEIGHT = 288;

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (width > height && height < 500) return width < 700 ? 'shortRowFolded' : 'oneRowFolded';
  if (width >= 1000) return 'oneRow';
  if (width >= 700) return 'twoRows';
  const spare = height * (1 - SHEET_SHARE) - insets.top - insets.bottom;
  return spare >= FULL_HEIGHT ? 'threeRows' : 'threeRowsFolded';
}
