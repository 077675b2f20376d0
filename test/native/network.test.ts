import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { phoneNetwork } from '@/device/network';

test.each([
  [{ type: 'NONE', isConnected: false }, false],
  [{ type: 'CELLULAR', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'UNKNOWN', isConnected: false }, true],
])('%j means online: %s', async (state, online) => {
  const heard = jest.fn();
  getNetworkStateAsync.mockResolvedValue(state);
  addNetworkStateListener.mockImplementation((listener) => listener(state));
  phoneNetwork.onChange(heard);
  expect(heard).toHaveBeenCalledWith(online);
  expect(await phoneNetwork.isOnline()).toBe(online);
});

test('a phone that cannot tell is allowed to try', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('No access'));
  expect(await phoneNetwork.isOnline()).toBe(true);
});
