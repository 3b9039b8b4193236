import { Affix, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { schemaResolver } from '@mantine/form';
import { useDidUpdate } from '@mantine/hooks';
import { agencySettingsSchema, type AgencyUpdate } from '@watchlamp/contract/administration/agency';
import { compareReleases } from '@watchlamp/contract/release';
import type { ReactNode } from 'react';
import { useAgency, useUpdateAgency } from '../../api/agency';
import { confirmAction } from '../../components/ui/confirmAction';
import { focusFirstError } from '../../components/ui/focusFirstError';
import { pickEditedFields } from '../../components/ui/pickEditedFields';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import {
  AgencyFormProvider,
  convertToFormValues,
  convertToSettings,
  useAgencyForm,
} from './agencyForm';
import { GeneralCard, SignInRulesCard, TimersCard } from './SettingsCards';

export function SettingsForm(): ReactNode {
  const agency = useAgency();
  const request = useUpdateAgency();
  const form = useAgencyForm({
    initialValues: convertToFormValues(agency),
    validate: (values) =>
      schemaResolver(agencySettingsSchema, { sync: true })(convertToSettings(values)),
  });

  function showStoredValues(): void {
    form.setInitialValues(convertToFormValues(agency));
    form.reset();
  }

  useDidUpdate(() => {
    if (!form.isDirty()) showStoredValues();
  }, [agency]);

  function saveChanges(changes: AgencyUpdate): void {
    const savedValues = form.getValues();
    request.mutate(changes, {
      onSuccess() {
        form.resetDirty(savedValues);
        showSuccessToast('Changes saved');
      },
      onError: (error) => showErrorToast(error, 'Changes not saved'),
    });
  }

  const submitForm = form.onSubmit(
    (values) => {
      if (!form.isDirty()) return;
      const changes = pickEditedFields(form, convertToSettings(values));
      const { minimumRelease } = changes;
      if (minimumRelease && agency.release && compareReleases(agency.release, minimumRelease) < 0) {
        const confirmation = {
          title: 'Stop every officer from signing in?',
          consequence: `The agency’s system is on release ${agency.release}. With a minimum of ${minimumRelease}, nobody can sign in to the app until it is upgraded.`,
          confirmLabel: 'Save anyway',
        };
        confirmAction(confirmation, () => saveChanges(changes));
      } else {
        saveChanges(changes);
      }
    },
    (errors) => focusFirstError(form, errors),
  );

  return (
    <AgencyFormProvider form={form}>
      <form onSubmit={submitForm} noValidate>
        <Stack>
          <GeneralCard />
          <TimersCard />
          <SignInRulesCard />
        </Stack>
        {form.isDirty() && (
          <Affix position={{ bottom: 16, right: 16 }} withinPortal={false} zIndex={50} ml="md">
            <Paper shadow="xl" radius="lg" p="sm" bd="1px solid green.5">
              <Group gap="xs">
                <Text size="sm" fw={500} px="xs" visibleFrom="xs">
                  Unsaved changes
                </Text>
                <Button variant="default" onClick={showStoredValues}>
                  Revert
                </Button>
                <Button type="submit" loading={request.isPending}>
                  Save changes
                </Button>
              </Group>
            </Paper>
          </Affix>
        )}
      </form>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </AgencyFormProvider>
  );
}
