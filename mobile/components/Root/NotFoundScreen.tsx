import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';

export function NotFoundScreen(): ReactNode {
  const isSignedIn = useStore(useApplication().sessions.store, (state) => state.runtime !== null);
  return <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
}
