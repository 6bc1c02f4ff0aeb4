import type { ReactElement, ReactNode } from 'react';
import { createStyleHook, RADIUS, SPACING } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';

interface NoticeProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  /** An `IconButton` for the trailing edge. */
  action?: ReactNode;
}

export function Notice({ icon, message, isError = false, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <LiveRegion
      role="alert"
      announcement={message}
      style={[styles.notice, isError && styles.error]}
    >
      <Icon name={icon} size={18} color={isError ? 'lost' : 'accent'} />
      <AppText variant="caption" isFlexible style={styles.message}>
        {message}
      </AppText>
      {action}
    </LiveRegion>
  );
}

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  error: { borderColor: palette.lost },
  message: { padding: SPACING.sm },
}));
