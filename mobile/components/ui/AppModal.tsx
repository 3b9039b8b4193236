import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutStyles } from './layoutStyles';
import { ModalOverlays } from './Overlays';
import { TaskSwitcherCover } from './TaskSwitcherCover';

interface ModalOptions {
  label: string;
  /** Also called for Android's back button. */
  onClose: () => void;
}

type AppModalProps = ModalOptions & { children: ReactNode };

/** Provided to the content of a native modal. */
const SetNestedModalContext = createContext<((modal: ReactNode) => void) | null>(null);
/** Provided to the nested modal that replaces that content. */
const SetNestedOptionsContext = createContext<((options: ModalOptions | null) => void) | null>(
  null,
);

function NativeModal({ children, ...ownOptions }: AppModalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [nestedModal, setNestedModal] = useState<ReactNode>(null);
  const [nestedOptions, setNestedOptions] = useState<ModalOptions | null>(null);
  const { label, onClose } = nestedOptions ?? ownOptions;

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which the root's gesture handler does not cover. */}
      <GestureHandlerRootView>
        <View style={nestedModal ? styles.hidden : layoutStyles.fill}>
          <SetNestedModalContext value={setNestedModal}>{children}</SetNestedModalContext>
        </View>
        <SetNestedOptionsContext value={setNestedOptions}>{nestedModal}</SetNestedOptionsContext>
        <ModalOverlays />
        <TaskSwitcherCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Use this for every modal: it keeps assignment alerts visible. Render it only while it is open. */
export function AppModal(props: AppModalProps): ReactNode {
  const { label, onClose, children } = props;
  const setNestedOptions = use(SetNestedOptionsContext);
  useLayoutEffect(() => {
    setNestedOptions?.({ label, onClose });
    return () => setNestedOptions?.(null);
  }, [setNestedOptions, label, onClose]);

  return setNestedOptions ? children : <NativeModal {...props} />;
}

/**
 * Wraps a modal that can open from inside another, so that both share one native modal. When two
 * stacked native modals unmount together, iOS dismisses only the upper one and the lower one blocks the app.
 */
export function NestedModal({ children }: { children: ReactNode }): ReactNode {
  const setNestedModal = use(SetNestedModalContext);
  useLayoutEffect(() => {
    setNestedModal?.(children);
    return () => setNestedModal?.(null);
  }, [setNestedModal, children]);

  return setNestedModal ? null : children;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
