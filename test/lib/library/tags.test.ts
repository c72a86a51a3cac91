import fc from 'fast-check';
import { bodySchemas, MAX_TAG_LENGTH } from '@/contract/bodies';
import { matchTags, tagIdOf, tagNamed } from '@/lib/library/tags';
import { excessOver } from '@/lib/library/text';

const anyText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 40 }),
  fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)), size: 'medium' })
);

test('a tag keeps the id that other tablets and backups know it by', () => {
  expect(tagIdOf('Psalms')).toBe('397d05db-d47a-5090-90a4-c32db48f2aaf');
});

test.each([
  ['Psalms', ' pSALMS\n'],
  ['Small group', 'small\u00A0 group'],
  ['Genèse', 'GENE\u0300SE'],
  ['Buße', 'BUSSE'],
  ['BUẞE', 'buße'],
  ['Λόγος', 'ΛΌΓΟΣ'],
  ['Псалмы', 'псалмы'],
])('%j and %j are one tag', (a, b) => {
  expect(tagIdOf(a)).toBe(tagIdOf(b));
});

test.each([
  ['Año', 'Ano'],
  ['诗篇', '詩篇'],
])('%j and %j are two tags', (a, b) => {
  expect(tagIdOf(a)).not.toBe(tagIdOf(b));
});

test('any text has the same id in either case and however its accents are composed', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { id, name } = tagNamed(text);
      const apart = name.normalize('NFD');
      const spellings = [name, apart, apart.toUpperCase(), apart.toLowerCase()];
      expect(spellings.map(tagIdOf)).toEqual(spellings.map(() => id));
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('the field accepts exactly the names that a record can hold', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const tag = tagNamed(text);
      const accepted = tag.name !== '' && excessOver(MAX_TAG_LENGTH, text) === 0;
      expect(bodySchemas.tag.safeParse(tag).success).toBe(accepted);
    }),
    { seed: 2, numRuns: 500, examples: [['𐤀'.repeat(30)], ['𐤀'.repeat(31)]] }
  );
});

test('typing narrows the tags, with those that start so first', () => {
  const tags = ['Epistles', 'Messianic psalms', 'Psalms', 'Πάσχα'].map(tagNamed);
  const names = (typed) => matchTags(tags, typed).map(({ name }) => name);
  expect(names('PS')).toEqual(['Psalms', 'Messianic psalms']);
  expect(names('ΠΆΣ')).toEqual(['Πάσχα']);
  expect(names(' ')).toHaveLength(4);
});
