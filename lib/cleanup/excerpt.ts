import { shareInk } from '../recognition/pageMentions';
import type { LineReading } from '../recognition/reading';
import type { PageReference } from '../references/reference';
import { mark } from './prompt';

type Ink = Pick<PageReference, 'strokeIds' | 'rawText'>;

function markUnclear(line: LineReading, unclear: readonly Ink[]): string {
  let done = '';
  let rest = line.text;
  for (const [id, reference] of unclear.entries()) {
    if (!shareInk(line, reference)) continue;
    const { rawText } = reference;
    // A reference that wraps is whole on neither of its lines.
    const at = rest.includes(rawText) ? rest.indexOf(rawText) : rest.length;
    done += rest.slice(0, at) + mark(id, rawText);
    rest = rest.slice(at + rawText.length);
  }
  return done + rest;
}

/**
 * All that may leave the device from one page: the lines of the unclear references, marked by their
 * index, the line on either side of those, and the lines of the passages in `above`.
 */
export function excerptOf(
  lines: readonly LineReading[],
  unclear: readonly Ink[],
  above: readonly Ink[]
): string[] {
  const holds = (references: readonly Ink[]) =>
    lines.map((line) => references.some((one) => shareInk(line, one)));
  const isUnclear = holds(unclear);
  const isAbove = holds(above);
  return lines
    .filter((_, i) => isAbove[i] || isUnclear[i - 1] || isUnclear[i] || isUnclear[i + 1])
    .map((line) => markUnclear(line, unclear));
}
