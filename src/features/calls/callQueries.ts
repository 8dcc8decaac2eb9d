import { queryOptions, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { Call } from '@/api/generated';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeWithJitter } from '@/realtime/subscribeWithJitter';

import { isCallInProgress } from './session/sessionState';

type ParticipantPath = { scopeId: string; userId: string };

function getCallsQuery({ api }: Account) {
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['calls'],
    queryFn: async () => (await api.listCalls()).data.items,
    staleTime: Infinity,
  });
}

/** Keeps each scope's newest call. One that ended stays, so that a late event cannot revive it. */
export function mergeCall(calls: Call[], call: Call): Call[] {
  const stored = calls.find(({ scopeId }) => scopeId === call.scopeId);
  if (!stored) return [...calls, call];
  const isNewer = call.id === stored.id ? call.revision > stored.revision : call.id > stored.id;
  return isNewer ? calls.map((item) => (item === stored ? call : item)) : calls;
}

export function startCallListUpdates(account: Account): Unsubscribe {
  const { connection, queryClient } = account;
  const { queryKey } = getCallsQuery(account);
  const applyEvent = ({ call }: { call: Call }): void =>
    updateQuery(queryClient, queryKey, (calls) => mergeCall(calls, call));
  return combineSubscriptions(
    connection.subscribe('call.ring', applyEvent),
    connection.subscribe('call.state', applyEvent),
    subscribeWithJitter(
      connection,
      'sync.required',
      () => void refreshQueries(queryClient, queryKey),
    ),
  );
}

/** Returns the first call in progress that matches `predicate`. */
export function useMatchingCall(predicate: (call: Call) => boolean): Call | undefined {
  return useQuery({
    ...getCallsQuery(useAccount()),
    select: (calls) => calls.find((call) => isCallInProgress(call) && predicate(call)),
  }).data;
}

export function useScopeCall(scopeId: string): Call | undefined {
  return useMatchingCall((call) => call.scopeId === scopeId);
}

export function useMuteParticipantMutation(
  path: ParticipantPath,
): UseMutationResult<unknown, Error, boolean> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (isMuted) => api.muteCallParticipant({ path, body: { isMuted } }),
  });
}

export function useDisconnectParticipantMutation(
  path: ParticipantPath,
): UseMutationResult<unknown, Error, void> {
  const { api } = useAccount();
  return useMutation({ mutationFn: () => api.disconnectCallParticipant({ path }) });
}
