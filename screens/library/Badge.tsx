import { StyleSheet } from 'react-native';
import { Caption } from '../../controls/Caption';
import { usePalette, type Palette } from '../../controls/palette';

export function Badge({ text, tone = 'muted' }: { text: string; tone?: keyof Palette }) {
  const borderColor = usePalette()[tone];
  return (
    <Caption kind="detail" tone={tone} numberOfLines={1} style={[styles.badge, { borderColor }]}>
      {text}
    </Caption>
  );
}

export const MissingBadge = () => <Badge text="file not found" tone="danger" />;

/** How a song whose source is offline is greyed out. */
export const OFFLINE_OPACITY = 0.45;

const styles = StyleSheet.create({
  badge: { flexShrink: 0, fontSize: 13, paddingHorizontal: 3, borderWidth: 1, borderRadius: 4 },
});
