import fc from 'fast-check';
import { fillTemplate, PLACEHOLDERS, templateProblem } from '@/lib/scripture/linkTemplate';
import { parsePassage } from '@/lib/scripture/typed';
import { anyPassage } from './passages';

const RUNS = { seed: 3, numRuns: 500 };

test.each([
  ['https://example.test/{abbr}.{chapter}.{verse}', 'Rom 8:28', 'https://example.test/ROM.8.28'],
  ['https://example.test/{abbr}.{chapter}.{verse}', 'Rom 8', 'https://example.test/ROM.8'],
  ['app://{abbr}/{chapter}:{verse}-{verseEnd}', 'John 3:16-18', 'app://JHN/3:16-18'],
  ['app://{abbr}/{chapter}:{verse}-{verseEnd}', 'John 3:36-4:2', 'app://JHN/3:36'],
  ['app://{abbr}/{chapter}:{verse}-{verseEnd}', 'John 3', 'app://JHN/3'],
  ['app://?q={ref}&version=NASB', 'John 3:36-4:2', 'app://?q=John%203%3A36-4%3A2&version=NASB'],
  ['app://?q={book} {chapter}%3A{verse}', '1 John 4', 'app://?q=1%20John%204'],
  ['app://{abbr}?c={chapter}&v={verse}&x=1', 'Ps 23', 'app://PSA?c=23&x=1'],
  ['app://{abbr}/{chapter}?v={verse}&to={verseEnd}&x=1', 'Ps 23', 'app://PSA/23?x=1'],
  ['app://{abbr}/{chapter}?v={verse}-{verseEnd}', 'Ps 23', 'app://PSA/23'],
  ['app://{abbr}/{chapter}#v{verse}', 'Ps 23', 'app://PSA/23'],
  [' Https://example.test/{ref}\n', 'Ps 23', 'https://example.test/Psalm%2023'],
])('%j makes a link to %s', (template, text, url) => {
  expect(fillTemplate(template, parsePassage(text))).toBe(url);
});

test.each([
  ['  ', 'empty'],
  ['example.test/{ref}', 'noScheme'],
  ['example.test:8080/{ref}', 'noScheme'],
  ['{abbr}://{ref}', 'noScheme'],
  ['java\nscript:alert({chapter})', 'noScheme'],
  ['https:{ref}', 'noSite'],
  ['https:///{ref}', 'noSite'],
  ['https://example.test/', 'noPlaceholder'],
  ['https://example.test/{Book}', 'unknownPlaceholder'],
  ['https://example.test/{ref', 'unknownPlaceholder'],
  ['https://example.test/{{ref}}', 'unknownPlaceholder'],
  [' JavaScript:alert({chapter})', 'unsafeScheme'],
  ['data:text/html,{ref}', 'unsafeScheme'],
  ['file:///{ref}', 'unsafeScheme'],
  ['intent://{ref}', 'unsafeScheme'],
])('%j is refused as %s', (template, kind) => {
  expect(templateProblem(template).kind).toBe(kind);
  expect(fillTemplate(template, parsePassage('John 3:16'))).toBeNull();
});

test('an overlong template is refused', () => {
  expect(templateProblem(`app://{ref}${'x'.repeat(2000)}`).kind).toBe('tooLong');
});

test('{ref} carries any passage whole', () => {
  fc.assert(
    fc.property(anyPassage, (passage) => {
      const url = new URL(fillTemplate('https://example.test/?q={ref}&x=1', passage));
      expect(parsePassage(url.searchParams.get('q'))).toEqual(passage);
    }),
    RUNS
  );
});

test('any template has a problem, or makes a finished link under its own safe scheme', () => {
  const starts = ['https://a.test/', 'app:', 'javascript:', ' DATA:', 'java\tscript:', ''];
  const parts = [...PLACEHOLDERS.map((name) => `{${name}}`), ...'.:/?&=# v\n{', '?v=', '%3A'];
  const anyTemplate = fc
    .tuple(fc.constantFrom(...starts), fc.array(fc.constantFrom(...parts)))
    .map(([start, rest]) => start + rest.join(''));
  fc.assert(
    fc.property(anyTemplate, anyPassage, (template, passage) => {
      const link = fillTemplate(template, passage);
      if (templateProblem(template)) expect(link).toBeNull();
      else expect(link).toMatch(/^(https:\/\/a\.test($|[/?#])|app:|v[v.]*:)[^{}\s]*$/);
    }),
    RUNS
  );
});
