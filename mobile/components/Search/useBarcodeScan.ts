import type { SearchQuery } from '@watchlamp/contract/search';
import { useRef, useState } from 'react';
import { useRuntime } from '@/api/context';
import { parseBarcode } from '@/models/barcode';

interface BarcodeScan {
  hasSeenOtherBarcode: boolean;
  handleBarcode: (text: string) => void;
}

/** Only the search terms leave this hook. The rest of a barcode is discarded. */
export function useBarcodeScan(onScan: (query: SearchQuery) => void): BarcodeScan {
  const { haptics } = useRuntime().services;
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);
  // The camera reports a barcode for every frame in which it is visible.
  const hasScannedRef = useRef(false);

  function handleBarcode(text: string): void {
    if (hasScannedRef.current) return;
    const query = parseBarcode(text);
    if (!query) {
      setHasSeenOtherBarcode(true);
      return;
    }
    hasScannedRef.current = true;
    haptics.signalSuccess();
    onScan(query);
  }

  return { hasSeenOtherBarcode, handleBarcode };
}
