import type { Account } from '../../../e2e/support/api';
import type { App } from '../../../e2e/support/app';
import { confirmTap, getTile, withPausedClock } from '../../../e2e/support/kiosk';
import { saveFigure } from '../figures';
import { closeSheet, pressButton, setDevice, waitForText } from './navigation';

export async function captureKiosk(app: App, account: Account): Promise<void> {
  // Any demo student may already be present, depending on the weekday.
  const studentName = '相沢 凛';
  await account.createStudent({ name: studentName, reading: 'あいざわ りん', grade: '小5' });
  const tile = getTile(app, studentName);
  await setDevice(app, 'tablet');
  await app.openTab('Kiosk');
  await tile.waitFor();
  await saveFigure(app, 'tablet-kiosk');

  await pressButton(app, 'kiosk:openSignage');
  await app.page.getByText(/大学入学共通テスト/).waitFor();
  await waitForText(app, 'feeds:weather.rain');
  await saveFigure(app, 'tablet-signage');
  await pressButton(app, 'signage:exit');
  await app.enterPin();
  await app.openTab('Kiosk');

  await setDevice(app, 'phone');
  await saveFigure(app, 'phone-kiosk', app.getButton(app.t('kiosk:exit')));
  await withPausedClock(app, async () => {
    await tile.click();
    await waitForText(app, 'kiosk:question.arrive');
    await saveFigure(app, 'phone-confirm');
    await pressButton(app, 'kiosk:cancel');
  });

  await pressButton(app, 'kiosk:exit');
  await app.enterPin('12');
  await saveFigure(app, 'phone-pin');
  await closeSheet(app);

  await app.setOffline(true);
  await confirmTap(app, studentName, 'arrive');
  await saveFigure(app, 'phone-offline');
  await app.page.getByRole('status').filter({ hasText: studentName }).waitFor({ state: 'hidden' });

  await app.unlock();
  await saveFigure(app, 'phone-offline-staff', app.getButton(app.t('sync:review')));
  await pressButton(app, 'sync:review');
  await waitForText(app, 'sync:unsent.waitingHint');
  await saveFigure(app, 'phone-unsent');
}
