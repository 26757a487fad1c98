import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { grouped } from '../../controls/counted';
import type { Refusal } from '../../state/sources';

const MOST_SHOWN = 200;

/** Files that were not added, each with its cause. */
export function Refusals({ refusals }: { refusals: Refusal[] }) {
  return (
    <View style={styles.list}>
      {refusals.slice(0, MOST_SHOWN).map(({ path, refusal }, index) => (
        <View key={index} testID="refusal">
          <Caption kind="detail">{path || 'The top folder'}</Caption>
          <Caption kind="detail" tone="muted">
            {refusal}
          </Caption>
        </View>
      ))}
      {refusals.length > MOST_SHOWN && (
        <Caption kind="detail">{`And ${grouped(refusals.length - MOST_SHOWN)} more.`}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { margin: 4, gap: 8 } });
