import { readFileSync } from 'node:fs';
import { openBackupFile } from '../support/backupFile';
import { PHONE, SMALL_PHONE } from '../support/browser';
import { expect, test, type App } from './app';
import { look } from './look';

async function backUp(app: App) {
  await app.button('Settings').click();
  await app.tap('backup-open');
  const code = await app.id('backup-code').innerText();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('backup-save')]);
  await expect(app.id('backup-saved')).toBeVisible();
  return { code, file: readFileSync(await download.path()) };
}

for (const viewport of [PHONE, SMALL_PHONE]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    test.slow();

    test('a backup restores into an empty install with every record and photo equal', async ({
      app,
      secondInstall: fresh,
    }) => {
      await app.start();
      await app.addSpot('Щука 🎣', '61.4827, 25.7316', { 'spot-notes': 'Hidden reef' });
      await app.tap('tab-stats');
      await app.tap('catch-add');
      await app.id('catch-spot').selectOption({ label: 'Щука 🎣' });
      await app.choose('catch-gallery', 'pike.png', readFileSync('assets/images/icon.png'));
      await expect(app.id('catch-photo')).toBeVisible();
      await app.tap('catch-save');
      await app.useImperial();
      const old = await backUp(app);
      await look(app, 'backup');

      await fresh.page.goto(fresh.server.url);
      await fresh.choose('restore-open', 'cut.fishbackup', old.file.subarray(0, 40));
      await expect(fresh.id('restore-error')).toContainText('cut off');
      await look(fresh, 'restore-refused');
      await fresh.choose('restore-another', 'fishing.fishbackup', old.file);
      await fresh.fill({ 'restore-code': old.code.toLowerCase().replaceAll('-', ' ') });
      await expect(fresh.id('restore-contents')).toContainText('1 spot, 1 catch and 1 photo');
      await look(fresh, 'restore');
      await fresh.tap('restore-confirm');
      await expect(fresh.id('bite-index')).toBeVisible();

      await fresh.restart();
      await fresh.tap('tab-stats');
      await fresh.tap('catch-row');
      await expect(fresh.page.getByRole('img', { name: 'Photo of the catch' })).toHaveJSProperty(
        'naturalWidth',
        1024,
      );
      await fresh.back();
      const again = await backUp(fresh);
      const [before, after] = [old, again].map(({ file }) => openBackupFile(file, old.code));
      expect([after.records, after.photos, after.settings.units]).toEqual([
        before.records,
        before.photos,
        'imperial',
      ]);

      await fresh.back();
      await fresh.choose('restore-open', 'fishing.fishbackup', old.file);
      await fresh.fill({ 'restore-code': old.code });
      await expect(fresh.id('restore-contents')).toBeVisible();
      await fresh.tap('restore-confirm');
      await expect(fresh.id('restore-done')).toContainText('already here');
      await look(fresh, 'restore-done');
    });
  });
}
