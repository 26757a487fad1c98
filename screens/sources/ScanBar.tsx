import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { counted, grouped } from '../../controls/counted';
import { usePalette } from '../../controls/palette';
import { useScanProgress } from '../../state/sources';

export function ScanBar() {
  const palette = usePalette();
  const progress = useScanProgress();
  if (!progress) return null;
  const { found, parsed, waitingForStop } = progress;
  const text = waitingForStop
    ? `${counted(found - parsed, 'large file')} will be read when the song stops`
    : `Scanning: ${grouped(parsed)} of ${counted(found, 'file')}`;
  return (
    <View
      role="progressbar"
      aria-label="Scan"
      aria-valuemin={0}
      aria-valuemax={found}
      aria-valuenow={parsed}
      style={styles.bar}
    >
      <Caption kind="detail" tone="muted">
        {text}
      </Caption>
      <View style={[styles.track, { backgroundColor: `${palette.muted}66` }]}>
        <View style={{ flex: parsed / Math.max(found, 1), backgroundColor: palette.accent }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { margin: 4, gap: 4 },
  track: { height: 4, flexDirection: 'row' },
});
