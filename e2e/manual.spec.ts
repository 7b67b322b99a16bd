import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { rootDirectory } from './support/config';
import { expect, test } from './support/fixtures';

for (const locale of ['ja-JP', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    test("the manual opens offline in the app's language", async ({ app, account }) => {
      await app.openStaffTab(account, 'More');
      await app.setOffline(true);

      const download = app.page.waitForEvent('download');
      await app.page.getByRole('button', { name: app.t('more:manual.title') }).click();

      const openedPdf = await readFile(await (await download).path());
      const bundledPdf = await readFile(path.join(rootDirectory, `assets/manual/manual-${app.language}.pdf`));
      expect(openedPdf.equals(bundledPdf)).toBe(true);
    });
  });
}
