import type { Permission, User } from '@watchlamp/contract/users';
import { use } from 'react';
import { useStore } from 'zustand';
import { ApplicationContext, useRuntime } from './context';

export function useUser(): User {
  return useStore(useRuntime().sessionStore, (session) => session.user);
}

export function useHasPermission(permission: Permission): boolean {
  return useUser().permissions.includes(permission);
}

/** Returns a function that restarts the idle limit. It does nothing while signed out. */
export function useTouchRecorder(): () => void {
  const application = use(ApplicationContext);
  return () => application?.sessions.store.getState().runtime?.sessionTimer.recordTouch();
}
