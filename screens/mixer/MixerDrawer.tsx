import { FlatList, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { TextField } from '../../controls/TextField';
import { fileChannels } from '../../engine/playback/fileChannels';
import { useGig, type CurrentSong } from '../../state/gig/GigContext';
import { MAX_NOTE_LENGTH } from '../../state/setLists';
import { ChannelStrip } from './ChannelStrip';

export function MixerDrawer({ current, onClose }: { current: CurrentSong; onClose(): void }) {
  const gig = useGig();
  const palette = usePalette();
  const { song, midi, settings, canSave, isUnsaved } = current;

  const heading = canSave ? (
    <TextField
      label="Note"
      value={settings.note}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      onChangeText={note => gig.control({ type: 'setNote', note })}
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
            mix={settings.mixer.find(mix => mix.channel === item.channel)}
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
