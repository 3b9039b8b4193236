import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** A tap that lands this soon after a change was aimed at what was there before. */
export const TAP_GUARD_MS = 450;

interface TapBlockerProps {
  isBlocking: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While blocking, a transparent cover takes the touches. Scrolling still works through it. */
export function TapBlocker({ isBlocking, style, children }: TapBlockerProps): ReactNode {
  return (
    <View style={style}>
      {children}
      {isBlocking && (
        <View collapsable={false} testID="tap-blocker" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

interface TapGuardProps extends Omit<TapBlockerProps, 'isBlocking'> {
  /** Changes whenever the controls inside change position or meaning. */
  signature: string;
}

/** Ignores taps for a moment after its controls appear or change. */
export function TapGuard({ signature, ...blockerProps }: TapGuardProps): ReactNode {
  const [settledSignature, setSettledSignature] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledSignature(signature), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [signature]);
  return <TapBlocker isBlocking={signature !== settledSignature} {...blockerProps} />;
}
