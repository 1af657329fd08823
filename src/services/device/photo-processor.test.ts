import { encode } from 'jpeg-js';

import { devicePhotoProcessor } from './photo-processor';

const mockFiles = new Map<string, { width: number; height: number }>();
const mockGreyJpeg = encode({ width: 8, height: 8, data: Buffer.alloc(8 * 8 * 4, 51) }, 100).data;

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => mockGreyJpeg, delete: () => mockFiles.delete(uri) })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let { width, height } = mockFiles.get(source) ?? source;
      async function saveAsync({ format }) {
        const uri = `${width}x${height}.${format}`;
        mockFiles.set(uri, { width, height });
        return { uri, width, height };
      }
      return {
        resize: (size) => ({ width, height } = size),
        renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
        release: jest.fn(),
      };
    },
  },
}));

function processPhoto(width: number, height: number) {
  mockFiles.clear();
  mockFiles.set('original.jpg', { width, height });
  return devicePhotoProcessor.processPhoto('original.jpg', 2048);
}

it.each([
  [3024, 4032, { width: 1536, height: 2048 }],
  [4032, 3024, { width: 2048, height: 1536 }],
  [960, 1280, { width: 960, height: 1280 }],
])('limits the long edge of a %ix%i photo', async (width, height, expectedSize) => {
  expect(await processPhoto(width, height)).toMatchObject(expectedSize);
});

it('measures the luminance of the decoded thumbnail', async () => {
  const { meanLuminance } = await processPhoto(3024, 4032);

  expect(meanLuminance).toBeCloseTo(0.2, 2);
});

it('leaves only the resized JPEG on disk', async () => {
  await processPhoto(3024, 4032);

  expect([...mockFiles.keys()]).toEqual(['1536x2048.jpeg']);
});
