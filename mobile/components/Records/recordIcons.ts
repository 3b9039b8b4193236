import type { RecordType } from '@watchlamp/contract/records';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';

export const RECORD_ICONS: Record<RecordType, LucideIcon> = {
  person: UserRound,
  vehicle: CarFront,
  property: Package,
  incident: ClipboardList,
  report: FileText,
};
