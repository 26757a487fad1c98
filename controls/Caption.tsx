import { Text, type TextProps } from 'react-native';
import { usePalette, type Palette } from './palette';
import { MAX_FONT_SCALE, TYPE_SCALE } from './typeScale';

interface Props extends TextProps {
  kind?: keyof typeof TYPE_SCALE;
  tone?: keyof Palette;
}

/** Text in the app's type scale and palette. */
export function Caption({ kind = 'body', tone = 'ink', style, ...props }: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPE_SCALE[kind], { color }, style]}
      {...props}
    />
  );
}
