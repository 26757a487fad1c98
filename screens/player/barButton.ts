import type { ViewStyle } from 'react-native';

/** Tighter than elsewhere: six buttons must fit a 320-point phone, and height is the sheet's. */
export const barButton: ViewStyle = { margin: 2, paddingHorizontal: 0 };
