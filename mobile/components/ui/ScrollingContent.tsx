import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '@/styles/theme';
import { layoutStyles } from './layoutStyles';

/** Keeps the button under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = SIZE.touchTarget * 2;

/** The padding that keeps the end of a list clear of the tab bar and the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + SPACING.xl + (isInTabs ? SIZE.tabBar + SPACING.sm : 0);
}

/** The scrolling body of a screen: a column of cards or fields that stays clear of the keyboard. */
export function ScrollingContent({
  children,
  ...scrollProps
}: KeyboardAwareScrollViewProps): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollProps}
    >
      <View style={[layoutStyles.contentColumn, styles.content, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
});
