import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, useLayout } from '@/styles/appearance';
import { MAX_TEXT_SCALE, RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { SheetScrollView } from './SheetScrollView';
import { TapGuard } from './TapGuard';

/** The sheet slides in over this distance, and a longer downward drag closes it. */
const SLIDE_DISTANCE = 96;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The main action, which stays in thumb reach while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Render it only while it is open. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > SLIDE_DISTANCE) onClose();
    });

  return (
    <AppModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the padding for it goes behind the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        {/* The second tap of a double tap on the opening button lands on the backdrop or the footer. */}
        <TapGuard signature={title} style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layoutStyles.fill} />
        </TapGuard>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View
              collapsable={false}
              style={[styles.header, isCompact && isKeyboardVisible && styles.collapsedHeader]}
            >
              <View style={styles.handle} />
              <View style={layoutStyles.row}>
                <AppText
                  role="heading"
                  variant="title"
                  maxScale={MAX_TEXT_SCALE.bar}
                  style={layoutStyles.fill}
                >
                  {title}
                </AppText>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {/* The key starts each step of a sheet at the top. */}
          <SheetScrollView key={title}>{children}</SheetScrollView>
          {footer ? (
            <TapGuard signature={title} style={styles.footer}>
              {footer}
            </TapGuard>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  // Leaves only the handle, so that the focused field fits above the keyboard in landscape.
  collapsedHeader: { height: SPACING.md, overflow: 'hidden' },
  handle: {
    width: SIZE.roundButton,
    height: SPACING.xs,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
}));
