import { createServer } from 'node:http';
import express, { type Request } from 'express';
import { formatPassage } from '@/lib/scripture/passage';
import { parsePassages } from '@/lib/scripture/typed';
import { listen } from '@/test/support/listen';
import { anthropic, openai } from './wires';

/** The key chooses what happens: `test-key` works, and each of the others fails as it is named. */
const KEYS = [
  'test-key',
  'no-credit',
  'rate-limit',
  'overloaded',
  'retired',
  'refusal',
  'cut-off',
  'garbled',
  'silent',
];

const keyOf = (request: Request) => request.get('authorization')?.replace('Bearer ', '') ?? '';
const wireOf = (request: Request) => (request.get('anthropic-version') ? anthropic : openai);

/** In place of a model: takes the last thing that each marked text could mean. */
async function lastMeanings(input: string) {
  return [...input.matchAll(/⟦(\d+)\|(.*?)⟧/g)].map(([, id, text]) => ({
    id: Number(id),
    passage: parsePassages(text).map(formatPassage).at(-1) ?? '',
  }));
}

/** Answers as OpenAI and Anthropic do. Tests may replace `think`, and read the `lines` it was sent. */
export async function startAiStandIn() {
  const app = express().use(express.json());
  const server = createServer(app);
  const standIn = {
    url: `http://127.0.0.1:${await listen(server)}`,
    lines: [] as string[][],
    think: lastMeanings,
    stop: () => server.close().closeAllConnections(),
  };

  app.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': '*, authorization',
    });
    const [status, body] = wireOf(request).errors['wrong-key'];
    if (request.method === 'OPTIONS') response.end();
    else if (KEYS.includes(keyOf(request))) next();
    else response.status(status).json(body);
  });

  app.get('/v1/models/:id', (request, response) => {
    response.json({
      id: request.params.id,
      ...(keyOf(request) === 'retired' && wireOf(request).retiredModel),
    });
  });

  app.post([openai.path, anthropic.path], async (request, response) => {
    const key = keyOf(request);
    const { path, input, errors, reply } = wireOf(request);
    const { data = '[]', success } = input.safeParse(request.body);
    standIn.lines.push(JSON.parse(data));
    const error = success && request.path === path ? errors[key] : errors.invalid;
    if (error) response.status(error[0]).json(error[1]);
    else if (key !== 'silent') {
      const text =
        key === 'garbled'
          ? 'Certainly! Here they are:'
          : JSON.stringify({ references: await standIn.think(data) });
      response.json(reply(key === 'refusal' || key === 'cut-off' ? key : 'answer', text));
    }
  });

  return standIn;
}
