import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function WelcomeCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="accent">
        On the first tee
      </AppText>
      <AppText variant="heading">Two against two, one phone</AppText>
      <AppText color="muted">
        Enter the gross scores, and Backmarker works out the strokes, the presses and who pays whom.
        You can add the course and the players as you start.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg } });
