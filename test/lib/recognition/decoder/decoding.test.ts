import fc from 'fast-check';
import { unpaced } from '@/lib/pace';
import { ALPHABET, BLANK, CLASS_OF } from '@/lib/recognition/alphabet';
import { searchBeam } from '@/lib/recognition/decoder/beam';
import { readMentions } from '@/lib/recognition/decoder/readMentions';
import { readWords } from '@/lib/recognition/decoder/readWords';
import { spellOn, WORD_START } from '@/lib/recognition/decoder/spelling';
import { readSteps } from '@/lib/recognition/decoder/steps';
import { findReferences } from '@/lib/recognition/findReferences';
import { formatPassage } from '@/lib/scripture/passage';
import { describeChips } from '../chips';

/**
 * Decodes what a network would give for a line with one stroke for each character. In "3:1{68}"
 * the last is a 6 or, less likely, an 8, and "_" stands for nothing.
 */
async function decode(line, lead = 0.6) {
  const slots = [...line.matchAll(/\{(..)\}|./g)].map((match) => match[1] ?? match[0]);
  const scores = new Float32Array(2 * slots.length * ALPHABET.length);
  const strokes = [];
  slots.forEach(([first, second = first], index) => {
    const at = 2 * index;
    scores[at * ALPHABET.length + (CLASS_OF.get(first) ?? BLANK)] += lead;
    scores[at * ALPHABET.length + (CLASS_OF.get(second) ?? BLANK)] += 1 - lead;
    scores[(at + 1) * ALPHABET.length + BLANK] = 1;
    if (first !== ' ')
      strokes.push({ id: first + index, from: at, to: at + 1, box: { x: at, y: 0, w: 2, h: 2 } });
  });
  const steps = await readSteps(scores, unpaced);
  const words = await readWords(steps, strokes, unpaced);
  const mentions = await readMentions(steps, strokes, unpaced);
  const strokeIds = strokes.map(({ id }) => id);
  const { references } = findReferences([{ strokeIds, mentions, box: strokes[0].box }]);
  return { words, references };
}

test.each([
  ['a clear reference', 'John 3:16', 'John 3:16'],
  ['a name with unclear letters', 'Ro{nm}a{un}s 8:28', 'Romans 8:28'],
  ['a long name with a wrong letter', 'Feuteronomy 6:4', 'Deuteronomy 6:4'],
  ['a long name with a missed letter', 'see hilippians 4:13', 'Philippians 4:13'],
  ['a short word that is one letter from a name', 'Bob 7:15', ''],
  ['a short word that holds a name', 'Dean 4:15', ''],
  ['a word that ends in a name', 'harvest 4:10', ''],
  ['a bracket that looks like a 1', '(Heb 12:2{)1}', 'Hebrews 12:2'],
  ['a verse part that looks like a digit', 'John 3:16{9a}', 'John 3:16'],
  ['digits that look like letters', 'John {l1}{O0}:{S5}', 'John 10:5'],
  ['a gap within a number', 'John 3:1{ _}6', 'John 3:16'],
  ['no gap beside the words around it', 'see{_ }John 3:16{_ }now', 'John 3:16'],
  ['an unclear digit', 'John 3:1{68}', '?John 3:16'],
  ['an unclear book', 'I{_ }Sa{_m} 6:8', '?1 Samuel 6:8'],
  ['a label that is nearly a name', 'Ro{o_}m 4', ''],
  ['a date that is nearly a reference', 'J{ao}n 4', ''],
  ['doubt about only one of two', 'Rom 8:1 John 5:2{41}', 'Romans 8:1 | ?John 5:24'],
])('%s: %s gives "%s"', async (_, line, chips) => {
  expect(describeChips((await decode(line)).references)).toBe(chips);
});

test.each([0.999, 0.95, 0.7])(
  'ink that is %d sure of a bad chapter is not mended',
  async (lead) => {
    const [{ status, candidates }] = (await decode('Jude {31}:5', lead)).references;
    expect(status).toBe('ambiguous');
    expect(formatPassage(candidates[0])).toBe('Jude 1:5');
  }
);

test('no words around a clear reference can cost it its chip', async () => {
  const stem = fc.constantFrom('', 'week', 'thess', 'romans', 'chapter', 'september');
  const word = fc
    .tuple(stem, fc.stringMatching(/^[cdeghkoqtx]{1,4}$/))
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(word, word, word, async (before, next, last) => {
      const { references } = await decode(`${before} James 2:20 ${next} ${last}`);
      expect(describeChips(references)).toBe('James 2:20');
    }),
    { seed: 11, examples: [['see', 'next', 'weekc']] }
  );
});

test('an unclear digit offers both readings', async () => {
  const [{ candidates }] = (await decode('John 3:1{68}')).references;
  expect(candidates.map(formatPassage).slice(0, 2)).toEqual(['John 3:16', 'John 3:18']);
});

test('a chip owns the strokes of its reference and no others', async () => {
  const { references } = await decode('see (1 Cor 13:4, 7) again');
  const inks = references.map(({ strokeIds }) => strokeIds.map(([char]) => char).join(''));
  expect(inks).toEqual(['1Cor13:4', '7']);
});

test('spelling settles unclear words, and the runner-up is kept for search', async () => {
  const { words } = await decode('amazing gr{oa}ce', 0.55);
  expect(words).toMatchObject([
    { text: 'amazing', strokeCount: 7, box: { x: 0, w: 14 } },
    { text: 'grace', alternatives: ['groce'], strokeCount: 5, box: { x: 16, w: 10 } },
  ]);
});

test('what may follow any letters adds up to about one', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[aeinorst]{0,8}$/), (word) => {
      const context = [...word].reduce((at, letter) => spellOn(at, letter).context, WORD_START);
      const chances = [...' abcdefghijklmnopqrstuvwxyz'].map(
        (next) => spellOn(context, next).chance
      );
      expect(Math.abs(chances.reduce((sum, chance) => sum + chance) - 1)).toBeLessThan(0.15);
    }),
    { seed: 3 }
  );
});

test('the beam search gives each text the weight of all its alignments', async () => {
  const anyText = {
    start: '',
    keyOf: (text) => text,
    moves: (text, char) => [{ state: text + char, weight: 1 }],
  };
  const chance = fc.integer({ min: 2, max: 9 }).map((tenths) => tenths / 10);
  const anySteps = fc.array(fc.record({ _: chance, a: chance, b: chance }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(anySteps, async (columns) => {
      const alignments = columns.reduce(
        (heads, column) =>
          heads.flatMap(([text, weight]) =>
            Object.entries(column).map(([char, factor]) => [text + char, weight * factor])
          ),
        [['', 1]]
      );
      const weigh = (some) => some.reduce((sum, [, weight]) => sum + weight, 0);
      const collapse = ([text]) => `${text.replace(/(.)\1+/g, '$1').replaceAll('_', '')} `;
      const steps = columns.map(({ _: blank, ...chars }, at) => ({
        at,
        blank,
        guesses: Object.entries(chars).map(([char, chance]) => ({
          symbol: CLASS_OF.get(char),
          char,
          chance,
        })),
      }));
      const transcripts = await searchBeam(steps, anyText, 100, unpaced);
      expect(transcripts).toHaveLength(new Set(alignments.map(collapse)).size);
      for (const { text, share } of transcripts) {
        const own = alignments.filter((alignment) => collapse(alignment) === text);
        expect(share).toBeCloseTo(weigh(own) / weigh(alignments), 6);
      }
    }),
    { seed: 5 }
  );
});
