import { modelName } from 'expo-device';

import { startSession } from '@/account/accountLifecycle';
import type {
  HostedNewcomer,
  HostedSignInRequest,
  HostedSignUpRequest,
  ResetPasswordRequest,
  SignInRequest,
  SignInResult,
  SignUpRequest,
} from '@/api/generated';
import { createAnonymousApi } from '@/api/httpClient';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { cacheCurrentUser } from '@/features/users/userQueries';
import { useServices } from '@/services/Services';

type AuthActions = {
  signIn: (credentials: SignInRequest) => Promise<void>;
  signUp: (details: SignUpRequest) => Promise<void>;
  requestResetCode: (email: string) => Promise<unknown>;
  resetPassword: (details: ResetPasswordRequest) => Promise<void>;
  /** Resolves with a newcomer, and starts no session, when the identity has no account yet. */
  signInWithHostedLogin: (grant: HostedSignInRequest) => Promise<HostedNewcomer | null>;
  signUpWithHostedLogin: (details: HostedSignUpRequest) => Promise<void>;
};

/** Requests to the selected server. Starting a session takes the router to Home. */
export function useAuthActions(): AuthActions {
  const { server } = useSelectedServer();
  const services = useServices();
  const api = createAnonymousApi(server.baseUrl);
  const deviceName = modelName ?? '';

  async function completeSignIn(result: SignInResult): Promise<void> {
    const account = await startSession(server, result, services);
    cacheCurrentUser(account, result.user);
  }

  return {
    signIn: async (credentials) =>
      completeSignIn((await api.signIn({ body: { ...credentials, deviceName } })).data),
    signUp: async (details) =>
      completeSignIn((await api.signUp({ body: { ...details, deviceName } })).data),
    requestResetCode: (email) => api.requestPasswordReset({ body: { email } }),
    resetPassword: async (details) =>
      completeSignIn((await api.resetPassword({ body: { ...details, deviceName } })).data),
    signInWithHostedLogin: async (grant) => {
      const { data } = await api.signInWithHostedLogin({ body: { ...grant, deviceName } });
      if (data.signedIn) await completeSignIn(data.signedIn);
      return data.newcomer;
    },
    signUpWithHostedLogin: async (details) =>
      completeSignIn((await api.signUpWithHostedLogin({ body: { ...details, deviceName } })).data),
  };
}
