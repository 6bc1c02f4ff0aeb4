import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NotFoundScreenProps {
  title: string;
  message: string;
}

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  return (
    <EmptyState icon="help-circle-outline" title={title} message={message}>
      <Button label="Back to Play" variant="primary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
