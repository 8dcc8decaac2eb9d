import { act, renderHookAsync } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { useFormState } from 'react-hook-form';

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

test('a submission stays successful when the saved role arrives after it', async () => {
  const { result, rerenderAsync } = await renderHookAsync(
    (role: Role) => {
      const { control, handleSubmit } = useRoleForm(role);
      return { handleSubmit, isSubmitSuccessful: useFormState({ control }).isSubmitSuccessful };
    },
    { initialProps: CACHED_ROLE },
  );
  await act(result.current.handleSubmit(noop));

  await rerenderAsync({ ...CACHED_ROLE, color: 'pink' });

  expect(result.current.isSubmitSuccessful).toBe(true);
});
