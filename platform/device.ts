import { Dimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;

export function isTablet() {
  const { width, height } = Dimensions.get('window');
  return Math.min(width, height) >= TABLET_SHORT_SIDE;
}
