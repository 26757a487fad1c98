import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typeScale';

const PADDING = 16;

/** The height of a `ListRow` whose text is `textHeight` tall at the system's usual text size. */
export function useRowHeight(textHeight: number) {
  const { fontScale } = useWindowDimensions();
  return PADDING + Math.ceil(textHeight * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
}
