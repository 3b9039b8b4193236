import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useLayout } from '@/styles/appearance';
import { useIsModalOpen } from './Overlays';

/** Whether list and detail are side by side. A change waits for an open modal, which it would unmount. */
export function useIsSplit(): boolean {
  const { isWide } = useLayout();
  const isModalOpen = useIsModalOpen();
  const [isSplit, setIsSplit] = useState(isWide);
  if (isSplit !== isWide && !isModalOpen) setIsSplit(isWide);
  return isSplit;
}

/** Calls `pushDetail` when the focused screen loses its detail pane, as it does on rotation. */
export function useSplitCollapse(pushDetail: () => void): void {
  const isSplit = useIsSplit();
  const navigation = useNavigation();
  const wasSplitRef = useRef(isSplit);
  useEffect(() => {
    if (wasSplitRef.current && !isSplit && navigation.isFocused()) pushDetail();
    wasSplitRef.current = isSplit;
  }, [isSplit, navigation, pushDetail]);
}
