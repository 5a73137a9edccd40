import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { removeTemporaryFiles } from './files';
import { shareFile } from './share';

const mockDisk = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => {
  const under = path => [...mockDisk.keys()].filter(at => at.startsWith(path));
  return {
    CachesDirectoryPath: '/cache',
    mkdir: async () => {},
    writeFile: async (path, text) => mockDisk.set(path, text),
    appendFile: async (path, text) =>
      mockDisk.set(path, mockDisk.get(path) + text),
    exists: async path => under(path).length > 0,
    unlink: async path => under(path).forEach(at => mockDisk.delete(at)),
  };
});

const FILE = { name: 'a.json', mediaType: 'application/json', text: '{}' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('shares the file, and removes it when the sheet closes', async () => {
  Share.open.mockImplementation(async ({ url }) => ({
    success: mockDisk.get(url.replace('file://', '')) === '{}',
  }));
  expect(await shareFile(FILE)).toBe(true);
  expect(mockDisk.size).toBe(0);
});

it('writes a large file in slices that split no character', async () => {
  const text = `a${'🏠'.repeat(300_000)}`;
  const append = jest.spyOn(RNFS, 'appendFile');
  Share.open.mockResolvedValue({ success: true });
  await shareFile({ ...FILE, text });
  const slices = append.mock.calls.map(([, slice]) => slice);
  expect(slices.map(slice => slice.isWellFormed())).toEqual([true, true, true]);
  expect(slices.join('') === text).toBe(true);
});

it('removes it when sharing fails', async () => {
  Share.open.mockRejectedValue(new Error('No sheet'));
  await expect(shareFile(FILE)).rejects.toThrow('No sheet');
  expect(mockDisk.size).toBe(0);
});

it.each([
  ['five minutes', () => jest.advanceTimersByTimeAsync(5 * 60_000)],
  ['the next cleanup', removeTemporaryFiles],
])('on Android keeps it for the other app until %s', async (_, wait) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Share.open.mockResolvedValue({ success: true });
  await shareFile(FILE);
  expect(mockDisk.size).toBe(1);
  await wait();
  expect(mockDisk.size).toBe(0);
});
