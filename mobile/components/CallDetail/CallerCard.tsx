import type { CallerLocation } from '@watchlamp/contract/callDetail';
import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { useAgency } from '@/api/agency';
import { formatCoordinates, getDialUrl } from '@/models/caller';
import { CopyButton } from '../ui/CopyButton';
import { DetailCard } from '../ui/DetailCard';
import { IconButton } from '../ui/IconButton';
import { LabeledValue } from '../ui/LabeledValue';
import { showToast } from '../ui/Toasts';

function dialNumber(url: string): void {
  openURL(url).catch(() =>
    showToast('warning', 'The call was not placed', 'You can copy the number instead.'),
  );
}

export function CallerCard({ caller }: { caller: CallerLocation }): ReactNode {
  const { formatDateTime } = useAgency();
  const { phone, uncertaintyMeters, carrier, receivedAt } = caller;
  const coordinates = formatCoordinates(caller);
  const dialUrl = phone ? getDialUrl(phone) : null;
  return (
    <DetailCard title="Caller" icon={PhoneIncoming}>
      {phone ? (
        <LabeledValue label="Number" value={phone}>
          {dialUrl !== null && (
            <IconButton
              icon={Phone}
              label="Dial number"
              variant="primary"
              onPress={() => dialNumber(dialUrl)}
            />
          )}
          <CopyButton label="Copy number" text={phone} />
        </LabeledValue>
      ) : null}
      {coordinates !== null && (
        <LabeledValue label="Coordinates" value={coordinates}>
          <CopyButton label="Copy coordinates" text={coordinates} />
        </LabeledValue>
      )}
      {uncertaintyMeters !== null && (
        <LabeledValue label="Accuracy" value={`Within ${uncertaintyMeters} meters`} />
      )}
      {carrier ? <LabeledValue label="Carrier" value={carrier} /> : null}
      <LabeledValue label="Received" value={formatDateTime(receivedAt)} />
    </DetailCard>
  );
}
