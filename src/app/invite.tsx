import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteLinkScreen } from '@/features/invites/InviteLinkScreen';

export default function InviteLinkRoute(): ReactNode {
  const { server = '', code = '' } = useLocalSearchParams();
  return <InviteLinkScreen serverAddress={String(server)} code={String(code)} />;
}
