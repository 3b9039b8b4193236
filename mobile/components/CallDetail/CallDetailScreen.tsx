import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '../ui/navigation';
import { CallDetailView } from './CallDetailView';

export function CallDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CallDetailView
      key={id}
      callId={id}
      onBack={navigateBack}
      onCleared={() => router.dismissTo('/')}
    />
  );
}
