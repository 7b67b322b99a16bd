import { openMoreEntry } from './support/feeds';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, account }) => {
  await openMoreEntry(app, account, 'inquiry');
  await app.getField('Message').fill('Can I print the roster?');
});

test('without a mail app, the support address can be copied', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.getButton('Send with mail app').click();
  await app.getButton('Copy address').click();

  await expect(app.page.getByText('Copied')).toBeVisible();
  const copiedText = await app.page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain('@');
  await expect(app.page.getByText(copiedText, { exact: true })).toBeVisible();
});

test('leaving with an unsent message asks first', async ({ app }) => {
  await app.getButton('Back').click();
  await app.getButton('Keep editing').click();
  await expect(app.getField('Message')).toHaveValue('Can I print the roster?');
});
