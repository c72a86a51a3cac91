import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Far beyond any page, yet small enough that single precision keeps a stroke's shape. */
const coordinate = z.number().min(-1e6).max(1e6);
const point = z.tuple([coordinate, coordinate], z.number());

const caseSchema = z
  .object({
    id: z.union([z.string(), z.number()], { error: 'Expected a string or a number' }),
    strokes: z.array(z.array(point)).max(50_000).nullish(),
    text: z.string().max(20_000).nullish(),
  })
  .refine(({ strokes, text }) => strokes || typeof text === 'string', {
    error: 'Expected "strokes" or "text"',
  });

export type Case = z.infer<typeof caseSchema>;

function parseCase(line: string, where: string): Case {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    throw new Error(`${where}: not JSON. Expected UTF-8 text with one whole object on each line.`);
  }
  const { data, error } = caseSchema.safeParse(json);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Error([where, z.core.toDotPath(path), message].filter(Boolean).join(': '));
}

/** The pages and texts of a JSON Lines file. A bad line is refused before any is read. */
export const readCases = (file: string): Case[] =>
  new TextDecoder()
    .decode(readFileSync(file))
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? parseCase(line, `${file}, line ${index + 1}`) : []));
