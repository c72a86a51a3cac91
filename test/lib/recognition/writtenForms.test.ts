import { findReferences } from '@/lib/recognition/findReferences';
import { formatPassage } from '@/lib/scripture/passage';
import { typedLines } from '@/scripts/typedLines';
import { describeChips } from './chips';

const referencesIn = (text) => findReferences(typedLines(text)).references;

/** Each row is some writing, with "⏎" for a new line, then "→" and what it should give. */
const rows = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('→').map((cell) => cell.trim().replaceAll('⏎', '\n')));

function expectChips(title, table) {
  describe(title, () => {
    test.each(rows(table))('%j gives %j', (text, chips) => {
      expect(describeChips(referencesIn(text))).toBe(chips);
    });
  });
}

expectChips(
  'names',
  `
  II Cor 5:17 → 2 Corinthians 5:17
  1st Peter 2:9 → 1 Peter 2:9
  First John 4:8 → 1 John 4:8
  2Tim3:16 → 2 Timothy 3:16
  1. Cor 13 → ?1 Corinthians 13
  Isa 6:8 → Isaiah 6:8
  I Sam 6:8 → 1 Samuel 6:8
  Is 53:5 → Isaiah 53:5
  Is. 53 → Isaiah 53
  Ephes. 2:8 → Ephesians 2:8
  Song of Sol. 2:4 → Song of Songs 2:4
  Song 2:10 → Song of Songs 2:10
  Revelations 21:4 → Revelation 21:4
  Philipians 1:6 → Philippians 1:6
  Collossians 1:15 → Colossians 1:15
  Mathew 6:33 → Matthew 6:33
  Dueteronomy 6:4 → Deuteronomy 6:4
  Habakuk 2:4 → Habakkuk 2:4
  Ex 20 → Exodus 20
  read mark 5 → Mark 5
  Jud 1:5 → ?Judges 1:5
  Timothy 3:16 → ?1 Timothy 3:16
  3 Peter 1:3 → ?1 Peter 1:3
  2 Romans 8:28 → Romans 8:28
`
);

expectChips(
  'numbers',
  `
  Rom 8.28 → Romans 8:28
  John 3v16 → John 3:16
  John ch. 3, vv. 16-18 → John 3:16-18
  Luke chapter 15 verses 11 to 32 → Luke 15:11-32
  John 3:16ff. → John 3:16
  John 3:16b-17a → John 3:16-17
  Gen 1-2:3 → Genesis 1:1-2:3
  Gen 1:26—2:3 → Genesis 1:26-2:3
  Romans 9–11 → Romans 9-11
  Romans: 8:28 → Romans 8:28
  Jude 24-25 → Jude 1:24-25
  Jude v. 3 → Jude 1:3
  2 John 6 → 2 John 1:6
  John 3 16 → ?John 3:16
  John 3,16 → ?John 3:16
  John 316 → ?John 316
  John 3:1 6 → ?John 3:1
  John 3:16-99 → ?John 3:16-99
`
);

expectChips(
  'lists',
  `
  Col 3:1-4, 12; 4:2 → Colossians 3:1-4 | Colossians 3:12 | Colossians 4:2
  John 3:16,17 → John 3:16 | John 3:17
  Ps 22; 23 and 24 → Psalm 22 | Psalm 23 | Psalm 24
  Rom 3:23 6:23 → Romans 3:23 | Romans 6:23
  Jude 3, 20; 24 → Jude 1:3 | Jude 1:20 | Jude 1:24
  Mt 5:3/Lk 6:20 → Matthew 5:3 | Luke 6:20
  Rom 8:1 John 5:24 → Romans 8:1 | John 5:24
  Rom 12:1-2 John 1:5 → Romans 12:1-2 | John 1:5
  Genesis 1 John 1 → Genesis 1 | John 1
  Rom 8:28, 1 John 3:1 → Romans 8:28 | 1 John 3:1
  Rom 8 1 John 3 → Romans 8 | 1 John 3
  Rom 5:8; 2 Cor 5:21 - 1 Pet 2:24 → Romans 5:8 | 2 Corinthians 5:21 | 1 Peter 2:24
  Romans 1 Cor 13 → 1 Corinthians 13
  Rom 8:28 and 1 Peter → Romans 8:28
  it is 1 John 3:16 → 1 John 3:16
  1. John 3:16 → John 3:16
  l John 3:16 → ?John 3:16
  Mt 5:3/John 3:16 → Matthew 5:3 | John 3:16
  Day 1 John 3:16 → ?1 John 3:16
  Week 2 John 15:5 → John 15:5
`
);

