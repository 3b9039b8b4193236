import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useLayout, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE, SPACING } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Frost } from '../ui/Frost';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { useSessionStyles } from './styles';

const PRESSED_SCALE = 0.88;

interface TabItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function TabItem({ options, isSelected, onPress }: TabItemProps): ReactNode {
  const { colors } = useTheme();
  const styles = useSessionStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isSelected ? colors.accent : colors.secondaryText;

  return (
    <Touchable
      role="tab"
      aria-label={options.tabBarAccessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
      style={layoutStyles.fill}
    >
      <Animated.View style={[styles.tabContent, isSelected && styles.selectedTab, scaleStyle]}>
        {options.tabBarIcon?.({ focused: isSelected, color, size: SIZE.icon })}
        <AppText variant="tag" color={color} maxScale={MAX_TEXT_SCALE.bar}>
          {options.title}
        </AppText>
        <CountBadge count={Number(options.tabBarBadge ?? 0)} style={styles.tabCount} />
      </Animated.View>
    </Touchable>
  );
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useSessionStyles();
  const { isWide } = useLayout();

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.tabBarArea,
        isWide && styles.tabBarAreaWide,
        { bottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <Frost role="tablist" aria-label="Main" style={styles.tabBar}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </Frost>
    </View>
  );
}
