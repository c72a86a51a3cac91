import { outlineOf } from '@/lib/ink/outline';
import { ruleHeights } from '@/lib/ink/page';
import { unpaced } from '@/lib/pace';
import { pageMarkup } from '@/lib/pdf/pageMarkup';
import { printDocument } from '@/lib/pdf/printDocument';
import { scribbles, strokeThrough } from '@/test/support/notes';

const values = (markup, attribute) =>
  [...markup.matchAll(new RegExp(` ${attribute}="([^"]*)"`, 'g'))].map(([, value]) => value);

test("a page has the screen's rules and outlines, with highlights under the ink", async () => {
  const [word, swipe] = scribbles(2);
  const ink = strokeThrough(word);
  const highlight = strokeThrough(swipe, { tool: 'highlighter', width: 20, opacity: 0.35 });
  const markup = await pageMarkup('wide', [ink, highlight], unpaced);
  expect(values(markup, 'y').map(Number)).toEqual(ruleHeights('wide'));
  expect(values(markup, 'd')).toEqual([highlight, ink].map((one) => outlineOf(one.points, one)));
  expect(values(markup, '(?:fill-)?opacity')).toEqual(['0.35']);
});

test('a title stays text', () => {
  expect(printDocument('</title><script>Q&A', [])).toContain(
    '<title>&lt;/title&gt;&lt;script&gt;Q&amp;A</title>'
  );
});
