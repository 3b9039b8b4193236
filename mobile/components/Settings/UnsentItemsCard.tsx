import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQueuedComments, useUnsentCount } from '@/api/outbox';
import { UploadQueue } from '../Attach/UploadQueue';
import { UnsentComment } from '../Comments/UnsentComment';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';

export function UnsentItemsCard(): ReactNode {
  const queuedComments = useQueuedComments();
  const unsentCount = useUnsentCount();
  return (
    <DetailCard title="Queued uploads and comments" icon={CloudUpload}>
      {unsentCount === 0 && (
        <AppText variant="secondary">
          Nothing is waiting. What you send while offline waits here.
        </AppText>
      )}
      <UploadQueue />
      {queuedComments.map((item) => (
        <View key={item.id} style={layoutStyles.tightStack}>
          <AppText variant="label">{`Comment on call ${item.payload.callNumber}`}</AppText>
          <UnsentComment item={item} />
        </View>
      ))}
    </DetailCard>
  );
}
