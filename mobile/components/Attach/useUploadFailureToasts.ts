import { useEffect } from 'react';
import { useRuntime } from '@/api/context';
import { showToast } from '../ui/Toasts';

/** An upload can fail long after the officer has left its screen. */
export function useUploadFailureToasts(): void {
  const { store } = useRuntime().uploads.lane;
  useEffect(
    () =>
      store.subscribe(({ items }, { items: previousItems }) => {
        const failedIds = previousItems.filter((item) => item.failure).map((item) => item.id);
        const newlyFailedItem = items.find((item) => item.failure && !failedIds.includes(item.id));
        if (newlyFailedItem)
          showToast(
            'error',
            'Upload failed',
            `${newlyFailedItem.payload.fileName} is kept in Settings.`,
          );
      }),
    [store],
  );
}
