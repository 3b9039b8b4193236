import { createContext, use } from 'react';
import type { Application } from './application';
import type { SessionRuntime } from './sessionRuntime';

export const ApplicationContext = createContext<Application | null>(null);
export const RuntimeContext = createContext<SessionRuntime | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider');
  return application;
}

export function useRuntime(): SessionRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a signed-in session');
  return runtime;
}
