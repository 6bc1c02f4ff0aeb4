import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { findUpload, type Upload } from '../../lib/live/uploadQueue';
import type { ColorRole } from '../../lib/palette';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

const MARKS: Record<Upload['status'], { icon: IconName; text: string; color: ColorRole }> = {
  uploaded: { icon: 'radio-outline', text: 'Live', color: 'won' },
  queued: { icon: 'cloud-upload-outline', text: 'Waiting to upload', color: 'muted' },
  refused: { icon: 'cloud-offline-outline', text: 'Not live: see Settings', color: 'lost' },
};

export function UploadMark({ roundId }: { roundId: string }): ReactElement | null {
  const status = useDeferredValue(
    useStore(useApp().uploads.store, (state) => findUpload(state, roundId)?.status),
  );
  if (!status) return null;
  const { icon, text, color } = MARKS[status];
  return (
    <Row style={styles.mark}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { justifyContent: 'center', marginVertical: -4 } });
