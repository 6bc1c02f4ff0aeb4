import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { AppServices } from '../../lib/services';
import { AppProviders } from './AppProviders';

const routes = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
