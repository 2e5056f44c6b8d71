import { readFileSync } from 'node:fs';
import { weatherReply } from '../support/replies';
import { json } from '../support/server';
import { expect, test } from './app';

test('the browser’s storage holds no name, note or coordinate, and erase empties it', async ({
  app,
}) => {
  const readOnce = () =>
    app.page.evaluate(async () => {
      const read = async (folder) => {
        const parts = [];
        for await (const entry of folder.values())
          parts.push(
            entry.kind === 'file' ? await (await entry.getFile()).text() : await read(entry),
          );
        return parts.join('\n');
      };
      return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
    });
  // The browser refuses to read a file that the app writes to meanwhile.
  async function everything() {
    let text;
    await expect(async () => void (text = await readOnce())).toPass({ timeout: 15_000 });
    return text;
  }
  app.server.answer = json(weatherReply(Date.now()));
  await app.start();
  await app.addSpot('Reed bay', '61.4827, 25.7316', { 'spot-notes': 'Hidden reef '.repeat(500) });
  const before = await everything();
  expect(before).toContain('CREATE TABLE spot_pages');
  expect(before).not.toMatch(/Reed bay|Hidden reef|61\.48|25\.73|52\.52|13\.4[12]/);

  await app.button('Settings').click();
  await expect(app.text('Off, because this device has no screen lock')).toBeVisible();
  await app.tap('erase-all');
  await app.tap('confirm-yes');
  await app.id('onboarding-locate').waitFor();
  expect(await everything()).toMatch(/^\{\}/);
  expect(await everything()).not.toMatch(/[\w+/]{100}/);
  await app.tap('onboarding-locate');
  await app.tap('onboarding-skip-ruler');
  await app.tap('tab-map');
  await expect(app.text('Press and hold the map')).toBeVisible();
});

test('a photo is stored without its metadata, and an abandoned one is removed', async ({ app }) => {
  const photos = () =>
    app.page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const blobs = await done(
        (await done(indexedDB.open('sealed-photos')))
          .transaction('sealed-photos')
          .objectStore('sealed-photos')
          .getAll(),
      );
      return Promise.all(blobs.map((blob) => blob.text()));
    });
  async function choosePhoto() {
    await app.tap('catch-add');
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.tap('catch-gallery'),
    ]);
    await chooser.setFiles({
      name: 'pike.png',
      mimeType: 'image/png',
      buffer: Buffer.concat([readFileSync('assets/images/icon.png'), Buffer.from('GPSLatitude')]),
    });
    await expect(app.id('catch-photo')).toBeVisible();
  }
  await app.start();
  await app.tap('tab-stats');
  await choosePhoto();
  await app.tap('catch-save');
  await choosePhoto();
  await app.back();
  await app.tap('confirm-yes');
  await expect.poll(photos).toEqual([expect.not.stringMatching(/GPSLatitude|JFIF/)]);

  await app.restart();
  await app.tap('tab-stats');
  await app.tap('catch-row');
  await expect(app.page.getByRole('img', { name: 'Photo of the catch' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});
