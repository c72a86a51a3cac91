import { startAiStandIn } from '@/dev/cleanup/standIn';
import { handwrite } from '@/test/support/handwriting';
import { turnOnAi } from './support/ai';
import { exportBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { button, newNote } from './support/hand';

/** Every request, from the page or its workers, that is not a plain fetch of one of the app's files. */
function recordOutgoing(page, baseURL) {
  const outgoing = [];
  page.on('websocket', (socket) => outgoing.push(socket));
  page.context().on('request', (request) => {
    const { origin, search } = new URL(request.url());
    if (request.method() !== 'GET' || origin !== baseURL || search) outgoing.push(request);
  });
  return outgoing;
}

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('with AI and sync off, a whole tour sends nothing and offers no AI', async ({
  page,
  hand,
  baseURL,
}) => {
  const outgoing = recordOutgoing(page, baseURL);
  await page.goto('/');
  await newNote(page);
  await hand.draw(handwrite('Jude 3:5'));
  await press(page, 'Check Jude 3:5', 'Jude 1:5');
  await expect(button(page, 'Ask AI')).toHaveCount(0);
  await press(page, 'Confirm', 'Page menu', 'Export PDF');
  await page.locator('iframe').waitFor({ state: 'attached' });
  await press(page, 'Back', /^Options/, 'Edit tags');
  await page.getByRole('textbox').fill('Letters');
  await press(page, /^Create/, 'Done', 'Scripture index', 'Back', 'Search');
  await page.getByRole('textbox').fill('jude');
  await button(page, /Untitled/)
    .first()
    .waitFor();
  await press(page, 'Back');

  const { tags, references } = await exportBackup(page);
  expect([tags.length, references.length]).toEqual([1, 1]);
  expect(outgoing.map((request) => request.url())).toEqual([]);
});

test('with AI on, one request goes out, with no text of another note', async ({
  page,
  hand,
  baseURL,
}) => {
  const standIn = await startAiStandIn();
  await page.route('https://api.openai.com/**', async (route) =>
    route.fulfill({ response: await route.fetch({ url: `${standIn.url}/v1/responses` }) })
  );
  const outgoing = recordOutgoing(page, baseURL);
  await page.goto('/');
  await turnOnAi(page, 'OpenAI', 'test-key');
  for (const text of ['secret worry\nJude 3:5', 'Timothy 3:16']) {
    await newNote(page);
    await hand.draw(handwrite(text));
    await button(page, /^Check/).waitFor();
    await press(page, 'Back');
  }
  await button(page, /^Untitled/)
    .first()
    .click();
  await press(page, /^Check/, 'Ask AI');
  await expect(button(page, '2 Timothy 3:16')).toHaveCount(1);
  await expect(page.getByRole('alert')).toContainText('AI read this as 2 Timothy 3:16');
  standIn.stop();

  expect(outgoing.map((request) => request.url())).toEqual(['https://api.openai.com/v1/responses']);
  expect(standIn.lines).toEqual([[expect.stringMatching(/^⟦0\|Timothy ?3:16⟧$/)]]);
  expect(outgoing[0].postData()).not.toMatch(/secret|worry|Jude/);
});
