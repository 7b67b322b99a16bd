import { expect } from '@playwright/test';

import type { Account } from '../../../e2e/support/api';
import type { App } from '../../../e2e/support/app';
import { chooseRosterOption } from '../../../e2e/support/students';
import { saveFigure } from '../figures';
import { getRow, openSegment, pressButton, setDevice, waitForText } from './navigation';

const DRAFTS = {
  ja: {
    subject: '【{school}】入試直前講座のお知らせ',
    body: '{student}さんの保護者様\n\n今週土曜日の13時から、入試直前講座を行います。\n筆記用具と過去問題集をお持たせください。',
  },
  en: {
    subject: '{school}: exam course on Saturday',
    body: 'Dear family of {student},\n\nOur exam course starts at 13:00 this Saturday.\nPlease send pencils and the past papers.',
  },
};

async function captureBounce(app: App): Promise<void> {
  await setDevice(app, 'phone');
  await openSegment(app, 'mail:segments.outbox');
  await waitForText(app, 'outbox:fixAddress');
  await saveFigure(app, 'phone-outbox');

  await app.openTab('Students');
  await chooseRosterOption(app, 'filter', 'bounced');
  await saveFigure(app, 'phone-bounced-roster');
  await app.page.getByText(app.t('students:bounced'), { exact: true }).last().click();
  await waitForText(app, 'studentDetail:fixAddress');
  await saveFigure(app, 'phone-bounced-student');
  await pressButton(app, 'common:back');
  await chooseRosterOption(app, 'filter', 'all');
  await app.openTab('Mail');
}

/** Resends the demo's failed and bounced mail, which the sink accepts. */
async function resendUndelivered(account: Account): Promise<void> {
  for (const status of ['failed', 'bounced']) {
    for (const { id } of await account.list<{ id: string }>(`/messages?status=${status}`)) {
      await account.send('POST', `/messages/${id}/retry`);
    }
  }
}

export async function captureMail(app: App, account: Account): Promise<void> {
  await captureBounce(app);

  await setDevice(app, 'tablet');
  await openSegment(app, 'mail:segments.outbox');
  await app.page
    .getByRole('button', { name: /入試対策講座/ })
    .first()
    .click();
  await waitForText(app, 'outbox:deliveries');
  await saveFigure(app, 'tablet-outbox');
  await resendUndelivered(account);

  await openSegment(app, 'mail:segments.compose');
  await openSegment(app, 'mail:audiences.grade');
  await app.page.getByRole('checkbox', { name: '中3' }).click();
  await app.getField(app.t('mail:subject')).fill(DRAFTS[app.language].subject);
  await app.getField(app.t('mail:body')).fill(DRAFTS[app.language].body);
  await waitForText(app, 'mail:from');
  await expect(app.page.getByText(/さくら学習塾.*(入試直前|exam course)/)).toBeVisible();
  await saveFigure(app, 'tablet-compose');

  await openSegment(app, 'mail:segments.templates');
  await getRow(app, 'templates:inUse').click();
  await saveFigure(app, 'tablet-templates');
}
