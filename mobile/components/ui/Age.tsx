import type { ReactNode } from 'react';
import { useServerTime } from '@/api/connection';
import { formatAge } from '@/models/time';
import { MAX_TEXT_SCALE } from '@/styles/theme';
import { AppText } from './AppText';

/** A component of its own, so that the clock's tick renders this text and not the row around it. */
export function Age({ since }: { since: string }): ReactNode {
  const age = useServerTime((nowMs) => formatAge(since, nowMs));
  return (
    <AppText variant="caption" maxScale={MAX_TEXT_SCALE.control}>
      {age}
    </AppText>
  );
}