expectChips(
  'other numbers beside a reference',
  `
  Psalm 23 - 3 lessons → Psalm 23
  Luke 15 - 3 parables → Luke 15
  Rev 2 - 7 churches → ?Revelation 2-7
  John 3:16, 2 things to note → John 3:16
  Rom 8:28 and 3 others → Romans 8:28
  Gal 5:22-23 9 fruits → Galatians 5:22-23
  Matt 4:2 - 40 days → Matthew 4:2
  Psalm 23 10/5/2024 → Psalm 23
  Psalm 23, 5 May → Psalm 23
  John 3:16 10:30am → John 3:16
  John 3:16 - 1st point → John 3:16
  John 3:16, 2011 NIV → John 3:16
  Gal 1:10 Am I now seeking → Galatians 1:10
  Rom 8:28 things work together → Romans 8:28
  Col 3:1-4, 12 put on love → Colossians 3:1-4 | Colossians 3:12
`
);

expectChips(
  'lookalikes',
  `
  Meet at 7:30 →
  service is 10:30 →
  it is 5 →
  so 3 of us went →
  Act 2 →
  Mar 3 →
  Song 245 →
  Number 4 →
  coffee with Mark 9:30 →
  call Dan 555-1234 →
  John 7:00 →
  Luke 6 pm →
  James 7-9pm →
  Mark 3/12/24 →
  read Romans 3 times →
  Jonah 3 days in the fish →
  Daniel 605 BC →
  Luke 5 years old →
  a good job 2 all →
  give John 5 copies →
  v. 12 →
`
);

expectChips(
  'bare verses',
  `
  Luke 15⏎the father runs⏎v. 20 → Luke 15 | Luke 15:20
  Luke 15:11⏎vs 20, 24 → Luke 15:11 | Luke 15:20 | Luke 15:24
  Luke 15 lost things (v. 4) → Luke 15 | Luke 15:4
  Luke 15⏎Rom 5:8⏎v10 → Luke 15 | Romans 5:8 | Romans 5:10
  Luke 15⏎1. v. 4 the sheep⏎2 v. 8 the coin → Luke 15 | Luke 15:4 | Luke 15:8
  Luke 15⏎ch. 19:10⏎v. 5 → Luke 15 | Luke 19:10 | Luke 19:5
  Psalm 96⏎sing to the Lord v. 1 → Psalm 96 | Psalm 96:1
  Luke 1⏎Mary's song v. 46 → Luke 1 | ?Luke 1:46
  Matt 5-7⏎v. 3 → Matthew 5-7 | ?Matthew 5:3
  Timothy 3⏎v. 16 → ?1 Timothy 3 | ?1 Timothy 3:16
  Psalm 23:9⏎v. 2 → ?Psalm 23:9 | ?Psalm 23:2
  Luke 15⏎Hymn 77 v. 2 → Luke 15
  Luke 15⏎sing Amazing Grace, verse 3 → Luke 15
  Luke 15⏎Hymn 77⏎v. 2 → Luke 15 | ?Luke 15:2
  Luke 15⏎v. 2 of the hymn → Luke 15
  Luke 15⏎app v2.1 → Luke 15
  Luke 15⏎Elijah vs 20 prophets → Luke 15 | ?Luke 15:20
  Luke 15⏎v. 1 v. 2 → Luke 15 | Luke 15:1 | Luke 15:2
  Luke 15:11-32 v. 20 → Luke 15:11-32 | Luke 15:20
  Luke 15⏎verse 16 of John 3 → Luke 15 | John 3:16
  Luke 15⏎we won 3 v 1 → Luke 15
`
);

expectChips(
  'references that wrap',
  `
  all things, Romans⏎8:28 for good → Romans 8:28
  Rom 8:⏎28 → Romans 8:28
  Rom 8:28-⏎30 → Romans 8:28-30
  Rom 3:23;⏎6:23; 10:9 → Romans 3:23 | Romans 6:23 | Romans 10:9
  love is patient 1⏎Corinthians 13:4 → 1 Corinthians 13:4
  as we read in 1⏎John 4:8 → 1 John 4:8
  God is love 1⏎John 4:8 → ?1 John 4:8
  Song of⏎Songs 2:4 → Song of Songs 2:4
  as in Psalm⏎23 → Psalm 23
  Romans⏎1 John 3 → 1 John 3
  Week 1⏎John 4:8 → John 4:8
  Genesis 1⏎John 1:1 → Genesis 1 | John 1:1
  Psalm 23:⏎1. The shepherd → Psalm 23
  Romans 8⏎28 people came → Romans 8
  Romans 8⏎- 3 truths → Romans 8
  new series in Romans⏎3 things to bring →
  call Mark⏎7:30 choir →
`
);

test.each(
  rows(`
  Jude 3:5 → Jude 1:5
  Timothy 3:16 → 2 Timothy 3:16
  Jud 1:5 → Jude 1:5
  John 316 → John 3:16
  2 John 15:5 → John 15:5
  Ps 119:105-12 → Psalm 119:105-112
  Rom 8:30-28 → Romans 8:28-30
  Ps 23:1-9 → Psalm 23:1-6
`)
)('the amber chip on %j offers %s', (text, meant) => {
  const [{ status, candidates }] = referencesIn(text);
  expect(status).toBe('ambiguous');
  expect(candidates.map(formatPassage)).toContain(meant);
});
