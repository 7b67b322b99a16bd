import { randomUUID } from 'node:crypto';

import { createAddress, expect, getApiUrl, test } from '../support/fixtures';

test('compose', async ({ app, page, demoAccount, saveScreenshot }) => {
  await app.openStaffTab(demoAccount, 'Mail');
  await expect(app.getField(app.t('mail:subject'))).toBeVisible();
  await saveScreenshot('mail-compose-empty');

  await app.getTab(app.t('mail:audiences.guardians')).click();
  await app.getButton(app.t('mail:preview')).click();
  await expect(page.getByText(app.t('mail:audienceRequired'))).toBeVisible();
  await saveScreenshot('mail-compose-errors');

  await app.getButton(app.t('mail:chooseRecipients')).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(4).click();
  await saveScreenshot('mail-compose-recipients');
  await app.getButton(app.t('common:done')).click();

  await app.getButton(app.t('mail:template')).click();
  const template = page.getByRole('button', { name: /休講のお知らせ/ });
  await expect(template).toBeVisible();
  await saveScreenshot('mail-compose-template-picker');
  await template.click();
  await saveScreenshot('mail-compose-individuals');

  await app.getTab(app.t('mail:audiences.grade')).click();
  await page.getByRole('checkbox', { name: '中3' }).click();
  await app.getField(app.t('mail:subject')).fill('入試直前講座のお知らせ {scool}');
  await app.getButton(app.t('mail:preview')).click();
  await expect(page.getByRole('dialog').getByText(app.t('mail:from'))).toBeVisible();
  await saveScreenshot('mail-compose-preview');
  await app.getButton(app.t('mail:backToEditing')).click();
  await saveScreenshot('mail-compose-grade');

  await app.setOffline(true);
  await app.getField(app.t('mail:subject')).fill('入試直前講座のお知らせ');
  await app.getButton(app.t('mail:preview')).click();
  await expect(page.getByRole('dialog').getByText(app.t('mail:previewOffline'))).toBeVisible();
  await saveScreenshot('mail-compose-preview-offline');
  await app.getButton(app.t('mail:sendAnyway')).click();
  await expect(page.getByText(app.t('outbox:onDevice'))).toBeVisible();
  await saveScreenshot('mail-outbox-offline');
});

test('outbox', async ({ app, page, demoAccount, sink, saveScreenshot }) => {
  const addresses = [createAddress(), createAddress(), createAddress()] as const;
  await sink.setMode(addresses[0], 'refuse');
  await sink.setMode(addresses[1], 'unknown_recipient');
  const student = await demoAccount.createStudent({ name: '長谷川 ひより' }, [...addresses]);
  await demoAccount.send('POST', '/messages', {
    id: randomUUID(),
    kind: 'broadcast',
    subject: '保護者面談のご案内',
    body: '{student}さんの保護者様\n\n{school}です。来週、保護者面談を行います。',
    audience: { type: 'students', studentIds: [student.id] },
  });
  await sink.waitForMails(addresses[2]);

  await app.openStaffTab(demoAccount, 'Mail');
  await app.getTab(app.t('mail:segments.outbox')).click();
  const message = page.getByRole('button', { name: /保護者面談のご案内/ }).first();
  await expect(message).toBeVisible();
  await saveScreenshot('mail-outbox');
  await message.click();
  const delivery = page.getByRole('button', { name: new RegExp(`Guardian 2`) });
  await expect(delivery).toBeVisible();
  await saveScreenshot('mail-message-detail');
  await delivery.click();
  await saveScreenshot('mail-delivery');
});

test('empty and unreachable outbox', async ({ app, page, account, saveScreenshot }) => {
  await app.openStaffTab(account, 'Mail');
  await app.getTab(app.t('mail:segments.outbox')).click();
  await expect(page.getByText(app.t('outbox:emptyTitle'))).toBeVisible();
  await saveScreenshot('mail-outbox-empty');

  await page.route(`${getApiUrl()}/messages?*`, (route) => route.abort());
  await app.getButton(app.t('outbox:anyStatus')).click();
  await saveScreenshot('mail-outbox-filter');
  await page.getByRole('radio', { name: app.t('outbox:statuses.failed') }).click();
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('mail-outbox-error');
});

test('templates', async ({ app, page, account, saveScreenshot }) => {
  await app.openStaffTab(account, 'Mail');
  await app.getTab(app.t('mail:segments.templates')).click();
  const template = page.getByRole('button', { name: /入室しました（/ });
  await expect(template).toBeVisible();
  await saveScreenshot('mail-templates');
  await template.click();
  if (app.isTablet) await app.getButton(app.t('common:edit')).click();
  await expect(app.getButton(app.t('common:save'))).toBeVisible();
  await saveScreenshot('mail-template-edit');
});
