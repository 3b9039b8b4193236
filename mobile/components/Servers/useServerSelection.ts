import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApplication } from '@/api/context';
import { checkServer, type ServerProblem } from '@/api/servers';
import type { SavedServer } from '@/models/server';
import { showErrorToast } from '../ui/Toasts';

type ServerCandidate = Pick<SavedServer, 'id' | 'name' | 'baseUrl'>;

interface ServerSelection {
  /** Checks the server. Only a supported one is saved and made current, and that leads to Sign in. */
  selectServer: (candidate: ServerCandidate) => void;
  candidateId: string | undefined;
  isChecking: boolean;
  problem: ServerProblem | null;
}

export function useServerSelection(): ServerSelection {
  const { transport, serversStore } = useApplication();
  const { mutate, variables, isPending, data } = useMutation({
    async mutationFn({ id, name, baseUrl }: ServerCandidate) {
      const check = await checkServer(transport, baseUrl);
      if ('problem' in check) return check.problem;
      await serversStore.getState().saveCurrentServer({
        id,
        baseUrl,
        name: name || check.agencyName,
        lastReleaseChecked: check.release,
      });
      return null;
    },
    onError: (error) => showErrorToast('The server was not saved', error),
  });

  function handleChecked(problem: ServerProblem | null): void {
    if (problem === null) router.dismissTo('/sign-in');
  }

  return {
    selectServer: (candidate) => mutate(candidate, { onSuccess: handleChecked }),
    candidateId: variables?.id,
    isChecking: isPending,
    problem: data ?? null,
  };
}
