import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings, request } from 'react-native-permissions';
import { quotaWith, renderCapture } from '../../../test/renderCapture';
import { fill, tapText } from '../../../test/renderLedger';
import { clock } from '../../services/clock';
import { removeFile } from '../../services/files';
import { VoiceEntry } from './VoiceEntry';

// Stand-ins for the phone's permissions, recorder, files and clock.
const mockSound = { startRecorder: jest.fn(), stopRecorder: jest.fn() };
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../../services/clock', () => ({ clock: jest.fn() }));
jest.mock('../../services/files', () => ({
  temporaryPath: async name => `/cache/${name}`,
  removeFile: jest.fn(async () => {}),
}));

const heard = jest.fn(() => ({
  rows: [],
  quota: quotaWith(0),
  transcript: 'Hello',
}));
const server = {
  codeDelivery: 'email',
  appleSignIn: false,
  billing: 'local',
  ai: false,
  speech: true,
  demo: false,
};
const pass = seconds => clock.mockReturnValue(new Date(seconds * 1000));

async function open() {
  const app = await renderCapture(VoiceEntry, {
    routes: { 'GET /server': () => server, 'POST /import/voice': heard },
  });
  await screen.findByTestId('record');
  return app;
}
const touch = event =>
  act(async () => {
    fireEvent(screen.getByTestId('record'), event);
  });
const recordingIsRemoved = () =>
  waitFor(() =>
    expect(removeFile).toHaveBeenCalledWith(
      mockSound.startRecorder.mock.calls[0][0],
    ),
  );

beforeEach(() => {
  jest.clearAllMocks();
  pass(0);
});

test('a recording is sent and removed, and what was heard can be corrected', async () => {
  await open();
  await touch('pressIn');
  pass(3);
  await touch('pressOut');
  await recordingIsRemoved();
  expect(screen.getByTestId('nothing-found')).toBeOnTheScreen();
  expect(screen.getByTestId('sentence')).toHaveDisplayValue('Hello');
});

test('a recording stops by itself after 60 seconds', async () => {
  await open();
  await touch('pressIn');
  pass(60);
  await recordingIsRemoved();
  expect(heard).toHaveBeenCalledTimes(1);
});

test('leaving during a recording frees the microphone and sends nothing', async () => {
  const app = await open();
  await touch('pressIn');
  pass(3);
  await app.goBack();
  await recordingIsRemoved();
  expect(mockSound.stopRecorder).toHaveBeenCalled();
  expect(heard).not.toHaveBeenCalled();
});

test('a refused permission links to the settings', async () => {
  request.mockResolvedValueOnce('blocked');
  await open();
  await touch('pressIn');
  await tapText('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(mockSound.startRecorder).not.toHaveBeenCalled();
});

test('a typed sentence is not lost without a question', async () => {
  const app = await open();
  await fill({ sentence: 'half a bitcoin' });
  await app.goBack();
  expect(screen.getByTestId('dialog')).toBeOnTheScreen();
});
