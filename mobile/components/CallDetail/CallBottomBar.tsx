import type { Call } from '@watchlamp/contract/calls';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasPermission } from '@/api/session';
import { getCallOrigin } from '@/models/upload';
import { AttachSheet } from '../Attach/AttachSheet';
import { ClearSheet } from '../Calls/ClearSheet';
import { StatusActions } from '../Calls/StatusActions';
import { CommentComposer } from '../Comments/CommentComposer';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { useCallDetailStyles } from './styles';

interface CallBottomBarProps {
  call: Call;
  onCompose: () => void;
  onCleared: () => void;
}

/** The composer is lowest, so that it stays in position when an assignment adds or removes the buttons. */
export function CallBottomBar({ call, onCompose, onCleared }: CallBottomBarProps): ReactNode {
  const styles = useCallDetailStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const canAttach = useHasPermission('attach');
  const [openSheet, setOpenSheet] = useState<'attach' | 'clear' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openAttachSheet(): void {
    Keyboard.dismiss();
    setOpenSheet('attach');
  }

  function handleCleared(): void {
    closeSheet();
    onCleared();
  }

  return (
    <View style={[styles.bottomBar, { paddingBottom: isKeyboardVisible ? 0 : insets.bottom }]}>
      <View style={[layoutStyles.contentColumn, styles.bottomBarContent]}>
        {!isKeyboardVisible && <StatusActions call={call} onClear={() => setOpenSheet('clear')} />}
        <CommentComposer
          call={call}
          onCompose={onCompose}
          leading={
            canAttach && <IconButton icon={Paperclip} label="Attach" onPress={openAttachSheet} />
          }
        />
      </View>
      {openSheet === 'attach' && <AttachSheet origin={getCallOrigin(call)} onClose={closeSheet} />}
      {openSheet === 'clear' && (
        <ClearSheet call={call} onClose={closeSheet} onCleared={handleCleared} />
      )}
    </View>
  );
}
