import { createTabletNetwork } from '@/services/recognition/tabletNetwork';

const MODEL_FILE = 'file:///cache/ink.tflite';

const mockDownload = jest.fn();
const mockNative = { loadAsset: jest.fn(), createModel: jest.fn() };

jest.mock('@/assets/model/ink.tflite', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownload }) } }));
// The library's own JavaScript runs. Only its native objects are stood in for.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      loadAsset: (url) => mockNative.loadAsset(url),
      createModel: (bytes, delegates) => mockNative.createModel(bytes, delegates),
    }),
  },
}));

/** As in the native model, input is copied at once, and every run returns the same buffer. */
function doublingModel() {
  const input = new Float32Array(2);
  const output = new Float32Array(2);
  return {
    async run([buffer]: ArrayBuffer[]) {
      input.set(new Float32Array(buffer));
      await Promise.resolve();
      output.set(input.map((value) => 2 * value));
      return [output.buffer];
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDownload.mockResolvedValue({ localUri: MODEL_FILE });
  mockNative.createModel.mockImplementation(doublingModel);
});

it('loads the model from a file of its own, for the processor', async () => {
  const bytes = new ArrayBuffer(8);
  mockNative.loadAsset.mockResolvedValue(bytes);
  await createTabletNetwork().warmUp();
  expect(mockNative.loadAsset.mock.calls).toEqual([[MODEL_FILE]]);
  expect(mockNative.createModel.mock.calls).toEqual([[bytes, []]]);
});

it('gives each of several windows at once its own scores', async () => {
  const { run } = createTabletNetwork();
  const scores = await Promise.all([run(Float32Array.of(1, 2)), run(Float32Array.of(3, 4))]);
  expect(scores).toEqual([Float32Array.of(2, 4), Float32Array.of(6, 8)]);
});

it('tries again when the model could not be copied out', async () => {
  mockDownload.mockRejectedValueOnce(new Error('No space left'));
  const network = createTabletNetwork();
  await expect(network.warmUp()).rejects.toThrow('No space left');
  expect(await network.run(Float32Array.of(1, 2))).toEqual(Float32Array.of(2, 4));
});
