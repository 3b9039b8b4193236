import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

const FULL_BLUR = 1;

export interface Display {
  hideInTaskSwitcher(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Applies the chosen theme to what the system draws, such as the keyboard and the pickers. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}

export function createExpoDisplay(): Display {
  return {
    // Android blanks the task switcher only through FLAG_SECURE, which blocks screenshots too.
    hideInTaskSwitcher: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : preventScreenCaptureAsync(),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  };
}
