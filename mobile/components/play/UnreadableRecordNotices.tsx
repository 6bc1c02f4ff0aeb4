import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { describeUnreadableRecord } from '../../lib/storage/messages';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function DismissibleNotice({ message }: { message: string }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Notice
      icon="warning"
      isError
      message={message}
      action={<IconButton icon="close" label="Dismiss" onPress={() => setIsDismissed(true)} />}
    />
  );
}

export function UnreadableRecordNotices(): ReactElement[] {
  const records = useStore(useApp().storageStatus, (status) => status.unreadableRecords);
  return records.map(({ type, name, reason }) => (
    <DismissibleNotice key={`${type}/${name}`} message={describeUnreadableRecord(type, reason)} />
  ));
}
