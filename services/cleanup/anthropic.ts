import { z } from 'zod';
import { CleanupFailure } from '@/lib/cleanup/failure';
import { ANSWER_JSON_SCHEMA, INSTRUCTIONS } from '@/lib/cleanup/prompt';
import type { Wire } from './hostedProvider';

const replySchema = z.object({
  stop_reason: z.string(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

const modelSchema = z.object({ id: z.string(), lifecycle: z.string().nullish() });

export const anthropic: Wire = {
  path: '/v1/messages',
  headers: {
    'anthropic-version': '2026-10-21',
    // The danger meant is shipping a developer's key to browsers. This key is the user's own.
    'anthropic-dangerous-direct-browser-access': 'true',
  },

  request: (model, input, maxTokens) => ({
    model,
    max_tokens: maxTokens,
    system: INSTRUCTIONS,
    messages: [{ role: 'user', content: input }],
    thinking: { type: 'disabled' },
    output_config: { format: { type: 'json_schema', schema: ANSWER_JSON_SCHEMA } },
  }),

  answerIn(reply) {
    const { stop_reason: stopped, content } = replySchema.parse(reply);
    if (stopped === 'refusal') throw new CleanupFailure('refusal');
    if (stopped !== 'end_turn')
      throw new CleanupFailure(stopped === 'max_tokens' ? 'cutOff' : 'unreadable');
    return content.find(({ type }) => type === 'text')?.text ?? '';
  },

  isOutOfCredit: (status, body) =>
    status === 402 ||
    (status === 400 && /credit balance|usage limits/.test(body)) ||
    body.includes('_spend_limit_reached'),

  isRetired: (model) => modelSchema.parse(model).lifecycle === 'retired',
};
