import type { ServerContext } from '../context';
import type { Route } from '../http/route';
import { createAccountContextFactory } from './accountContext';
import { createPasswordRoutes } from './passwordRoutes';
import { createSecondFactorRoutes } from './secondFactorRoutes';
import { createSessionRoutes } from './sessionRoutes';

export function createAccountRoutes(context: ServerContext): Route[] {
  const createContext = createAccountContextFactory(context);
  return [
    ...createSessionRoutes(context, createContext),
    ...createPasswordRoutes(createContext),
    ...createSecondFactorRoutes(context, createContext),
  ];
}
