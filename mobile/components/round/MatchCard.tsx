import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { HoleStrip, type HoleStripProps } from './HoleStrip';
import { MatchStanding, type MatchStandingProps } from './MatchStanding';

interface MatchCardProps extends HoleStripProps, MatchStandingProps {
  label: string;
  courseName: string;
  description: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A round in progress at a glance: the scorer's own on Play, or another member's on Watch Live. */
export function MatchCard(props: MatchCardProps): ReactElement {
  return (
    <Touchable onPress={props.onPress}>
      <Card isHighlighted={props.isHighlighted} style={styles.card}>
        <Row>
          <AppText variant="label" color="accent" isFlexible>
            {props.label}
          </AppText>
          <Icon name="chevron-forward" size={20} />
        </Row>
        <AppText variant="heading">{props.courseName}</AppText>
        <AppText color="muted">{props.description}</AppText>
        <HoleStrip holes={props.holes} currentHole={props.currentHole} />
        <MatchStanding teamLabels={props.teamLabels} bets={props.bets} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg } });
