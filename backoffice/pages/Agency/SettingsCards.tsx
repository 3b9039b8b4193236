import { NumberInput, Select, SimpleGrid, Stack, Switch, Textarea, TextInput } from '@mantine/core';
import { MAX_TIMER_MINUTES } from '@watchlamp/contract/timers';
import type { ReactNode } from 'react';
import { useAgency } from '../../api/agency';
import { SectionCard } from '../../components/ui/SectionCard';
import { useAgencyFormContext } from './agencyForm';

const TIMER_LABELS = {
  dispatched: 'Dispatched',
  enroute: 'En route',
  onscene: 'On scene',
  available: 'Available',
  outofservice: 'Out of service',
};

/** The browser's list omits aliases such as UTC, so `currentTimeZone` is added to it. */
function listTimeZoneOptions(currentTimeZone: string): { value: string; label: string }[] {
  const timeZones = new Set([currentTimeZone, ...Intl.supportedValuesOf('timeZone')]);
  return [...timeZones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

export function GeneralCard(): ReactNode {
  const form = useAgencyFormContext();
  const { timeZone, release } = useAgency();
  return (
    <SectionCard title="General">
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextInput
          label="Agency name"
          description="Shown in the app and in emails."
          {...form.getInputProps('name')}
        />
        <Select
          label="Time zone"
          description="Every time is shown in this zone."
          data={listTimeZoneOptions(timeZone)}
          searchable
          allowDeselect={false}
          nothingFoundMessage="Try a large city, such as Chicago"
          {...form.getInputProps('timeZone')}
        />
        <TextInput
          label="Minimum release"
          description={
            release
              ? `The agency’s system is on ${release}.`
              : 'The agency’s system has not reported one.'
          }
          {...form.getInputProps('minimumRelease')}
        />
      </SimpleGrid>
    </SectionCard>
  );
}

export function TimersCard(): ReactNode {
  const form = useAgencyFormContext();
  return (
    <SectionCard
      title="Status timers"
      description="A unit that stays in a status longer than this gets a red timer badge. 0 turns the timer off."
    >
      <SimpleGrid cols={{ base: 2, sm: 5 }}>
        {Object.entries(TIMER_LABELS).map(([status, label]) => (
          <NumberInput
            key={status}
            label={label}
            suffix=" min"
            allowDecimal={false}
            allowNegative={false}
            hideControls
            {...form.getInputProps(`statusTimers.${status}`)}
            error={form.errors[`statusTimers.${status}`] && `Enter 0 to ${MAX_TIMER_MINUTES}`}
          />
        ))}
      </SimpleGrid>
    </SectionCard>
  );
}

export function SignInRulesCard(): ReactNode {
  const form = useAgencyFormContext();
  return (
    <SectionCard
      title="Sign-in"
      description="These apply from each user’s next sign-in. Nobody is signed out."
    >
      <Stack>
        <Switch
          label="Require a second factor"
          description="Anyone without an authenticator app must set one up before they get in."
          {...form.getInputProps('secondFactorRequired', { type: 'checkbox' })}
        />
        <Textarea
          label="Use notice"
          description="Everyone must acknowledge this at each sign-in. Leave it empty for no notice."
          autosize
          minRows={3}
          maxRows={14}
          {...form.getInputProps('useNotice')}
        />
      </Stack>
    </SectionCard>
  );
}
