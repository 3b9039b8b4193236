import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ToastHost } from './Toasts';

interface OverlayState {
  overlay: ReactNode;
  /** The open modals, the topmost last. */
  modalIds: string[];
  setModalIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<OverlayState>({
  overlay: null,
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
  return (
    <OverlayContext value={{ overlay, modalIds, setModalIds }}>
      {children}
      {modalIds.length === 0 && overlay}
      <ToastHost />
    </OverlayContext>
  );
}

export function ModalOverlays(): ReactNode {
  const { overlay, modalIds, setModalIds } = use(OverlayContext);
  const id = useId();
  useEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((other) => other !== id));
  }, [id, setModalIds]);

  return (
    <>
      {modalIds.at(-1) === id && overlay}
      <ToastHost />
    </>
  );
}

export function useIsModalOpen(): boolean {
  return use(OverlayContext).modalIds.length > 0;
}
