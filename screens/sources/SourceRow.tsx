import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { counted } from '../../controls/counted';
import { Dialog } from '../../controls/Dialog';
import { Icon } from '../../controls/Icon';
import { useRefusals, useSourceActions, type SourceSummary } from '../../state/sources';
import { Badge } from '../library/Badge';
import { Refusals } from './Refusals';
import { RemoveSource } from './RemoveSource';

const ICONS = {
  app_folder: 'cellphone',
  cloud: 'folder-outline',
  usb: 'usb-flash-drive-outline',
  smb: 'nas',
} as const;

const STATUS_TONES = { ok: 'active', unreachable: 'danger', scanning: 'warning' } as const;

export function SourceRow({ source }: { source: SourceSummary }) {
  const { id, kind, name, status, offlineCause, songCount, refusedCount } = source;
  const { rescan } = useSourceActions();
  const [dialog, setDialog] = useState<'refusals' | 'remove' | null>(null);
  const close = () => setDialog(null);
  return (
    <View testID="source-row" style={styles.row}>
      <View style={styles.about}>
        <View style={styles.heading}>
          <Icon name={ICONS[kind]} tone="accent" />
          <Caption kind="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Caption>
          <Badge text={status} tone={STATUS_TONES[status]} />
        </View>
        <Caption>{counted(songCount, 'song')}</Caption>
        {offlineCause !== null && (
          <Caption kind="detail" tone="danger">
            {offlineCause}
          </Caption>
        )}
      </View>
      {refusedCount > 0 && (
        <Button
          icon="alert-outline"
          text={`${counted(refusedCount, 'file')} not added`}
          tone="warning"
          onPress={() => setDialog('refusals')}
        />
      )}
      <ButtonRow>
        <Button text="Rescan" grow={1} busy={status === 'scanning'} onPress={() => rescan(id)} />
        <Button
          text="Remove"
          tone="danger"
          grow={1}
          disabled={kind === 'app_folder' && songCount === 0}
          onPress={() => setDialog('remove')}
        />
      </ButtonRow>
      {dialog === 'refusals' && <RefusalsDialog sourceId={id} onClose={close} />}
      {dialog === 'remove' && <RemoveSource source={source} onClose={close} />}
    </View>
  );
}

function RefusalsDialog({ sourceId, onClose }: { sourceId: string; onClose(): void }) {
  return (
    <Dialog title="Not added" cancelText="Close" onCancel={onClose}>
      <Refusals refusals={useRefusals(sourceId) ?? []} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  about: { margin: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
