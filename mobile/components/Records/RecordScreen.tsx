import { useRoute } from '@react-navigation/native';
import { recordParamsSchema } from '@watchlamp/contract/recordDetail';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack, openRecord } from '../ui/navigation';
import { RecordView } from './RecordView';

export function RecordScreen(): ReactNode {
  // useLocalSearchParams decodes a second time, which would corrupt an id with a percent sign.
  const reference = recordParamsSchema.safeParse(useRoute().params).data;
  if (!reference) return <Redirect href="/search" />;
  return (
    <RecordView
      reference={reference}
      onOpenRecord={({ type, id }) => openRecord(type, id)}
      onBack={navigateBack}
    />
  );
}
