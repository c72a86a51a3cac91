import fc from 'fast-check';
import { fileNameFor } from '@/lib/pdf/fileName';

test.each([
  ['John 3:16 / 5 May', 'John 3.16 - 5 May'],
  ['Sermon: "Who is my neighbor?"', "Sermon - 'Who is my neighbor'"],
  ['Ἰωάννης [α] 100%', 'Ἰωάννης (α) 100%'],
  ['תהילים כג', 'תהילים כג'],
  ['约翰福音 3:16', '约翰福音 3.16'],
  ['../../notes.db', 'notes.db'],
  ['evil\u202Efdp.exe', 'evilfdp.exe'],
  ['CON', 'CON_'],
  ['...?', ''],
])('%s becomes %s', (title, name) => expect(fileNameFor(title)).toBe(name));

test('any title gives a name that a file system takes', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'/\\:. \0\n'),
    fc.string({ unit: 'binary', maxLength: 3 })
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 100, size: 'max' }), (title) => {
      const name = fileNameFor(title);
      expect(name).not.toMatch(/[\p{Cc}\p{Cs}/\\:*?"<>|]|^[. ]|[. ]$/u);
      expect(Buffer.byteLength(`${name} (99).pdf`)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 }
  );
});
