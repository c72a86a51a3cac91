import { createLazyNetwork } from '@/services/recognition/lazyNetwork';

const WINDOW = Float32Array.of(1, 2);
const echo = async (window: Float32Array) => window;

it('loads nothing until it is needed, and then once', async () => {
  const load = jest.fn(async () => echo);
  const network = createLazyNetwork(load);
  await Promise.resolve();
  expect(load).not.toHaveBeenCalled();

  await Promise.all([network.warmUp(), network.run(WINDOW), network.warmUp()]);
  expect(load).toHaveBeenCalledTimes(1);
});

it.each([
  ['load', () => Promise.reject(new Error('Out of memory'))],
  ['run', async () => () => Promise.reject(new Error('Out of memory'))],
])('starts afresh after a failed %s', async (_, failing) => {
  const network = createLazyNetwork(jest.fn(async () => echo).mockImplementationOnce(failing));
  await expect(network.run(WINDOW)).rejects.toThrow('Out of memory');
  expect(await network.run(WINDOW)).toEqual(WINDOW);
});
