import { createFormContext } from '@mantine/form';
import type { AgencyUpdate, ManagedAgency } from '@watchlamp/contract/administration/agency';

type AgencySettings = Required<AgencyUpdate>;

/** The text area holds '' where the API has null. */
interface AgencyFormValues extends AgencySettings {
  useNotice: string;
}

export const [AgencyFormProvider, useAgencyFormContext, useAgencyForm] =
  createFormContext<AgencyFormValues>();

export function convertToFormValues(agency: ManagedAgency): AgencyFormValues {
  const { name, timeZone, minimumRelease, statusTimers, secondFactorRequired, useNotice } = agency;
  return {
    name,
    timeZone,
    minimumRelease,
    statusTimers,
    secondFactorRequired,
    useNotice: useNotice ?? '',
  };
}

export function convertToSettings(values: AgencyFormValues): AgencySettings {
  return { ...values, useNotice: values.useNotice.trim() || null };
}
