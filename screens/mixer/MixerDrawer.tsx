import { FlatList, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { TextField } from '../../controls/TextField';
import { fileChannels } from '../../engine/playback/fileChannels';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { MAX_NOTE_LENGTH } from '../../state/setLists';
import { ChannelStrip } from './ChannelStrip';

export function MixerDrawer({ onClose }: { onClose(): void }) {
  const gig = useGig();
  const palette = usePalette();
  const song = useCurrent(current => current.song);
  const midi = useCurrent(current => current.midi);
  const canSave = useCurrent(current => current.canSave);
  const isUnsaved = useCurrent(current => current.isUnsaved);
  const note = useCurrent(current => current.settings.note);
  const mixer = useCurrent(current => current.settings.mixer);

  const heading = canSave ? (
    <TextField
      label="Note"
      value={note}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      onChangeText={text => gig.control({ type: 'setNote', note: text })}
    />
  ) : (
    <Caption kind="detail" tone="muted" style={styles.hint}>
      To keep key, tempo and mix, open the song from a set list.
    </Caption>
  );

  return (
    <>
      <FlatList
        data={fileChannels(midi)}
        keyExtractor={({ channel }) => String(channel)}
        initialNumToRender={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={heading}
        renderItem={({ item }) => (
          <ChannelStrip
            file={item}
            mix={mixer.find(mix => mix.channel === item.channel)}
            isMelody={item.channel === song.melodyChannel}
            followsWords={item.channel === song.wordsChannel}
          />
        )}
      />
      {canSave && (
        <View style={[styles.list, { backgroundColor: palette.surface }]}>
          <ButtonRow>
            <Button
              text="Save to set-list entry"
              disabled={!isUnsaved}
              grow={5}
              onPress={gig.saveEntry}
            />
            <Button
              text="Cancel"
              tone="danger"
              disabled={!isUnsaved}
              grow={2}
              onPress={() => {
                gig.discardEdits();
                onClose();
              }}
            />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 4 }, hint: { margin: 4 } });
