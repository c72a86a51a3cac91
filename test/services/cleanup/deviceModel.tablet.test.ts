import { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';
import { findDeviceModel } from '../../../services/cleanup/deviceModel';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(() => true), generateText: jest.fn() },
}));

const { isAvailable, generateText } = AppleFoundationModels;

test("the device's model is offered only on iOS, and only while it is available", () => {
  expect(findDeviceModel() !== null).toBe(Platform.OS === 'ios');
  isAvailable.mockReturnValueOnce(false);
  expect(findDeviceModel()).toBeNull();
});

if (Platform.OS === 'ios') {
  test('it gets the lines as the last message, and its answer is read', async () => {
    generateText.mockResolvedValue([
      { type: 'text', text: '{"references":[{"id":0,"passage":"Jude 5"}]}' },
    ]);
    expect(await findDeviceModel().clean(['a line'])).toEqual([{ id: 0, passage: 'Jude 5' }]);
    expect(generateText.mock.lastCall[0].at(-1)).toEqual({ role: 'user', content: '["a line"]' });
  });

  test.each([
    ['MODEL_UNAVAILABLE', 'deviceUnavailable'],
    ['AppleLLM', 'refusal'],
  ])('%s is told as %s', async (code, problem) => {
    generateText.mockRejectedValue({ code });
    await expect(findDeviceModel().clean([])).rejects.toMatchObject({ problem });
  });
}
