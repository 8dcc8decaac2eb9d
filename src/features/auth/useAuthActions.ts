import { modelName } from 'expo-device';

import { startSession } from '@/account/accountLifecycle';
import type { SignInRequest, SignInResult, SignUpRequest } from '@/api/generated';
import { createAnonymousApi } from '@/api/httpClient';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { getCurrentUserQuery } from '@/features/users/userQueries';
import { useServices } from '@/services/Services';

type AuthActions = {
  signIn: (credentials: SignInRequest) => Promise<void>;
  signUp: (details: SignUpRequest) => Promise<void>;
};

/** Each action starts a session on the selected server, which takes the router to Home. */
export function useAuthActions(): AuthActions {
  const { server } = useSelectedServer();
  const services = useServices();
  const api = createAnonymousApi(server.baseUrl);
  const deviceName = modelName ?? '';

  async function completeSignIn(result: SignInResult): Promise<void> {
    const account = await startSession(server, result, services);
    account.queryClient.setQueryData(getCurrentUserQuery(account).queryKey, result.user);
  }

  return {
    signIn: async (credentials) =>
      completeSignIn((await api.signIn({ body: { ...credentials, deviceName } })).data),
    signUp: async (details) =>
      completeSignIn((await api.signUp({ body: { ...details, deviceName } })).data),
  };
}
