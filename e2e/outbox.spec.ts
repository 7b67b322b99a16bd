import { randomUUID } from 'node:crypto';

import type { Account } from './support/api';
import type { App } from './support/app';
import { viewports } from './support/config';
import { createAddress, expect, test } from './support/fixtures';
import { fillDraft, previewAndSend } from './support/mail';

function sendBroadcast(account: Account, subject: string): Promise<unknown> {
  const message = {
    id: randomUUID(),
    kind: 'broadcast',
    subject,
    body: 'Details',
    audience: { type: 'all' },
  };
  return account.send('POST', '/messages', message);
}

async function openOutbox(app: App, account: Account): Promise<void> {
  await app.openStaffTab(account, 'Mail');
  await app.getTab('Outbox').click();
}

test('a mail sent elsewhere appears and becomes sent without a refresh', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki Hina' }, [createAddress()]);
  await openOutbox(app, account);
  await expect(page.getByText('No mail yet')).toBeVisible();

  await sendBroadcast(account, 'From another device');

  await expect(page.getByRole('button', { name: /From another device.*Sent/ })).toBeVisible();
});

test('Retry all resends every failed mail', async ({ app, page, account, sink }) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await sink.setMode(address, 'refuse');
  await sendBroadcast(account, 'First');
  await sendBroadcast(account, 'Second');
  await openOutbox(app, account);
  await expect(page.getByText("2 emails weren't sent")).toBeVisible();

  await sink.setMode(address, 'accept');
  await app.getButton('Retry all').click();

  await sink.waitForMails(address, 2);
  await expect(app.getButton('Retry all')).toBeHidden();
});

test('a bounce names its cause and leads to the contact', async ({ app, page, account, sink }) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await sink.setMode(address, 'unknown_recipient');
  await sendBroadcast(account, 'Notice');
  await openOutbox(app, account);
  await expect(page.getByText("This address doesn't exist")).toBeVisible();

  await app.getButton('Fix address').click();

  await expect(app.getField('Name').first()).toHaveValue('Aoki Hina');
});

test('the status filter hides other mail', async ({ app, page, account, sink }) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await sendBroadcast(account, 'Delivered notice');
  await sink.waitForMails(address);
  await sink.setMode(address, 'unknown_recipient');
  await sendBroadcast(account, 'Returned notice');
  await openOutbox(app, account);

  await app.getButton('Any status').click();
  await page.getByRole('radio', { name: 'Bounced' }).click();

  await expect(page.getByText('Returned notice')).toBeVisible();
  await expect(page.getByText('Delivered notice')).toBeHidden();
});

test('scrolling loads older pages', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki Hina' }, [createAddress()]);
  for (let index = 0; index < 60; index += 1) await sendBroadcast(account, `Notice ${index}.`);
  await openOutbox(app, account);
  await page.getByText('Notice 59.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Notice 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a mail that waits on the device can be cancelled, and is never sent', async ({
  app,
  page,
  account,
  sink,
}) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki Hina' }, [address]);
  await app.openStaffTab(account, 'Mail');
  await app.setOffline(true);
  for (const subject of ['Mistake', 'Correct']) {
    await app.getTab('Compose').click();
    await fillDraft(app, subject, 'Details');
    await previewAndSend(app);
    await expect(page.getByText('Waiting on this device')).toBeVisible();
  }

  await app.getButton('Cancel mail').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel mail' }).click();
  await expect(page.getByText('Mistake')).toBeHidden();
  await app.setOffline(false);

  await expect(page.getByRole('button', { name: /Correct.*Sent/ })).toBeVisible();
  expect(await sink.getMails(address)).toMatchObject([{ subject: 'Correct' }]);
});

test.describe('on a tablet', () => {
  test.use({ viewport: viewports.tablet });

  test('one delivery can be retried beside the list', async ({ app, page, account, sink }) => {
    const [retriedAddress, otherAddress] = [createAddress(), createAddress()];
    await account.createStudent({ name: 'Aoki Hina' }, [retriedAddress, otherAddress]);
    await sink.setMode(retriedAddress, 'refuse');
    await sink.setMode(otherAddress, 'refuse');
    await sendBroadcast(account, 'Notice');
    await openOutbox(app, account);
    await expect(page.getByText("2 emails weren't sent")).toBeVisible();

    await sink.setMode(retriedAddress, 'accept');
    await app.getButton(`Retry for ${retriedAddress}`).click();

    await sink.waitForMails(retriedAddress);
    await expect(page.getByText("1 email wasn't sent")).toBeVisible();
  });
});
