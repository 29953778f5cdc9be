import { launchImageLibraryAsync } from 'expo-image-picker';
import { iosPhotoPicker } from './ios-photo-picker';

const PICKED_URI = 'file:///Caches/ImagePicker/original.heic';
const ENCODED_URI = 'file:///Caches/ImageManipulator/encoded.jpg';

const mockFileUris = new Set<string>();
const mockImage = {
  release: jest.fn(),
  saveAsync: jest.fn(async () => {
    mockFileUris.add(ENCODED_URI);
    return { uri: ENCODED_URI };
  }),
};
const mockContext = {
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: jest.fn(async () => mockImage),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    exists: mockFileUris.has(uri),
    delete: () => mockFileUris.delete(uri),
  })),
}));

function choosePhoto(width: number, height: number): void {
  mockFileUris.add(PICKED_URI);
  const assets = [{ uri: PICKED_URI, width, height }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

it('resolves to undefined when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await expect(iosPhotoPicker.pickPhoto()).resolves.toBeUndefined();
});

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 600, []],
])('resizes a photo of %d×%d with the calls %j', async (width, height, expectedCalls) => {
  choosePhoto(width, height);
  await iosPhotoPicker.pickPhoto();
  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('encodes a photo as a new JPEG even if it needs no resizing', async () => {
  choosePhoto(800, 600);
  await expect(iosPhotoPicker.pickPhoto()).resolves.toBe(ENCODED_URI);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('deletes the copy that holds the location', async () => {
  choosePhoto(800, 600);
  await iosPhotoPicker.pickPhoto();
  expect([...mockFileUris]).toEqual([ENCODED_URI]);
});

it('deletes that copy when decoding fails', async () => {
  choosePhoto(800, 600);
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
  await expect(iosPhotoPicker.pickPhoto()).rejects.toThrow('Could not load the image');
  expect([...mockFileUris]).toEqual([]);
});
