import fc from 'fast-check';
import { MAX_ITEM_LENGTH, MAX_NESTING } from '@/contract/backup';
import { createDocumentReader } from '@/lib/backup/documentReader';

/** The arrays of a document that is fed in chunks, or the code of its flaw. */
function listsOf(text: string, chunkBytes = 65_536) {
  const lists = {};
  const reader = createDocumentReader({
    list: (key) => Object.assign(lists, { [key]: [] }),
    item: (key, value) => lists[key].push(value),
  });
  const bytes = Buffer.from(text);
  try {
    for (let at = 0; at < bytes.length; at += chunkBytes)
      reader.write(bytes.subarray(at, at + chunkBytes));
    reader.end();
    return JSON.stringify(lists);
  } catch (error) {
    if (!error.flaw) throw error;
    return error.flaw.code;
  }
}

/** Items full of text that looks like the place between two items. */
const decoy = fc.constantFrom('},{"id":', '},\n{"id"', ',', '\\', '"', ']', '},', 'λόγος 🙏');
const { item } = fc.letrec((tie) => ({
  item: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(decoy, fc.integer(), fc.constant(null)),
    fc.record({ id: decoy, inner: fc.array(tie('item'), { maxLength: 3 }) }),
    fc.record({ id: decoy, more: tie('item') }, { requiredKeys: [] })
  ),
}));
const documents = fc.record({ a: fc.array(item), b: fc.array(item) });
const indents = fc.constantFrom('', '\t', '  ');
const chunkSizes = fc.integer({ min: 1, max: 400 });

test('reads what JSON.parse reads, however it is laid out and cut up', () => {
  fc.assert(
    fc.property(documents, indents, chunkSizes, ({ a, b }, indent, chunkBytes) => {
      const text = JSON.stringify({ a, other: { a: b }, count: 1, b }, null, indent);
      expect(listsOf(text, chunkBytes)).toBe(JSON.stringify({ a, b }));
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('refuses exactly what JSON.parse refuses', () => {
  const parses = (text) => {
    try {
      return Boolean(JSON.parse(text));
    } catch {
      return false;
    }
  };
  const patches = fc.constantFrom('', ',', '"', '{', '}', '[', ']', ':', '\\', '0');
  fc.assert(
    fc.property(
      documents,
      indents,
      chunkSizes,
      fc.nat(),
      patches,
      (lists, indent, size, n, patch) => {
        const characters = [...JSON.stringify(lists, null, indent)];
        characters.splice(n % characters.length, n % 3, patch);
        const text = characters.join('');
        expect(listsOf(text, size).startsWith('{')).toBe(parses(text));
      }
    ),
    { seed: 2, numRuns: 1500 }
  );
});

test.each([0, 1, 2])('holds item %i of three to the nesting limit', (at) => {
  const nested = (depth) => {
    const items = ['{"id":1}', '{"id":2}', '{"id":3}'];
    items[at] = `{"id":${'['.repeat(depth - 3)}${']'.repeat(depth - 3)}}`;
    return `{"a":[${items}]}`;
  };
  expect(listsOf(nested(MAX_NESTING))).toBe(nested(MAX_NESTING));
  expect(listsOf(nested(MAX_NESTING + 1))).toBe('tooDeep');
  expect(listsOf(nested(100_000))).toBe('tooDeep');
});

test('gives up on an endless item as soon as it passes the limit', () => {
  const reader = createDocumentReader({ item() {} });
  const chunk = Buffer.alloc(65_536, 'x');
  let fed = 0;
  reader.write(Buffer.from('{"a":[{"id":1},{"id":"'));
  expect(() => {
    for (; fed < 2 * MAX_ITEM_LENGTH; fed += chunk.length) reader.write(chunk);
  }).toThrow('itemTooLong');
  expect(Math.abs(fed - MAX_ITEM_LENGTH)).toBeLessThan(2 * chunk.length);
});
