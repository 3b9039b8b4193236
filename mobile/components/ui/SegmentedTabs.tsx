import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
  accessibilityLabel?: string;
}

interface SegmentedTabsProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown, `radio` picks a setting. */
  role?: 'tab' | 'radio';
}

export function SegmentedTabs<Value>({
  label,
  segments,
  value,
  onChange,
  role = 'tab',
}: SegmentedTabsProps<Value>): ReactNode {
  const { colors, solidTones } = useTheme();
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role={role}
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? solidTones.green.foreground : colors.secondaryText}
                maxScale={MAX_TEXT_SCALE.bar}
              >
                {segment.label}
              </AppText>
              <CountBadge count={segment.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, solidTones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.listCard,
    backgroundColor: colors.field,
  },
  target: { flexGrow: 1, height: SIZE.touchTarget, padding: SPACING.xxs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: solidTones.green.background },
}));
