import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '@/styles/theme';
import { SetFocusedFieldContext } from './TextField';

/** The keyboard shrinks a sheet, and iOS does not keep the focused field visible when that happens. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!focusedField || !contentRef.current) return;
    focusedField.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + SPACING.xs - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} style={styles.content}>
        <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.md },
});
