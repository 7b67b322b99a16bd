import type { Account } from './support/api';
import type { App } from './support/app';
import { createAddress, expect, test } from './support/fixtures';
import { fillDraft } from './support/mail';
import { postEvent } from './support/students';

async function openTemplates(app: App, account: Account): Promise<void> {
  await app.openStaffTab(account, 'Mail');
  await app.getTab('Templates').click();
}

test('an English school gets the English built-in templates', async ({ app, page, newAccount }) => {
  await newAccount.createSchool({ language: 'en' });

  await openTemplates(app, newAccount);

  await expect(page.getByRole('button', { name: /{student} has left.*In use/ })).toBeVisible();
});

test('an edited built-in template is what the next arrival sends', async ({ app, page, account, sink }) => {
  const address = createAddress();
  const student = await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await openTemplates(app, account);

  await page.getByRole('button', { name: /入室しました（/ }).click();
  await expect(app.getButton('Delete template')).toBeHidden();
  await app.getField('Subject').fill('{student} is here with {points} point');
  await page.getByRole('switch', { name: 'Use this template' }).click();
  await app.getButton('Save').click();
  await expect(page.getByText('Template saved')).toBeVisible();
  await postEvent(account, student, 'arrive');

  expect(await sink.waitForMails(address)).toMatchObject([{ subject: 'Aoki Hina is here with 1 point' }]);
});

test('a template of your own can be added and deleted', async ({ app, page, account }) => {
  await openTemplates(app, account);
  await app.getButton('Add template').click();
  await page.getByRole('combobox', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Departure' }).click();
  await fillDraft(app, 'See you soon', 'Details');
  await app.getButton('Save').click();

  await page.getByRole('button', { name: /See you soon/ }).click();
  await app.getButton('Delete template').click();
  await app.getButton('Delete').click();

  await expect(page.getByText('Template deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: /See you soon/ })).toBeHidden();
});
