import { recordParamsSchema } from '@watchlamp/contract/recordDetail';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack, openRecord } from '../ui/navigation';
import { RecordView } from './RecordView';

export function RecordScreen(): ReactNode {
  const reference = recordParamsSchema.safeParse(useLocalSearchParams()).data;
  if (!reference) return <Redirect href="/search" />;
  return (
    <RecordView
      reference={reference}
      onOpenRecord={({ type, id }) => openRecord(type, id)}
      onBack={navigateBack}
    />
  );
}
