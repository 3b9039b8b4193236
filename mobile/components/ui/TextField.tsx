import { createContext, use, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTouchRecorder } from '@/api/session';
import { createStylesHook, useTextScaling, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/styles/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { layoutStyles } from './layoutStyles';

/** Receives the focused field with its label and message, and null on blur. */
export const SetFocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder and position explain it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** An icon button inside the field's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, hint, error, accessory, style, ...inputProps } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const { appScale, maxFontSizeMultiplier } = useTextScaling(MAX_TEXT_SCALE.control);
  const recordTouch = useTouchRecorder();
  const setFocusedField = use(SetFocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View ref={fieldRef} style={layoutStyles.tightStack}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="control">
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          // In landscape, Android's full-screen editor would cover assignment alerts.
          disableFullscreenUI
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.input, { fontSize: TYPOGRAPHY.input.fontSize * appScale }, style]}
          {...inputProps}
          onChangeText={(text) => {
            // The keyboard is outside the app's views, so typing produces no touch event.
            recordTouch();
            inputProps.onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            inputProps.onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: tones.red.foreground, boxShadow: `0 0 0 1px ${tones.red.foreground}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: SPACING.md,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
