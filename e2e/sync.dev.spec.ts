import { randomUUID } from 'node:crypto';
import { denseNotes, writeBackupFile } from '@/test/support/backupFile';
import { inkColors, paper } from '@/theme/paper';
import { exportBackup, importBackup } from './support/backup';
import { test as base, expect } from './support/fixtures';
import { button, handOn, newNote } from './support/hand';
import { expectColor } from './support/paper';

/** `other` is a second tablet: a browser profile with storage of its own. */
const test = base.extend({
  other: async ({ browser }, run) => {
    const profile = await browser.newContext();
    await run(await profile.newPage());
    await profile.close();
  },
});

const lineAt = (y) => [200, 300, 400].map((x) => [x, y]);
const loopAround = (y) => [
  ...[150, 450].map((x) => [x, y - 50]),
  ...[450, 150].map((x) => [x, y + 50]),
];
const expectLineAt = (page, y, color = inkColors.black) => expectColor(page, [300, y], color);
const expectStatus = (page, state) => expect(button(page, `Sync status: ${state}`)).toBeVisible();
const openNote = (page) => button(page, /^Untitled/).click();

/** From the note list. */
async function signIn(page, login) {
  await button(page, 'Sign in').click();
  const opening = page.waitForEvent('popup');
  await button(page, 'Sign in with Test login').click();
  const logins = await opening;
  await logins.getByRole('textbox').fill(login);
  await button(logins, 'Continue').click();
  await logins.waitForEvent('close');
}

async function inSettings(page, work) {
  await button(page, 'More').click();
  await button(page, 'Settings').click();
  await work();
  await expect(button(page, 'Sign in with Test login')).toBeVisible();
  await button(page, 'Back').click();
}

/** From the note list. */
async function contentsOf(page) {
  const { exportedAt: _, strokes, ...rest } = await exportBackup(page);
  return { ...rest, strokes: strokes.sort((a, b) => a.id.localeCompare(b.id)) };
}

async function addTag(page, name) {
  await button(page, 'Options for Untitled').click();
  await button(page, 'Edit tags').click();
  await page.getByRole('textbox').fill(name);
  await button(page, /^Create/).click();
  await expect(button(page, `Remove ${name}`)).toBeVisible();
  await button(page, 'Close').click();
}

test('two tablets ink one page offline, then show the same ink, tags and corrected chips', async ({
  page,
  hand,
  other,
}) => {
  test.slow();
  const login = randomUUID();
  const otherHand = await handOn(other);
  const onBoth = (work) => Promise.all([page, other].map(work));
  await onBoth((tablet) => tablet.goto('/'));
  await newNote(page);
  await button(page, 'Back').click();
  await onBoth(async (tablet) => {
    await signIn(tablet, login);
    await openNote(tablet);
    await expectLineAt(tablet, 300, paper.sheet);
  });

  await onBoth((tablet) => tablet.context().setOffline(true));
  await hand.draw([lineAt(300)]);
  await otherHand.draw([lineAt(520)]);
  await button(other, 'Lasso').click();
  await otherHand.draw([loopAround(520)]);
  for (const name of ['Link a passage', 'Psalms', '2', '3', 'Confirm'])
    await button(other, name).click();
  await onBoth((tablet) => button(tablet, 'Back').click());
  await addTag(page, 'Sermons');
  await onBoth((tablet) => expectStatus(tablet, 'offline'));

  await onBoth(async (tablet) => {
    await tablet.context().setOffline(false);
    await expect(button(tablet, 'Sermons')).toBeVisible();
    await expectStatus(tablet, 'synced');
    await openNote(tablet);
    await expect(button(tablet, 'Psalm 23')).toBeVisible();
    for (const y of [300, 520]) await expectLineAt(tablet, y);
  });

  await test.step('ink arrives in an open note, and undo still takes back only its own', async () => {
    await hand.draw([lineAt(740)]);
    await otherHand.draw([lineAt(960)]);
    await expectLineAt(other, 740);
    await expectLineAt(page, 960);
    await button(page, 'Undo').click();
    await onBoth((tablet) => expectLineAt(tablet, 740, paper.sheet));
  });

  const [mine, theirs] = await onBoth(async (tablet) => {
    await button(tablet, 'Back').click();
    return contentsOf(tablet);
  });
  expect(mine.strokes).toHaveLength(3);
  expect(theirs).toEqual(mine);
});

test('a large first upload outlasts a lost push, and reaches the other tablet whole', async ({
  page,
  other,
}, { outputDir }) => {
  test.slow();
  const login = randomUUID();
  const file = `${outputDir}/notes.json`;
  await writeBackupFile(file, denseNotes(6, 3));
  await page.goto('/');
  await importBackup(page, file);

  let pushes = 0;
  await page.route('**/sync/push', async (route) => {
    pushes += 1;
    if (pushes !== 5) return route.continue();
    await expect(page.getByText(/^Sending your notes: [\d,]+ pen strokes so far$/)).toBeVisible();
    await route.abort();
  });
  await signIn(page, login);
  await expectStatus(page, 'offline');
  await expectStatus(page, 'synced');

  await other.goto('/');
  await signIn(other, login);
  await expectStatus(other, 'synced');
  const [mine, theirs] = await Promise.all([page, other].map(contentsOf));
  expect(mine.strokes).toHaveLength(6300);
  expect(theirs).toEqual(mine);
});

test('notes go nowhere before a sign-in, nor unasked to another or an erased account', async ({
  page,
}) => {
  const calls = [];
  page.on('request', (request) =>
    calls.push(...(request.url().match(/(?<=\/sync\/)(push|pull)\b/g) ?? []))
  );
  await page.goto('/');
  await newNote(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Sync off — notes stay on this device')).toBeVisible();
  expect(calls).toEqual([]);

  await signIn(page, randomUUID());
  await expectStatus(page, 'synced');
  await inSettings(page, () => button(page, 'Sign out').click());
  await page.reload();
  calls.length = 0;

  const second = randomUUID();
  await signIn(page, second);
  await expect(
    page.getByRole('heading', { name: 'Upload your notes to this account?' })
  ).toBeVisible();
  expect(calls).toEqual(['pull']);
  await button(page, 'Upload notes').click();
  await expectStatus(page, 'synced');
  expect(calls).toContain('push');

  await inSettings(page, async () => {
    await button(page, 'Erase synced data').click();
    await button(page, 'Erase').click();
  });
  await signIn(page, second);
  await expect(page.getByRole('heading', { name: 'Upload your notes again?' })).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, /^Untitled/)).toBeVisible();
});
