import { renderHookAsync } from '@testing-library/react-native';

import type { Role } from '@/api/generated';

import { useRoleForm } from './roleForm';

const CACHED_ROLE: Role = {
  id: 'role',
  communityId: 'community',
  name: 'Guides',
  color: 'blue',
  position: 1,
  permissions: ['ban'],
  isBelowViewer: true,
};

test('the form does not grant again a permission that was removed after it opened', async () => {
  const { result, rerenderAsync } = await renderHookAsync(useRoleForm, {
    initialProps: CACHED_ROLE,
  });

  await rerenderAsync({ ...CACHED_ROLE, permissions: [] });

  expect(result.current.getValues('permissions')).toEqual([]);
});
