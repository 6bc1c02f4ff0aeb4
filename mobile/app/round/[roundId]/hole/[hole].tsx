import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HoleCorrectionScreen } from '../../../../components/hole/HoleCorrectionScreen';
import { RoundLoader } from '../../../../components/round/RoundLoader';

export default function HoleCorrectionRoute(): ReactElement {
  const hole = Number(useLocalSearchParams<{ hole: string }>().hole);
  return (
    <RoundLoader>
      {(round) =>
        round.gross[hole - 1] ? (
          <HoleCorrectionScreen round={round} hole={hole} />
        ) : (
          <Redirect href={`/round/${round.id}`} />
        )
      }
    </RoundLoader>
  );
}
