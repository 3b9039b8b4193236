import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePrefs } from '@/api/prefs';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useCallsStyles } from './styles';

interface CallsFooterProps {
  isEmpty: boolean;
  isPendingOnly: boolean;
  onShowAll: () => void;
}

/** Says why the list is short or empty, so that a filter is never mistaken for a quiet night. */
export function CallsFooter({ isEmpty, isPendingOnly, onShowAll }: CallsFooterProps): ReactNode {
  const styles = useCallsStyles();
  const [{ onlyMyCalls }, changePrefs] = usePrefs();
  const showAllCalls = isPendingOnly ? onShowAll : () => changePrefs({ onlyMyCalls: false });
  return (
    <View style={styles.row}>
      {isEmpty && (
        <EmptyState
          icon={Coffee}
          title={isPendingOnly ? 'No pending calls.' : 'No active calls in your selected zones.'}
          hint={
            onlyMyCalls && !isPendingOnly
              ? 'Only your own calls are shown.'
              : 'New calls appear here as they come in.'
          }
        />
      )}
      {(isPendingOnly || onlyMyCalls) && (
        <Button label="Show all calls" variant="link" onPress={showAllCalls} />
      )}
    </View>
  );
}
