import '@/platform/testing/phone';

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { onWake } from '@/platform/lifecycle';
import { keychain, wipeMmkv } from '@/platform/testing/native-storage';
import { fill, press, renderApp, screen } from '@/testing/render-app';

jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

test('work saved with no signal outlasts a wipe of MMKV, and goes from a locked phone with the app closed', async () => {
  const app = await renderApp();
  app.network.hasSignal = false;
  await press('Add your first bin');
  await fill({ Name: 'Bin 1', Capacity: '10,000' });
  await press('Save');

  await app.restart(wipeMmkv);
  await press('Bins', 'tab');
  expect(screen.getByRole('button', { name: /Bin 1/ })).toBeVisible();
  expect(await app.farm.owner.list('/bins')).toEqual([]);

  await app.restart(async () => {
    require('@/entry');
    const [name, task] = jest.mocked(defineTask).mock.lastCall!;
    expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());
    keychain.isLocked = true;
    app.network.hasSignal = true;
    expect(await task({} as TaskManagerTaskBody)).toBe(BackgroundTaskResult.Success);
    expect(await app.farm.owner.list('/bins')).toMatchObject([{ name: 'Bin 1', capacityBu: 10_000 }]);
  });
});

test('news of the network that changes nothing starts no sync', () => {
  const wake = jest.fn();
  const stop = onWake(wake);
  const [tell] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  for (const type of ['CELLULAR', 'CELLULAR', 'CELLULAR', 'WIFI'])
    tell({ type, isConnected: true, isInternetReachable: true } as NetworkState);
  expect(wake).toHaveBeenCalledTimes(2);
  stop();
});
