import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const ASSIGNMENT_PULSE_DELAYS_MS = [0, 450, 900];

export interface Haptics {
  signalAssignment(): void;
  signalWarning(): void;
  signalSuccess(): void;
}

export interface Alarm {
  playAssignmentTone(): Promise<void>;
}

/** Tablets often have no vibration motor, and every haptic accompanies something visible. */
function playHaptic(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => undefined);
}

export function createExpoHaptics(): Haptics {
  return {
    signalAssignment() {
      for (const delayMs of ASSIGNMENT_PULSE_DELAYS_MS) {
        setTimeout(() => playHaptic(NotificationFeedbackType.Error), delayMs);
      }
    },
    signalWarning: () => playHaptic(NotificationFeedbackType.Warning),
    signalSuccess: () => playHaptic(NotificationFeedbackType.Success),
  };
}

export function createExpoAlarm(): Alarm {
  let player: AudioPlayer | undefined;
  return {
    async playAssignmentTone() {
      // The silent switch is respected: an officer may have silenced the phone for an approach.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      player ??= createAudioPlayer(require('../assets/assignment.wav'));
      await player.seekTo(0);
      player.play();
    },
  };
}
