import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../controls/palette';
import { Stepper } from '../../controls/Stepper';
import { MAX_FONT_SCALE, TYPE_SCALE } from '../../controls/typeScale';
import { shownBpm } from '../../state/gig/controlsReducer';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { useIsPlaying } from '../../state/player';
import { barButton } from './barButton';

export function BpmControl() {
  const gig = useGig();
  const palette = usePalette();
  const bpm = useCurrent(current => current.settings.bpm);
  const isPlaying = useIsPlaying();
  const [typed, setTyped] = useState<string | null>(null);

  function takeTyped() {
    if (typed !== null) gig.control({ type: 'typeBpm', text: typed });
    setTyped(null);
  }

  // On a phone the field keeps the focus through a tap on Play, and through Android's Back.
  useEffect(() => {
    if (isPlaying) Keyboard.dismiss();
  }, [isPlaying]);
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', takeTyped);
    return () => hiding.remove();
  });

  return (
    <Stepper
      name="Tempo"
      heading="BPM"
      buttonStyle={barButton}
      onStep={by => {
        takeTyped();
        gig.control({ type: 'stepBpm', by });
      }}
    >
      <TextInput
        aria-label="BPM"
        value={typed ?? String(shownBpm(bpm))}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        disableFullscreenUI
        maxLength={8}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        hitSlop={{ top: 20, bottom: 4 }}
        style={[TYPE_SCALE.button, styles.field, { color: palette.ink }]}
        onChangeText={setTyped}
        onBlur={takeTyped}
      />
    </Stepper>
  );
}

const styles = StyleSheet.create({ field: { width: '100%', padding: 0, textAlign: 'center' } });
