import { ALPHABET } from '@/lib/recognition/alphabet';
import { VALUES_PER_STEP, WINDOW_STEPS } from '@/lib/recognition/featuresShape';
import { createNodeNetwork } from '@/services/recognition/nodeNetwork';

const BLANK_WINDOW = new Float32Array(WINDOW_STEPS * VALUES_PER_STEP);

afterEach(() => jest.restoreAllMocks());

it('runs the bundled model, whose shape fits the features and alphabet, in silence', async () => {
  const logs = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  const scores = await createNodeNetwork().run(BLANK_WINDOW);
  expect(scores).toHaveLength(WINDOW_STEPS * ALPHABET.length);
  expect(scores.reduce((sum, probability) => sum + probability)).toBeCloseTo(WINDOW_STEPS, 0);
  for (const log of logs) expect(log).not.toHaveBeenCalled();
});

it('runs two networks side by side', async () => {
  const networks = [createNodeNetwork(), createNodeNetwork()];
  await Promise.all(networks.map((network) => network.warmUp()));
  expect(await networks[0].run(BLANK_WINDOW)).toEqual(await networks[1].run(BLANK_WINDOW));
});

it('names a model file that is missing', async () => {
  const failure = await createNodeNetwork('absent.tflite').warmUp().catch(String);
  expect(failure).toContain('absent.tflite');
});
