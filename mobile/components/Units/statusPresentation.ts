import type { UnitStatus } from '@watchlamp/contract/units';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import type { ToneName } from '@/styles/theme';

export const STATUS_PRESENTATION: Record<
  UnitStatus,
  { label: string; icon: LucideIcon; tone: ToneName }
> = {
  available: { label: 'Available', icon: CircleCheck, tone: 'green' },
  dispatched: { label: 'Dispatched', icon: Radio, tone: 'violet' },
  enroute: { label: 'En route', icon: Navigation, tone: 'blue' },
  onscene: { label: 'On scene', icon: MapPin, tone: 'teal' },
  outofservice: { label: 'Out of service', icon: CircleOff, tone: 'neutral' },
};
