import BellRing from 'lucide-react-native/icons/bell-ring';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';
import { usePrefs } from '@/api/prefs';
import type { DisplaySettings } from '@/stores/displaySettings';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { SegmentedTabs, type Segment } from '../ui/SegmentedTabs';
import { SwitchRow } from '../ui/SwitchRow';
import { AlertsNotice } from '../Units/MyUnitSheet';

const THEME_SEGMENTS: Segment<DisplaySettings['themeChoice']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'night', label: 'Night' },
];
const TEXT_SCALE_SEGMENTS = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function PreferenceCards(): ReactNode {
  const { displayStore } = useApplication();
  const { themeChoice, textScale, keepAwake } = useStore(displayStore);
  const [{ autoScroll }, changePrefs] = usePrefs();
  return (
    <>
      <DetailCard title="Alerts" icon={BellRing}>
        <AlertsNotice />
        <SwitchRow
          label="Keep screen awake"
          hint="For a mounted device. You are still signed out after 30 minutes without a touch."
          value={keepAwake}
          onChange={(isOn) => displayStore.setState({ keepAwake: isOn })}
        />
      </DetailCard>
      <DetailCard title="Display" icon={SunMoon}>
        <View style={layoutStyles.tightStack}>
          <AppText variant="label">Theme</AppText>
          <SegmentedTabs
            role="radio"
            label="Theme"
            segments={THEME_SEGMENTS}
            value={themeChoice}
            onChange={(choice) => displayStore.setState({ themeChoice: choice })}
          />
        </View>
        <View style={layoutStyles.tightStack}>
          <AppText variant="label">Text size</AppText>
          <SegmentedTabs
            role="radio"
            label="Text size"
            segments={TEXT_SCALE_SEGMENTS}
            value={textScale}
            onChange={(scale) => displayStore.setState({ textScale: scale })}
          />
        </View>
        <SwitchRow
          label="Auto-scroll comments"
          hint="Follow new comments as they arrive."
          value={autoScroll}
          onChange={(isOn) => changePrefs({ autoScroll: isOn })}
        />
      </DetailCard>
    </>
  );
}
