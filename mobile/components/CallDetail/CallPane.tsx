import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { openCall } from '../ui/navigation';
import { EmptyPane } from '../ui/SplitView';
import { useIsSplit, useSplitCollapse } from '../ui/useSplitLayout';
import { CallDetailView } from './CallDetailView';

interface CallSelection {
  selectedCallId: string | null;
  /** Shows the call beside the list on a wide screen, and on a screen of its own otherwise. */
  selectCall: (callId: string) => void;
  clearSelection: () => void;
}

export function useCallSelection(): CallSelection {
  const isSplit = useIsSplit();
  const [selectedCallId, setSelectedCallId] = useState<string | null>(null);
  useSplitCollapse(() => {
    if (selectedCallId !== null) openCall(selectedCallId);
    setSelectedCallId(null);
  });

  return {
    selectedCallId: isSplit ? selectedCallId : null,
    selectCall: isSplit ? setSelectedCallId : openCall,
    clearSelection: () => setSelectedCallId(null),
  };
}

export function CallPane({
  callId,
  onCleared,
}: {
  callId: string | null;
  onCleared: () => void;
}): ReactNode {
  if (callId === null) {
    return (
      <EmptyPane
        icon={Siren}
        title="No call open"
        hint="Choose a row to see its call, safety brief and comments."
      />
    );
  }
  return <CallDetailView key={callId} callId={callId} onCleared={onCleared} />;
}
