import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTouchRecorder } from '@/api/session';
import { OPACITY } from '@/styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable. A screen reader presses without touching, so it counts that too. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const recordTouch = useTouchRecorder();
  return (
    <Pressable
      role="button"
      onPress={() => {
        recordTouch();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
      {...pressableProps}
    />
  );
}
