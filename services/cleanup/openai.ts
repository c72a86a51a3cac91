import { z } from 'zod';
import { CleanupFailure } from '@/lib/cleanup/failure';
import { ANSWER_JSON_SCHEMA, INSTRUCTIONS } from '@/lib/cleanup/prompt';
import type { Wire } from './hostedProvider';

const replySchema = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string() }).nullish(),
  output: z.array(
    z.object({
      type: z.string(),
      content: z.array(z.object({ type: z.string(), text: z.string().optional() })).nullish(),
    })
  ),
});

const modelSchema = z.object({ id: z.string(), shutdown_date: z.string().nullish() });

export const openai: Wire = {
  path: '/v1/responses',
  headers: {},

  request: (model, input, maxTokens) => ({
    model,
    store: false,
    instructions: INSTRUCTIONS,
    input,
    reasoning: { effort: 'none' },
    max_output_tokens: maxTokens,
    text: {
      format: { type: 'json_schema', name: 'references', strict: true, schema: ANSWER_JSON_SCHEMA },
    },
  }),

  answerIn(reply) {
    const { status, incomplete_details: incomplete, output } = replySchema.parse(reply);
    const parts = output.flatMap(({ type, content }) => (type === 'message' && content) || []);
    if (incomplete?.reason === 'content_filter' || parts.some(({ type }) => type === 'refusal'))
      throw new CleanupFailure('refusal');
    if (status !== 'completed')
      throw new CleanupFailure(
        incomplete?.reason === 'max_output_tokens' ? 'cutOff' : 'unreadable'
      );
    return parts.find(({ type }) => type === 'output_text')?.text ?? '';
  },

  isOutOfCredit: (status, body) =>
    status === 429 &&
    /credit_balance_exhausted|insufficient_quota|_(spend|usage)_limit_exceeded/.test(body),

  isRetired: (model) => Date.parse(modelSchema.parse(model).shutdown_date ?? '') <= Date.now(),
};
