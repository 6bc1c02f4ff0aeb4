import type { ReactElement } from 'react';
import { RoundLoader } from '../../../../components/round/RoundLoader';
import { StakesForm } from '../../../../components/round/StakesForm';
import { useApp } from '../../../../lib/hooks/useApp';

export default function StakesCorrectionRoute(): ReactElement {
  const { rounds } = useApp();
  return (
    <RoundLoader>
      {(round) => (
        <StakesForm
          title="Correct the stake"
          subtitle="For this round only"
          stakes={round}
          onSave={(stakes) => rounds.correctSetup(round.id, stakes)}
        />
      )}
    </RoundLoader>
  );
}
