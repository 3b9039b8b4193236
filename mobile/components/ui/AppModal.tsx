import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { ModalOverlays } from './Overlays';

interface AppModalProps {
  label: string;
  /** Also called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Use this for every modal: it keeps assignment alerts visible. Render it only while it is open. */
export function AppModal({ label, onClose, children }: AppModalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which the root's gesture handler does not cover. */}
      <GestureHandlerRootView>
        {children}
        <ModalOverlays />
      </GestureHandlerRootView>
    </Modal>
  );
}
