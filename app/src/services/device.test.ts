import NetInfo from '@react-native-community/netinfo';
import { setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';
import { watchDevice } from './network';
import { deviceStorage } from './storage/deviceStorage';
import { readFirstFrame } from './storage/firstFrame';
import { encodeFrame } from './storage/frameRecord';
import { frameSlot } from './storage/frameSlot';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: jest.requireActual('react-native-keychain/lib/commonjs/enums')
    .ACCESSIBLE,
  setGenericPassword: jest.fn(async () => ({})),
}));

test('the token stays on this device', async () => {
  await keychain.write({ userId: 'user', token: 'token' });
  expect(setGenericPassword.mock.calls[0][2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test('NetInfo probes nothing, and only changes of connection are reported', () => {
  const report = jest.fn();
  watchDevice(report);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
  const [listener] = NetInfo.addEventListener.mock.calls[0];
  [true, null, false, false, true].forEach(isConnected =>
    listener({ isConnected }),
  );
  expect(report.mock.calls).toEqual([['disconnected'], ['connected']]);
});

test('updates of one key that start together lose nothing', async () => {
  await Promise.all(
    ['a', 'b', 'c'].map(letter =>
      deviceStorage.update('key', text => (text ?? '') + letter),
    ),
  );
  expect(await deviceStorage.getMany(['missing', 'key'])).toEqual([
    null,
    'abc',
  ]);
});

test('a first-frame record that is damaged or of another version is ignored', async () => {
  const frame = { userId: 'user', words: { netWorth: '€1' } };
  const stored = encodeFrame(frame);
  const read = [];
  for (const text of [
    stored,
    stored.slice(0, 30),
    JSON.stringify({ version: 0, frame }),
  ]) {
    await frameSlot.write(text);
    read.push(await readFirstFrame());
  }
  expect(read).toEqual([frame, null, null]);
});
