import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useDevicePermission } from './useDevicePermission';

const createPermission = () => ({
  getStatus: jest.fn().mockResolvedValue('undetermined'),
  requestAccess: jest.fn().mockResolvedValue('denied'),
});

const enterForeground = () => act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

it('reads the status without showing the prompt', async () => {
  const permission = createPermission();
  const { result } = await renderHook(() => useDevicePermission(permission));
  expect(result.current.status).toBe('undetermined');
  expect(permission.requestAccess).not.toHaveBeenCalled();
});

it('reports the answer to a prompt shown on mount', async () => {
  const permission = createPermission();
  const { result } = await renderHook(() => useDevicePermission(permission, { shouldRequestOnMount: true }));
  expect(result.current.status).toBe('denied');
});

it('follows a change made in the system settings', async () => {
  const permission = createPermission();
  const { result } = await renderHook(() => useDevicePermission(permission));
  permission.getStatus.mockResolvedValue('granted');
  await enterForeground();
  expect(result.current.status).toBe('granted');
});

// Android's prompt sends the app to the background, so prompting on return would loop.
it('does not prompt again on returning to the foreground', async () => {
  const permission = createPermission();
  await renderHook(() => useDevicePermission(permission, { shouldRequestOnMount: true }));
  await enterForeground();
  expect(permission.requestAccess).toHaveBeenCalledTimes(1);
});
