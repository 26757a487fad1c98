import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Caption } from './Caption';
import { usePalette } from './palette';
import { MAX_FONT_SCALE, TYPE_SCALE } from './typeScale';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, style, ...props }: Props) {
  const palette = usePalette();
  const borderColor = error ? palette.danger : palette.muted;
  return (
    <View style={styles.field}>
      <Caption kind="label" tone="muted">
        {label}
      </Caption>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[TYPE_SCALE.body, styles.input, { color: palette.ink, borderColor }, style]}
        {...props}
      />
      {error ? (
        <Caption kind="detail" tone="danger" role="alert">
          {error}
        </Caption>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { margin: 4, gap: 4 },
  input: { minHeight: 48, padding: 8, borderWidth: 1, borderRadius: 4 },
});
