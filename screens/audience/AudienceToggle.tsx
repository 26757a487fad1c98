import { useState } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { Dialog } from '../../controls/Dialog';
import { useAudience } from '../../state/audience';

interface Props {
  grow?: number;
  style?: StyleProp<ViewStyle>;
}

/** Turns the audience's screen on and off. With no display it is greyed, and a tap says why. */
export function AudienceToggle({ grow = 0, style }: Props) {
  const { available, enabled, toggle, hint, openDisplay } = useAudience();
  const [showsHint, setShowsHint] = useState(false);
  const closeHint = () => setShowsHint(false);
  const openWindow = openDisplay && {
    text: 'Open window',
    onPress() {
      closeHint();
      openDisplay();
    },
  };

  return (
    <>
      <View style={[styles.slot, grow > 0 && { flex: grow }, style]}>
        <Button
          icon="television"
          label="Second screen"
          on={available && enabled}
          disabled={!available}
          style={styles.button}
          onPress={toggle}
        />
        {!available && (
          <Pressable
            role="button"
            aria-label="No display is connected"
            style={StyleSheet.absoluteFill}
            onPress={() => setShowsHint(true)}
          />
        )}
      </View>
      {showsHint && (
        <Dialog
          title="No display is connected"
          action={openWindow}
          cancelText="Close"
          onCancel={closeHint}
        >
          <Caption style={styles.hint}>{hint}</Caption>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slot: { margin: 4, minWidth: 44 },
  button: { margin: 0, minWidth: 0, flexGrow: 1 },
  hint: { margin: 4 },
});
