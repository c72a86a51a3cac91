import type { Ruling } from '@/contract/bodies';
import type { highlighterColors, inkColors } from '@/theme/paper';

export interface SampleNote {
  title: string;
  tags: string[];
  daysAgo: number;
  ruling: Ruling;
  ink: keyof typeof inkColors;
  accent: keyof typeof inkColors;
  highlighter: keyof typeof highlighterColors;
  /**
   * "#" starts a heading and ">" a line in the accent colour. Words can be *highlighted*,
   * _underlined_ or {boxed}.
   */
  pages: string[];
}

const SERMON = { ruling: 'medium', ink: 'black', accent: 'blue', highlighter: 'yellow' } as const;
const STUDY = { ruling: 'medium', ink: 'blue', accent: 'red', highlighter: 'green' } as const;
const JOURNAL = { ruling: 'wide', ink: 'brown', accent: 'green', highlighter: 'yellow' } as const;
const GROUP = { ruling: 'none', ink: 'black', accent: 'purple', highlighter: 'pink' } as const;

export const SAMPLE_NOTES: SampleNote[] = [
  {
    ...SERMON,
    title: 'No condemnation',
    tags: ['Sermons', 'Romans'],
    daysAgo: 1,
    pages: [
      `# _No condemnation_

Sunday morning, Romans 8:1-17

> The verdict is already in
   Not earned and not on probation.
   *Grace comes first*, obedience follows.
   It answers the cry of Rom 7:24

> The Spirit gives life
   A new mind, set on new things.
   Promised long before in Ezekiel 36:26

> We are family now
   _Adoption_, not employment.
   Children may say Father, see Gal 4:6

The chapter opens with no condemnation
and closes with *no separation*.

Learn by heart: Romans 8:28

> {Where am I still trying to earn it?}`,
      `# Groaning and glory

Creation groans, and so do we: Rom 8:22-23
Hope is *waiting with patience*.

When words run out, the Spirit prays.
Compare 2 Cor 4:17

> Nothing on the list can part us from love.
Romans 8:38-39`,
    ],
  },
  {
    ...JOURNAL,
    title: 'The Lord is my shepherd',
    tags: ['Psalms', 'Mornings'],
    daysAgo: 3,
    pages: [
      `# Psalm 23

Slow reading, early, with coffee.

He leads, feeds and *restores*.
The sheep mostly just follow.

In the valley "he" turns into "you".
> Trouble turns talk into _prayer_.

The good shepherd: John 10:11
The bad ones: Ezekiel 34:2
Carried like lambs: Isaiah 40:11

Goodness and *mercy* chase me home.

> {Rest is part of following}`,
    ],
  },
  {
    ...STUDY,
    title: 'Word study: grace',
    tags: ['Word studies'],
    daysAgo: 6,
    pages: [
      `# _Grace_

Greek charis: favor, kindness, a gift.

> It saves
   Ephesians 2:8-9
   A *gift*, so nobody can boast.
   Freely given, Romans 3:24

> It teaches
   Titus 2:11-12
   Grace trains us, it does not excuse us.

> It is enough
   2 Cor 12:9
   Strength shows up in *weakness*.

> It holds nothing back
   Romans 8:32

Mercy spares what we deserve.
_Grace gives_ what we never could.`,
    ],
  },
  {
    ...GROUP,
    title: 'Two lost sons',
    tags: ['Small group', 'Parables'],
    daysAgo: 9,
    pages: [
      `# Two lost sons

Luke 15:11-32

> The younger
   Wants the gifts without the father.
   Rehearses a speech he never finishes.
> The elder
   Stays home and is just as far away.
   Keeps *score* instead of company.

The father _runs_ in v. 20
Same compassion as Psalm 103:13

Grace offends whoever is counting.

> {Which brother am I this week?}`,
    ],
  },
  {
    ...SERMON,
    title: 'Peace with God',
    tags: ['Sermons', 'Romans'],
    daysAgo: 15,
    pages: [
      `# _Peace with God_

Romans 5:1-11

Peace is a standing before it is a feeling.
We have *access* to grace, like a key.

> The chain
   suffering builds endurance
   endurance builds character
   character builds _hope_
   Same pattern in James 1:2-4

Loved at our worst: Rom 5:8
So loved: John 3:16

> Looks ahead to Romans 8

Abraham simply trusted, Genesis 15:6`,
    ],
  },
  {
    ...STUDY,
    title: 'Joseph: meant for good',
    tags: ['Genesis'],
    daysAgo: 23,
    pages: [
      `# Meant for good

Genesis 37-45

Pit, prison, palace. Thirteen years.
God hardly speaks, yet is *with him*.
   Genesis 39:21

> Forgiveness
   He weeps before he explains.
   He names the wrong as wrong.
   Then he _provides_ for them.

The key to the whole story:
   Genesis 50:20

> Paul says it again in Romans 8:28

{Providence is read backwards}`,
    ],
  },
  {
    ...JOURNAL,
    title: 'Abide',
    tags: ['Mornings'],
    daysAgo: 31,
    pages: [
      `# Abide

John 15:1-8

A branch does not strain. It *stays*.
Pruning is for the fruitful ones.

> What grows: Galatians 5:22-23

A tree by the water, Psalm 1:3
Be still, Psalm 46:10

Ten quiet minutes before the phone.
Thank first, _then_ ask: Phil 4:6`,
    ],
  },
  {
    ...GROUP,
    title: 'Learning to pray',
    tags: ['Small group', 'Prayer'],
    daysAgo: 44,
    pages: [
      `# _Learning to pray_

Matthew 6:9-13

His name, his kingdom, his will.
Then our bread, our debts, our trials.

Every line says *our*, never my.

> Keep knocking: Luke 11:9
> Come boldly: Hebrews 4:16

When we have no words
   Romans 8:26-28

{Next week: bring one honest psalm}`,
    ],
  },
];
