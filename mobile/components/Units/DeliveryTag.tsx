import type { Delivery } from '@watchlamp/contract/calls';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { Tag } from '../ui/Tag';

const DELIVERY_PRESENTATION = {
  notReached: { label: 'Not reached', icon: BellOff, tone: 'neutral' },
  delivered: { label: 'Delivered', icon: Check, tone: 'neutral' },
  acknowledged: { label: 'Acknowledged', icon: CheckCheck, tone: 'green' },
} as const;

export function DeliveryTag({ delivery }: { delivery: Delivery }): ReactNode {
  return <Tag {...DELIVERY_PRESENTATION[delivery]} />;
}
