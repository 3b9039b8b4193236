import { createContext, use } from 'react';
import type { AgencyLookup } from '@/models/agency';

export const AgencyContext = createContext<AgencyLookup | null>(null);

export function useAgency(): AgencyLookup {
  const agency = use(AgencyContext);
  if (!agency) throw new Error('useAgency requires a signed-in session');
  return agency;
}
