import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useHardwareBack } from '../ui/navigation';
import { SignInFrame } from './SignInFrame';

interface StepFrameProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

export function StepFrame({ title, onBack, children }: StepFrameProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // A step without `onBack` ignores the button, which would otherwise close the app.
  useHardwareBack(() => onBack?.());

  // The key resets the scroll position for each step.
  return (
    <SignInFrame key={title} hasEmblem={false}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
      {onBack && <Button label="Back to sign in" variant="link" onPress={onBack} />}
    </SignInFrame>
  );
}
