import type { UploadKind } from '@watchlamp/contract/import';
import {
  Car,
  ClipboardCheck,
  FileText,
  FolderOpen,
  Link2,
  Map as MapIcon,
  Package,
  ShieldAlert,
  Siren,
  TriangleAlert,
  UserRound,
  Users,
  type LucideIcon,
} from 'lucide-react';

export const KIND_LABELS: Record<UploadKind, { label: string; hint: string; icon: LucideIcon }> = {
  persons: { label: 'Persons', hint: 'Names, birth dates', icon: UserRound },
  vehicles: { label: 'Vehicles', hint: 'Plates and VINs', icon: Car },
  properties: { label: 'Property', hint: 'Items and serials', icon: Package },
  incidents: { label: 'Incidents', hint: 'Cases and times', icon: FolderOpen },
  reports: { label: 'Reports', hint: 'Report numbers', icon: FileText },
  warnings: { label: 'Warnings', hint: 'Warrants and alerts', icon: ShieldAlert },
  involvements: { label: 'Involvements', hint: 'Linked records', icon: Link2 },
  hazards: { label: 'Hazards', hint: 'Alerts on addresses', icon: TriangleAlert },
  zones: { label: 'Zones', hint: 'Beats and districts', icon: MapIcon },
  units: { label: 'Units', hint: 'Call signs, zones', icon: Siren },
  dispositions: { label: 'Dispositions', hint: 'Clearing codes', icon: ClipboardCheck },
  users: { label: 'Users', hint: 'Without passwords', icon: Users },
};

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function formatRowCount(count: number): string {
  return count === 1 ? '1 row' : `${formatCount(count)} rows`;
}
