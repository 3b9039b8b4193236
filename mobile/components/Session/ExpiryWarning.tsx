import Clock from 'lucide-react-native/icons/clock';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '@/api/context';
import type { SessionLimit } from '@/models/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TapGuard } from '../ui/TapGuard';
import { useSessionStyles } from './styles';

const TITLE = 'You will be signed out within 2 minutes';
const TEXTS: Record<SessionLimit, { message: string; buttonLabel: string }> = {
  session_idle: {
    message: 'Touch the screen to keep getting calls.',
    buttonLabel: 'Stay signed in',
  },
  session_expired: {
    message:
      'A session lasts 12 hours. Sign in again to keep getting calls. Drafts and unsent items are kept.',
    buttonLabel: 'Got it',
  },
};

export function ExpiryWarning({ limit }: { limit: SessionLimit }): ReactNode {
  const styles = useSessionStyles();
  const { sessionStore } = useRuntime();
  const { message, buttonLabel } = TEXTS[limit];
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${TITLE}. ${message}`), [message]);

  return (
    <TapGuard signature={limit} style={styles.expiryWarning}>
      <Notice tone="amber" icon={Clock} title={TITLE} message={message}>
        <Button
          label={buttonLabel}
          onPress={() => sessionStore.setState({ isWarningDismissed: true })}
        />
      </Notice>
    </TapGuard>
  );
}
