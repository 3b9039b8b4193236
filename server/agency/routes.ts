import { agencySchema } from '@watchlamp/contract/agency';
import { serverInfoSchema } from '@watchlamp/contract/release';
import { coalesceRuns } from '../coalesceRuns';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { getAgency, getServerInfo } from './queries';

export function createAgencyRoutes({ database }: ServerContext): Route[] {
  const readAgency = coalesceRuns(() => getAgency(database));
  return [
    defineRoute({
      method: 'GET',
      path: '/server/info',
      summary: 'Get the agency’s name, system release and module license',
      access: 'open',
      audit: { none: 'Public data that the app reads before sign-in' },
      reply: serverInfoSchema,
      handle: () => getServerInfo(database),
    }),
    defineRoute({
      method: 'GET',
      path: '/agency',
      summary: 'Get the agency’s time zone, zones and dispositions',
      access: 'officer',
      audit: { none: 'Lookup lists with no personal data' },
      reply: agencySchema,
      handle: readAgency,
    }),
  ];
}
