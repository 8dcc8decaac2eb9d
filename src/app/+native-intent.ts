import { getHostedLoginRedirectUrl } from '@/features/auth/hostedLogin';

/** On Android, the hosted login's redirect also arrives as a link, which must open no screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(getHostedLoginRedirectUrl()) ? null : path;
}
