import fc from 'fast-check';
import { byPosition, placePage } from '@/lib/notes/pageOrder';

function insert(pages, id, index) {
  const placed = placePage(pages, id, index);
  return [...pages.filter((page) => !placed.some((other) => other.id === page.id)), ...placed].sort(
    byPosition
  );
}

const ids = (pages) => pages.map(({ id }) => id);

test('a page lands where it is put, even among tied positions or after the gap is used up', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -2, max: 2 })), fc.nat(), (positions, pick) => {
      let pages = positions.map((position, i) => ({ id: `old${i}`, position })).sort(byPosition);
      const index = pick % (pages.length + 1);
      const expected = ids(pages);
      for (let n = 0; n < 70; n++) {
        pages = insert(pages, `new${n}`, index);
        expected.splice(index, 0, `new${n}`);
      }
      expect(ids(pages)).toEqual(expected);
    }),
    { seed: 5 }
  );
});
