import type { RecordReference } from '@watchlamp/contract/records';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { RecordView } from '../Records/RecordView';
import { useHardwareBack } from '../ui/navigation';
import { EmptyPane } from '../ui/SplitView';

interface RecordPaneProps {
  /** The selected result, followed by each record that was opened from it. */
  history: RecordReference[];
  onChangeHistory: (history: RecordReference[]) => void;
}

export function RecordPane({ history, onChangeHistory }: RecordPaneProps): ReactNode {
  const reference = history.at(-1);
  const showPreviousRecord =
    history.length > 1 ? () => onChangeHistory(history.slice(0, -1)) : undefined;
  useHardwareBack(showPreviousRecord);

  if (!reference) {
    return (
      <EmptyPane
        icon={FileSearch}
        title="No record open"
        hint="Search, then tap a result to see it here."
      />
    );
  }
  return (
    <RecordView
      key={`${reference.type} ${reference.id}`}
      reference={reference}
      onOpenRecord={(nextReference) => onChangeHistory([...history, nextReference])}
      onBack={showPreviousRecord}
    />
  );
}
