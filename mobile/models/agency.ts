import type { Agency } from '@watchlamp/contract/agency';
import { createTimeFormatter, type TimeFormatter } from './time';

/** The time formats use the agency's time zone and a 24-hour clock. */
export interface AgencyLookup
  extends Pick<Agency, 'name' | 'zones' | 'dispositions'>, TimeFormatter {
  getZoneName: (zoneId: string) => string;
  getDispositionLabel: (code: string) => string;
}

/** Until the time zone is known, a time is left blank rather than shown in the wrong zone. */
const BLANK_TIME_FORMATTER: TimeFormatter = {
  formatTime: () => '--:--',
  formatDate: () => '--',
  formatDateTime: () => '--',
};

export function createAgencyLookup(agency: Agency | undefined): AgencyLookup {
  const { name = '', zones = [], dispositions = [] } = agency ?? {};
  const zoneNames = new Map(zones.map((zone) => [zone.id, zone.name]));
  const dispositionLabels = new Map(dispositions.map(({ code, label }) => [code, label]));
  return {
    name,
    zones,
    dispositions,
    ...(agency ? createTimeFormatter(agency.timeZone) : BLANK_TIME_FORMATTER),
    getZoneName: (zoneId) => zoneNames.get(zoneId) ?? zoneId,
    getDispositionLabel: (code) => dispositionLabels.get(code) ?? code,
  };
}
