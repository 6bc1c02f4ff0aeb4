import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <LiveRegion role="alert" announcement={message}>
      <AppText variant="captionBold" color="lost">
        {message}
      </AppText>
    </LiveRegion>
  );
}
