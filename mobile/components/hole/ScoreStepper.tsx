import { formatCount, formatToPar, LIMITS, type PlayerIndex } from '@backmarker/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { announceOnIos } from '../../lib/platform/announce';
import { AppText } from '../ui/AppText';
import { Row, RowBody } from '../ui/Row';
import { StepperButton } from './StepperButton';
import { StrokeDots } from './StrokeDots';

const MAX_FULL_SIZE_LABEL_LENGTH = 10;

interface ScoreStepperProps {
  playerIndex: PlayerIndex;
  label: string;
  par: number;
  gross: number;
  net: number;
  strokeCount: number;
  onStep: (playerIndex: PlayerIndex, step: -1 | 1) => void;
}

/** Memoized on primitive props, so that a tap renders one row rather than four. */
export const ScoreStepper = memo(function ScoreStepper({
  playerIndex,
  label,
  par,
  gross,
  net,
  strokeCount,
  onStep,
}: ScoreStepperProps): ReactElement {
  const describeScore = (step: number): string => `${label}: ${gross + step}, net ${net + step}`;

  // A stable identity, so that a new score does not render the two buttons again.
  const stepScore = useLatestCallback((step: -1 | 1) => {
    onStep(playerIndex, step);
    announceOnIos(describeScore(step));
  });

  return (
    <View role="group" aria-label={`${label}’s score`} style={styles.stepper}>
      <RowBody>
        <AppText
          variant={label.length > MAX_FULL_SIZE_LABEL_LENGTH ? 'captionBold' : 'strong'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
        <Row style={styles.net}>
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.4}
          >{`net ${net}`}</AppText>
          <StrokeDots
            accessible
            role="img"
            aria-label={`${label} gets ${formatCount(strokeCount, 'stroke')}`}
            strokeCount={strokeCount}
            size="large"
          />
        </Row>
      </RowBody>
      <StepperButton
        icon="remove"
        label={`Decrease ${label}’s score`}
        isDisabled={gross <= LIMITS.gross.min}
        onPress={() => stepScore(-1)}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={describeScore(0)}
        style={styles.value}
      >
        <AppText variant="figure" maxFontSizeMultiplier={1.2} isCentered>
          {gross}
        </AppText>
        <AppText
          variant="caption"
          color={gross < par ? 'won' : 'muted'}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {formatToPar(gross - par)}
        </AppText>
      </View>
      <StepperButton
        icon="add"
        label={`Increase ${label}’s score`}
        isDisabled={gross >= LIMITS.gross.max}
        onPress={() => stepScore(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The rows share the spare height of a tall phone, and shrink to the buttons on a short one.
  stepper: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, paddingVertical: 4 },
  net: { gap: 6 },
  value: { width: '17%' },
});
