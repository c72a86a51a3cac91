import { z } from 'zod';

type Outcome = 'answer' | 'refusal' | 'cut-off';
type Refusal = [status: number, body: object];

/** One provider's side of the wire. `input` refuses any field that the real service would. */
export interface ProviderWire {
  path: string;
  input: z.ZodType<string>;
  reply(outcome: Outcome, text: string): object;
  retiredModel: object;
  errors: Record<'invalid' | 'wrong-key', Refusal> & Partial<Record<string, Refusal>>;
}

const schema = z.looseObject({ type: z.literal('object'), additionalProperties: z.literal(false) });
const format = { type: z.literal('json_schema'), schema };

const openaiError = (status: number, type: string, code: string): Refusal => [
  status,
  { error: { message: code, type, param: null, code } },
];

export const openai: ProviderWire = {
  path: '/v1/responses',
  input: z
    .strictObject({
      model: z.string(),
      store: z.literal(false),
      instructions: z.string(),
      input: z.string(),
      reasoning: z.strictObject({ effort: z.literal('none') }),
      max_output_tokens: z.int(),
      text: z.strictObject({
        format: z.strictObject({ ...format, name: z.string(), strict: z.literal(true) }),
      }),
    })
    .transform(({ input }) => input),
  reply: (outcome, text) => ({
    status: outcome === 'cut-off' ? 'incomplete' : 'completed',
    incomplete_details: outcome === 'cut-off' ? { reason: 'max_output_tokens' } : null,
    output: [
      { type: 'reasoning', summary: [] },
      {
        type: 'message',
        content: [
          outcome === 'refusal'
            ? { type: 'refusal', refusal: 'Declined.' }
            : { type: 'output_text', text },
        ],
      },
    ],
  }),
  retiredModel: { shutdown_date: '2020-01-01' },
  errors: {
    invalid: openaiError(400, 'invalid_request_error', 'unknown_parameter'),
    'wrong-key': openaiError(401, 'invalid_request_error', 'invalid_api_key'),
    'no-credit': openaiError(429, 'insufficient_quota', 'credit_balance_exhausted'),
    'rate-limit': openaiError(429, 'requests', 'rate_limit_exceeded'),
    overloaded: openaiError(503, 'server_error', 'server_is_overloaded'),
    retired: openaiError(404, 'invalid_request_error', 'model_not_found'),
  },
};

const anthropicError = (status: number, type: string): Refusal => [
  status,
  { type: 'error', error: { type, message: type }, request_id: 'req_0' },
];

const STOP_REASONS = { answer: 'end_turn', refusal: 'refusal', 'cut-off': 'max_tokens' };

export const anthropic: ProviderWire = {
  path: '/v1/messages',
  input: z
    .strictObject({
      model: z.string(),
      max_tokens: z.int(),
      system: z.string(),
      messages: z.tuple([z.strictObject({ role: z.literal('user'), content: z.string() })]),
      thinking: z.strictObject({ type: z.literal('disabled') }),
      output_config: z.strictObject({ format: z.strictObject(format) }),
    })
    .transform(({ messages }) => messages[0].content),
  reply: (outcome, text) => ({
    stop_reason: STOP_REASONS[outcome],
    content: outcome === 'refusal' ? [] : [{ type: 'text', text }],
  }),
  retiredModel: { lifecycle: 'retired' },
  errors: {
    invalid: anthropicError(400, 'invalid_request_error'),
    'wrong-key': anthropicError(401, 'authentication_error'),
    'no-credit': anthropicError(402, 'billing_error'),
    'rate-limit': anthropicError(429, 'rate_limit_error'),
    overloaded: anthropicError(529, 'overloaded_error'),
    retired: anthropicError(404, 'not_found_error'),
  },
};
