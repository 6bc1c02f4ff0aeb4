import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { findUpload } from '../../lib/live/uploadQueue';
import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Row, RowBody } from '../ui/Row';

interface ShareLinkItemProps {
  roundId: string;
  /** Called before leaving for Settings, so that the enclosing dialog can close. */
  onNavigate: () => void;
}

export function ShareLinkItem({ roundId, onNavigate }: ShareLinkItemProps): ReactElement {
  const { services, uploads } = useApp();
  const upload = useStore(uploads.store, (state) => findUpload(state, roundId));
  const [copyResult, setCopyResult] = useState<'copied' | 'failed' | null>(null);

  if (!upload || upload.status === 'refused') {
    return (
      <ListItem
        title="Share live link"
        description={
          upload
            ? 'The live service refused this round. Check Settings.'
            : 'This round is not live. Join a group and turn on Live sharing in Settings.'
        }
        onPress={() => {
          onNavigate();
          router.dismissTo('/settings');
        }}
      />
    );
  }

  const url = services.live.getWatchUrl(upload.snapshot.groupCode, roundId);

  function copyLink(): void {
    services.sharing.copyText(url).then(
      () => setCopyResult('copied'),
      () => setCopyResult('failed'),
    );
  }

  return (
    <>
      <Row style={styles.row}>
        <RowBody>
          <ListItem
            title="Share live link"
            description="The link carries your group code."
            icon="share-outline"
            onPress={() => void services.sharing.shareText(url).catch(copyLink)}
          />
        </RowBody>
        <View>
          <Button label="Copy" onPress={copyLink} />
        </View>
      </Row>
      {copyResult === 'copied' && <Notice icon="checkmark-circle" message="Link copied." />}
      {copyResult === 'failed' && (
        <Notice icon="warning" isError message={`The link was not copied. It is ${url}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
