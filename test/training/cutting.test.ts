import { handwrite } from '@/test/support/handwriting';
import { boundsOf } from '@/training/ink';
import { cutInto, unwrap } from '@/training/recorded/cutting';

const recorded = (text: string) =>
  unwrap(handwrite(text).map((stroke) => stroke.map(([x, y]) => ({ x, y }))));

const strokeCounts = (text: string, labels: string[]) =>
  cutInto(recorded(text), labels).map(({ ink }) => ink.length);

describe('cutting recordings', () => {
  it.each([
    ['meet at noon', ['meet', 'at', 'noon']],
    ['meet at\nnoon', ['meet', 'at', 'noon']],
    ['4:56', [...'4:56']],
  ])('gives each label of %j its own strokes', (text, labels) => {
    expect(strokeCounts(text, labels)).toEqual(labels.map((label) => handwrite(label).length));
  });

  it('gives nothing when the labels do not suit the pieces', () => {
    expect(strokeCounts('Tuesday 24', ['24', 'Tuesday'])).toEqual([]);
    expect(strokeCounts('0000', ['00', '00'])).toEqual([]);
  });

  it('sets several rows on one line', () => {
    expect(boundsOf(recorded('first row\nsecond row\nthird row')).height).toBeLessThan(1.6);
  });
});
