import { formatHeadline, scoreRound, summarizeResult, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatDate } from '../../lib/dates';
import { useApp } from '../../lib/hooks/useApp';
import { useRoundEntry } from '../../lib/hooks/useRoundEntry';
import { describeUnreadableRecord } from '../../lib/storage/messages';
import { createStyleHook, RADIUS, SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { DeleteRoundDialog } from './DeleteRoundDialog';

/** Screen readers offer these in place of the swipe. */
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete round' }];

function SwipeableRound({ round }: { round: Round }): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const result = formatHeadline(summarizeResult(round, scoreRound(round)));

  function closeDialog(): void {
    setIsConfirming(false);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <View style={styles.actions}>
            {isSwiped && (
              <Touchable onPress={() => setIsConfirming(true)} style={styles.deleteButton}>
                <AppText variant="bodyBold" color="onFill" maxFontSizeMultiplier={1.5} isCentered>
                  Delete
                </AppText>
              </Touchable>
            )}
          </View>
        )}
      >
        <ListItem
          title={round.course.name}
          description={`${formatDate(round.startedAt)} · ${result}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => setIsConfirming(true)}
          onPress={() => {
            if (!isSwiped) router.navigate(`/round/${round.id}`);
          }}
        />
      </Swipeable>
      {isConfirming && <DeleteRoundDialog round={round} onClose={closeDialog} />}
    </>
  );
}

/** Reads its round from storage when the list first renders it. */
export function HistoryRow({ roundId }: { roundId: string }): ReactElement {
  const styles = useStyles();
  const { rounds } = useApp();
  const { round, unreadableReason } = useRoundEntry(roundId);
  if (round) return <SwipeableRound round={round} />;
  if (!unreadableReason) return <Card style={styles.placeholder} />;
  return (
    <Notice
      icon="warning"
      isError
      message={describeUnreadableRecord('round', unreadableReason)}
      action={
        unreadableReason === 'readFailed' && (
          <IconButton
            icon="refresh"
            label="Try again"
            onPress={() => void rounds.loadRound(roundId)}
          />
        )
      }
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  placeholder: { height: 67 },
  actions: { width: 96, paddingLeft: SPACING.sm },
  deleteButton: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.lost,
  },
}));
