import { formatToPar, type FourBall, type PlayerTotal, type Round } from '@backmarker/core';
import type { ReactElement } from 'react';
import { PlayerFigures } from '../round/PlayerFigures';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface TotalsCardProps extends Pick<Round, 'players'> {
  totals: FourBall<PlayerTotal>;
}

export function TotalsCard({ players, totals }: TotalsCardProps): ReactElement {
  return (
    <Card>
      <PlayerFigures
        players={players}
        label="Total gross and score against par"
        renderFigure={(playerIndex) => (
          <AppText variant="amount" isCentered>
            {totals[playerIndex].gross}
            <AppText variant="caption" color="muted">
              {`\u00A0${formatToPar(totals[playerIndex].toPar)}`}
            </AppText>
          </AppText>
        )}
      />
    </Card>
  );
}
