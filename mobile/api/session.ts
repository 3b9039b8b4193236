import type { Permission, User } from '@watchlamp/contract/users';
import { useStore } from 'zustand';
import { useApplication, useRuntime } from './context';

export function useUser(): User {
  return useStore(useRuntime().sessionStore, (session) => session.user);
}

export function useHasPermission(permission: Permission): boolean {
  return useUser().permissions.includes(permission);
}

/** Returns a function that restarts the idle limit. It does nothing while signed out. */
export function useTouchRecorder(): () => void {
  const { sessions } = useApplication();
  return () => sessions.store.getState().runtime?.sessionTimer.recordTouch();
}
