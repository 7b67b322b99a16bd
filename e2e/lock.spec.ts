import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { withPausedClock } from './support/kiosk';

async function expectLocked(app: App) {
  await expect(app.page.getByLabel('Exit kiosk')).toBeVisible();
  await expect(app.page.getByRole('tab', { name: 'More', includeHidden: true })).toHaveCount(0);
}

test.beforeEach(({ app, account }) => app.openKiosk(account));

test('a wrong PIN keeps the kiosk locked', async ({ app }) => {
  await app.getButton('Exit kiosk').click();
  await app.enterPin('0000');

  await expect(app.page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await expectLocked(app);
});

test('returning to the kiosk leaves no staff screen underneath, also after a restart', async ({ app }) => {
  await app.unlock();
  await app.openTab('Students');

  await app.openTab('Kiosk');
  await expectLocked(app);

  await app.restart();
  await expectLocked(app);
});

test('the PIN works after an offline restart', async ({ app }) => {
  await app.setOffline(true);
  await app.restart();
  await app.unlock();
});

test('the attempt limit survives a restart', async ({ app }) => {
  await withPausedClock(app, async () => {
    await app.getButton('Exit kiosk').click();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await app.enterPin('0000');
      await expect(app.page.getByText(/^Wrong PIN|^Too many tries/)).toBeVisible();
    }
  });

  await app.restart();
  await app.getButton('Exit kiosk').click();

  await expect(app.page.getByText(/^Too many tries/)).toBeVisible();
  await expect(app.getButton('1')).toBeDisabled();
});

test('"Forgot PIN?" unlocks only with the account password', async ({ app, account }) => {
  await app.getButton('Exit kiosk').click();
  await app.getButton('Forgot PIN?').click();

  await app.getField('Password').fill('not-the-password');
  await app.getButton('Unlock').click();
  await expect(app.page.getByText('Wrong password')).toBeVisible();
  await expectLocked(app);

  await app.getField('Password').fill(account.password);
  await app.getButton('Unlock').click();
  await expect(app.getTab('More')).toBeVisible();
});
