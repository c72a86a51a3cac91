import { handwrite } from '@/test/support/handwriting';
import { turnOnAi } from './support/ai';
import { expect, test } from './support/fixtures';
import { button, newNote } from './support/hand';

test.beforeEach(({ page }) => page.goto('/'));

test('a wrong key is told in a toast, and the chip stays amber', async ({ page, hand }) => {
  await turnOnAi(page, 'OpenAI', 'sk-wrong');
  await newNote(page);
  await hand.draw(handwrite('Jude 3:5'));
  await button(page, 'Check Jude 3:5').click();
  await button(page, 'Ask AI').click();
  await expect(page.getByRole('alert')).toContainText('OpenAI did not accept your API key');
  await button(page, 'Close').click();
  await expect(button(page, 'Check Jude 3:5')).toBeVisible();
});

test('the drawer settles all that the ink allows', async ({ page, hand }) => {
  await turnOnAi(page, 'Anthropic', 'test-key');
  await newNote(page);
  await hand.draw(handwrite('Timothy 3:16\n\nJude 3:5'));
  await button(page, 'Check Jude 3:5').waitFor();
  await button(page, 'References').click();
  await button(page, 'Settle all with AI').click();
  await expect(page.getByRole('alert')).toContainText('AI settled 1 of 2');
  await button(page, 'Close').click();
  await expect(button(page, '2 Timothy 3:16')).toBeVisible();
  await expect(button(page, 'Check Jude 3:5')).toBeVisible();
});
