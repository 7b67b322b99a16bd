import type { MessageResponse, TemplateResponse } from '../src/services/api/schema';
import { createAddress, expect, test } from './support/fixtures';
import { fillDraft, previewAndSend } from './support/mail';

test('a broadcast to 4 guardians, 2 of whom share an address, has 3 recipients', async ({
  app,
  page,
  account,
  sink,
}) => {
  const sharedAddress = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [sharedAddress, createAddress()]);
  await account.createStudent({ name: 'Aoki Ren' }, [sharedAddress]);
  await account.createStudent({ name: 'Kato Mei' }, [createAddress()]);
  await app.openStaffTab(account, 'Mail');

  await fillDraft(app, 'Closed today', 'Dear family of {student}');
  await app.getButton('Preview').click();
  await expect(page.getByRole('dialog').getByText('3 recipients')).toBeVisible();
  await app.getButton('Send').click();

  await expect(page.getByRole('button', { name: /Closed today.*Sent/ })).toBeVisible();
  expect(await account.list('/messages')).toMatchObject([{ recipientCount: 3 }]);
  expect(await sink.waitForMails(sharedAddress)).toMatchObject([
    { body: expect.stringContaining('Aoki Hina・Aoki Ren') },
  ]);
});

test('a grade mail reaches only that grade', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki Hina', grade: '小5' }, [createAddress()]);
  await account.createStudent({ name: 'Kato Mei', grade: '中3' }, [createAddress()]);
  await app.openStaffTab(account, 'Mail');

  await app.getTab('Grade').click();
  await page.getByRole('checkbox', { name: '中3' }).click();
  await fillDraft(app, 'Exam course', 'Details');
  await previewAndSend(app);

  await expect
    .poll(() => account.list('/messages'))
    .toMatchObject([{ recipientCount: 1, student: { name: 'Kato Mei' } }]);
});

test('one guardian can be found and chosen alone', async ({ app, page, account, sink }) => {
  const chosenAddress = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [createAddress(), chosenAddress]);
  await account.createStudent({ name: 'Kato Mei' }, [createAddress()]);
  await app.openStaffTab(account, 'Mail');

  await app.getTab('Individuals').click();
  await app.getButton('Choose recipients').click();
  await app.getField('Search students or guardians').fill('guardian 2');
  await expect(page.getByRole('checkbox', { name: 'Kato Mei' })).toBeHidden();
  await page.getByRole('checkbox', { name: chosenAddress }).click();
  await app.getButton('Done').click();
  await fillDraft(app, 'Just for you', 'Details');
  await previewAndSend(app);

  await sink.waitForMails(chosenAddress);
  expect(await account.list('/messages')).toMatchObject([{ recipientCount: 1 }]);
});

test('an empty subject and audience give field errors and keep the body', async ({ app, page, account }) => {
  await app.openStaffTab(account, 'Mail');
  await app.getTab('Individuals').click();
  await fillDraft(app, ' ', 'Typed text');

  await app.getButton('Preview').click();

  await expect(page.getByRole('alert')).toHaveText(['Choose at least one recipient', 'Fill in this field']);
  await expect(app.getField('Body')).toHaveValue('Typed text');
});

test('an empty body gives a field error and keeps the subject', async ({ app, page, account }) => {
  await app.openStaffTab(account, 'Mail');
  await fillDraft(app, 'Typed text', '');

  await app.getButton('Preview').click();

  await expect(page.getByRole('alert')).toHaveText(['Fill in this field']);
  await expect(app.getField('Subject')).toHaveValue('Typed text');
});

test('a placeholder is inserted at the cursor, and typing continues after it', async ({
  app,
  page,
  account,
}) => {
  await app.openStaffTab(account, 'Mail');
  await app.getField('Body').pressSequentially('Dear , hello');
  for (let count = 0; count < ', hello'.length; count += 1) await page.keyboard.press('ArrowLeft');

  await app.getButton('Insert Student').click();
  await page.keyboard.type(' at ');
  await app.getButton('Insert School').click();

  await expect(app.getField('Body')).toHaveValue('Dear {student} at {school}, hello');
});

test('the preview points out a mistyped placeholder and a student with no address', async ({
  app,
  page,
  account,
}) => {
  await account.createStudent({ name: 'Aoki Hina' }, [createAddress()]);
  await account.createStudent({ name: 'Kato Mei' });
  await app.openStaffTab(account, 'Mail');
  await fillDraft(app, 'For {student}', 'From {scool}');

  await app.getButton('Preview').click();

  await expect(page.getByText('For Aoki Hina')).toBeVisible();
  await expect(page.getByText("{scool} won't be filled in")).toBeVisible();
  await expect(page.getByText('1 student has no address: Kato Mei')).toBeVisible();
});

test('the draft survives a restart', async ({ app, account }) => {
  await app.openStaffTab(account, 'Mail');
  await fillDraft(app, 'Half written', 'To be continued');

  await app.openTab('Kiosk');
  await app.restart();
  await app.unlock();
  await app.openTab('Mail');

  await expect(app.getField('Subject')).toHaveValue('Half written');
  await expect(app.getField('Body')).toHaveValue('To be continued');
});

test('a double tap on Send creates one message', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki Hina' }, [createAddress()]);
  await app.openStaffTab(account, 'Mail');
  await fillDraft(app, 'Only once', 'Details');
  await app.getButton('Preview').click();
  await expect(app.getButton('Send')).toBeEnabled();

  // Both clicks are dispatched before React can disable the button.
  await app.getButton('Send').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('button', { name: /Only once.*Sent/ })).toBeVisible();
  expect(await account.list('/messages')).toHaveLength(1);
});

test('the same text sent again later is a second message', async ({ app, account, sink }) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await app.openStaffTab(account, 'Mail');

  for (const mailCount of [1, 2]) {
    await app.getTab('Compose').click();
    await fillDraft(app, 'Reminder', 'Details');
    await previewAndSend(app);
    await expect(app.getTab('Outbox')).toHaveAttribute('aria-selected', 'true');
    await sink.waitForMails(address, mailCount);
  }
});

test('a draft can be saved as a template', async ({ app, page, account }) => {
  await app.openStaffTab(account, 'Mail');
  await fillDraft(app, 'Sports day', 'Bring a hat');

  await app.getButton('Save as template').click();

  await expect(page.getByText('Template saved')).toBeVisible();
  expect(await account.list<TemplateResponse>('/templates')).toContainEqual(
    expect.objectContaining({ category: 'broadcast', title: 'Sports day', body: 'Bring a hat' }),
  );
});

test("Send praise opens Compose with the student's guardians and the praise templates", async ({
  app,
  page,
  account,
  sink,
}) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await account.createStudent({ name: 'Kato Mei' }, [createAddress()]);
  await app.openStaffTab(account, 'Students');
  await page.getByRole('button', { name: /Aoki Hina/ }).click();

  await app.getButton('Send praise').click();
  await page.getByRole('button', { name: /よくがんばりました/ }).click();
  await previewAndSend(app);

  expect(await sink.waitForMails(address)).toMatchObject([
    { subject: 'Aoki Hinaさん、よくがんばりました！' },
  ]);
  expect(await account.list<MessageResponse>('/messages')).toMatchObject([
    { kind: 'praise', recipientCount: 1 },
  ]);
});
