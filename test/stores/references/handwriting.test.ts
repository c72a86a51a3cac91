import { createInkRecognizer } from '@/services/recognition/createInkRecognizer';
import { createNodeNetwork } from '@/services/recognition/nodeNetwork';
import { handwrite } from '../../support/handwriting';
import { saveNote } from '../../support/notes';
import { openReferences, testReferenceAdapters } from '../../support/references';

const recognizer = createInkRecognizer(createNodeNetwork());

test.each([
  [['Rom 8:1 John 5:24'], ['Romans 8:1', 'John 5:24']],
  [['Luke 15\n\n\nv. 20'], ['Luke 15', 'Luke 15:20']],
  [
    ['Luke 15', 'v. 20'],
    ['Luke 15', 'Luke 15:20'],
  ],
  [['Col 3:1-4, 12; 4:2'], ['Colossians 3:1-4', 'Colossians 3:12', 'Colossians 4:2']],
  [['Isa 6:8\n\nI Sam 6:8'], ['Isaiah 6:8', '1 Samuel 6:8']],
])('the bundled model reads saved pages of %j', async (texts, expected) => {
  const { services, stores, chips } = await openReferences(testReferenceAdapters(recognizer));
  const note = await saveNote(services, { pages: texts.map((text) => handwrite(text)) });
  stores.noteReferences.getState().show(note);
  expect(await chips()).toEqual(expected);
});
