import { BOOK_CODES } from '@/contract/passage';
import { passageLink } from '@/lib/scripture/links';
import { parsePassage } from '@/lib/scripture/typed';
import { passage } from './passages';

const link = (target, kind, to) => passageLink(to, { target, customTemplate: '' }, kind);

test.each([
  ['youVersion', 'app', 'John 3', 'youversion://bible?reference=JHN.3'],
  ['youVersion', 'app', 'John 3:16', 'youversion://bible?reference=JHN.3.16'],
  ['youVersion', 'app', 'John 3:16-18', 'youversion://bible?reference=JHN.3.16-18'],
  ['youVersion', 'app', 'John 3:36-4:2', 'youversion://bible?reference=JHN.3.36'],
  ['youVersion', 'app', 'Matthew 5-7', 'youversion://bible?reference=MAT.5'],
  ['youVersion', 'web', 'John 3:16-18', 'https://www.bible.com/bible/1/JHN.3.16-18'],
  ['logos', 'app', 'John 3', 'logosref:Bible.jhn.3'],
  ['logos', 'app', 'John 3:16-18', 'logosref:Bible.jhn.3.16'],
  ['logos', 'app', 'Song of Songs 2:4', 'logosref:Bible.sos.2.4'],
  ['logos', 'web', 'John 3:16-18', 'https://ref.ly/Jn3.16-18'],
  ['logos', 'web', 'Genesis 1:1-2:4', 'https://ref.ly/Ge1.1-2.4'],
  ['logos', 'web', 'Revelation 22', 'https://ref.ly/Re22'],
  ['oliveTree', 'app', 'John 3:16-18', 'olivetree://bible/jn.3.16'],
  ['oliveTree', 'app', '1 Corinthians 13', 'olivetree://bible/1co.13'],
  ['oliveTree', 'web', 'Jude 5', 'olivetree://bible/jde.1.5'],
])('%s (%s) opens %s', (target, kind, text, url) => {
  expect(link(target, kind, parsePassage(text))).toBe(url);
});

test.each(['youVersion', 'logos', 'oliveTree'])('%s has its own link for every book', (target) => {
  for (const kind of ['app', 'web']) {
    const links = BOOK_CODES.map((book) => link(target, kind, passage(book, 1, 1)));
    expect(new Set(links).size).toBe(66);
  }
});
