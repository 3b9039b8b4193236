import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ToastHost } from './Toasts';

interface OverlayState {
  topLayer: ReactNode;
  /** The open modals, the topmost last. */
  modalIds: string[];
  setModalIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<OverlayState>({
  topLayer: null,
  modalIds: [],
  setModalIds: () => undefined,
});

/** Shows toasts and `overlay` above every screen. A native modal covers those, so it hosts them itself. */
export function OverlayProvider({
  overlay,
  children,
}: {
  overlay: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  // Only one ToastHost is mounted at a time. With two, the library can pick the one behind the modal.
  const topLayer = (
    <>
      {overlay}
      <ToastHost />
    </>
  );
  return (
    <OverlayContext value={{ topLayer, modalIds, setModalIds }}>
      {children}
      {modalIds.length === 0 && topLayer}
    </OverlayContext>
  );
}

export function ModalOverlays(): ReactNode {
  const { topLayer, modalIds, setModalIds } = use(OverlayContext);
  const id = useId();
  useLayoutEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((other) => other !== id));
  }, [id, setModalIds]);

  return modalIds.at(-1) === id && topLayer;
}

export function useIsModalOpen(): boolean {
  return use(OverlayContext).modalIds.length > 0;
}
