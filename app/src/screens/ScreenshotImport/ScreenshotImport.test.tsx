import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Refusal } from '@pit/core/refusal';
import { screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { quotaWith, renderCapture } from '../../../test/renderCapture';
import { tap, tapText } from '../../../test/renderLedger';
import { ScreenshotImport } from './ScreenshotImport';

// Stand-ins for the phone's picker, resizer, permissions and files.
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(async () => ({
    assets: [{ uri: 'file:///tmp/picked%201.heic' }],
  })),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/tmp/resized.jpg' })),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  moveFile: async () => {},
  exists: async () => true,
  unlink: jest.fn(async () => {}),
}));

const open = reply =>
  renderCapture(ScreenshotImport, {
    pro: true,
    routes: { 'POST /import/screenshot': reply },
  });

beforeEach(() => jest.clearAllMocks());

test('an image is sent as a JPEG without metadata, and its copies are removed', async () => {
  const app = await open(() => ({ rows: [], quota: quotaWith(100) }));
  await tap('choose-image');
  await screen.findByText('No holdings found; try a clearer screenshot.');
  const [, , , format, , , , keepsMetadata] =
    ImageResizer.createResizedImage.mock.calls[0];
  expect([format, keepsMetadata]).toEqual(['JPEG', false]);
  await app.goBack();
  expect(RNFS.unlink.mock.calls.flat()).toEqual([
    '/tmp/picked 1.heic',
    expect.stringMatching(/^\/cache\/temporary\/.+\.jpg$/),
  ]);
});

test('a refusal by quota shows the counter at zero', async () => {
  await open(() => {
    throw new Refusal('quota', 'No screenshots are left this month.', {
      quota: quotaWith(0),
    });
  });
  await tap('choose-image');
  await screen.findByText('0 of 100 left this month');
  expect(screen.getByTestId('choose-image')).toBeDisabled();
});

test('backing out of the picker does nothing, and a refused camera says why', async () => {
  await open(jest.fn());
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  await tap('choose-image');
  expect(screen.queryByTestId('capture-failure')).toBeNull();
  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
  await tap('take-photo');
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('a free user is led to the Paywall', async () => {
  const app = await renderCapture(ScreenshotImport);
  expect(screen.queryByTestId('choose-image')).toBeNull();
  await tapText('Get Pro');
  expect(app.route()).toBe('Paywall');
});
