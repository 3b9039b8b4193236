import { searchableTypeSchema, type SearchableType } from '@watchlamp/contract/records';
import type { ReactNode } from 'react';
import { RECORD_TYPE_LABELS } from '@/models/record';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const SEGMENTS = searchableTypeSchema.options.map((value) => ({
  value,
  label: RECORD_TYPE_LABELS[value],
}));

interface TypeSelectorProps {
  type: SearchableType;
  onSelect: (type: SearchableType) => void;
}

export function TypeSelector({ type, onSelect }: TypeSelectorProps): ReactNode {
  return <SegmentedTabs label="Record type" segments={SEGMENTS} value={type} onChange={onSelect} />;
}
