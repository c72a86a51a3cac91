import { AppleFoundationModels } from '@react-native-ai/apple';
import { CleanupFailure } from '@/lib/cleanup/failure';
import { ANSWER_JSON_SCHEMA, answerSchema, INSTRUCTIONS } from '@/lib/cleanup/prompt';
import type { CleanupProvider } from './CleanupProvider';

const appleIntelligence: CleanupProvider = {
  // The question and its answer must share 4,096 tokens.
  limit: 25,

  async clean(lines) {
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: INSTRUCTIONS },
        { role: 'user', content: JSON.stringify(lines) },
      ],
      { schema: ANSWER_JSON_SCHEMA, maxTokens: 1024 }
    ).catch(({ code }: { code?: string }) => {
      throw new CleanupFailure(code === 'MODEL_UNAVAILABLE' ? 'deviceUnavailable' : 'refusal');
    });
    const answer = parts.find((part) => part.type === 'text')?.text ?? '';
    return answerSchema.parse(JSON.parse(answer)).references;
  },

  async test() {
    if (!AppleFoundationModels.isAvailable()) throw new CleanupFailure('deviceUnavailable');
  },
};

export const findDeviceModel = () =>
  AppleFoundationModels.isAvailable() ? appleIntelligence : null;
