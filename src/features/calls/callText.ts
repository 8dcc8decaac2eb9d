import { t } from 'i18next';

import type { Call, CallParticipant, CallSystemEvent } from '@/api/generated';
import { formatList } from '@/i18n/formatters';

/** Who or what is being called, in the form that `Avatar` takes. */
export type CallSubject = { id: string; name: string; imageUrl: string | null };

export function getCallSubject({ scope, scopeId }: Call, ownUserId: string): CallSubject {
  const others = scope.members.filter(({ id }) => id !== ownUserId);
  const partner = scope.kind === 'dm' ? others[0] : undefined;
  return {
    id: partner?.id ?? scopeId,
    name: scope.name ?? formatList(others.map(({ displayName }) => displayName)),
    imageUrl: partner?.avatarUrl ?? null,
  };
}

export function describeCallEntry({ outcome, kind, durationSeconds }: CallSystemEvent): string {
  const title = t(`calls.entry.${outcome}.${kind}`);
  return durationSeconds === null ? title : `${title} · ${formatCallDuration(durationSeconds)}`;
}

/** The label for screen readers, such as "Maya, muted, camera on". */
export function describeParticipant(
  name: string,
  { isConnected, activeSources }: CallParticipant,
  isSpeaking = false,
): string {
  if (!isConnected) return `${name}, ${t('calls.participantState.connecting')}`;
  const parts = [name];
  if (isSpeaking) parts.push(t('calls.participantState.speaking'));
  if (!activeSources.includes('microphone')) parts.push(t('calls.participantState.muted'));
  if (activeSources.includes('camera')) parts.push(t('calls.participantState.camera'));
  if (activeSources.includes('screen')) parts.push(t('calls.participantState.screen'));
  return parts.join(', ');
}

function formatCallDuration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return t('calls.duration.seconds', { seconds });
  if (minutes < 60) return t('calls.duration.minutes', { minutes });
  return t('calls.duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}
