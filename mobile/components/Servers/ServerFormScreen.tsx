import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApplication } from '@/api/context';
import { useSavedServers } from '@/api/servers';
import { createServerFormSchema } from '@/models/server';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { FormField } from '../ui/FormField';
import { navigateBack } from '../ui/navigation';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollingContent } from '../ui/ScrollingContent';
import { ServerOutboxNotice } from './ServerOutboxNotice';
import { ServerProblemNotice } from './ServerProblemNotice';
import { useServerSelection } from './useServerSelection';

export function ServerFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { services } = useApplication();
  const servers = useSavedServers();
  const editedServer = servers.find((server) => server.id === id);
  const { selectServer, isChecking, problem } = useServerSelection();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: standardSchemaResolver(createServerFormSchema(services.allowsPlainHttp)),
    defaultValues: { name: editedServer?.name ?? '', address: editedServer?.baseUrl ?? '' },
  });

  const submitForm = handleSubmit(({ name, address }) => {
    const duplicate = servers.find((server) => server.baseUrl === address && server.id !== id);
    if (duplicate)
      setError('address', { message: `This address is already saved as ${duplicate.name}.` });
    else
      selectServer({
        id: editedServer?.id ?? services.cryptography.createUuid(),
        name,
        baseUrl: address,
      });
  });

  return (
    <>
      <ScreenHeader title={editedServer ? 'Edit server' : 'Add server'} onBack={navigateBack} />
      <ScrollingContent>
        <DetailCard>
          <FormField
            control={control}
            name="address"
            label="Server address"
            placeholder="mobile.agency.example"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={!editedServer}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('name')}
          />
          <FormField
            control={control}
            name="name"
            label="Name"
            hint="Optional. Leave it empty to use the agency’s name."
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
          {editedServer && <ServerOutboxNotice serverUrl={editedServer.baseUrl} />}
          {problem && <ServerProblemNotice problem={problem} onRetry={() => void submitForm()} />}
          <Button label="Check and save" isBusy={isChecking} onPress={() => void submitForm()} />
        </DetailCard>
      </ScrollingContent>
    </>
  );
}
