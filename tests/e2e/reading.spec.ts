import { expect, test } from './app';

test('check 12: offline, camping and perch lead to the ceviche, with numbered steps', async ({
  app,
  context,
}) => {
  await app.start();
  await context.setOffline(true);
  await app.button('Cookbook').click();
  await app.page.getByRole('radio', { name: 'Camping' }).click();
  await app.id('recipe-species').selectOption('perch');
  await expect(app.id('recipe-row')).toHaveText([/soup/, /ceviche/, /Crisp/]);
  const ceviche = app.id('recipe-row').filter({ hasText: 'ceviche' });
  await expect(ceviche).toContainText(/Freeze for 7 days.*children.*pregnancy/);
  await ceviche.click();
  await expect(app.id('recipe-caution')).toBeInViewport();
  await expect(app.id('recipe-caution')).toContainText(/7 days.*often run warmer.*pregnant/);
  await expect(app.id('recipe-step')).toHaveText([
    /^1\.At home/,
    /^2\./,
    /^3\./,
    /^4\./,
    /^5\./,
    /^6\./,
  ]);

  await app.tap('recipe-favourite');
  await expect(app.button('Remove from favourites')).toBeVisible();
  await app.restart({ offline: true });
  await app.button('Cookbook').click();
  await expect(app.id('recipe-row').first()).toContainText(/ceviche.*Favourite/);
});

test('guides filter by water and season, and the saying changes', async ({ app }) => {
  await app.start();
  await app.button('Guides').click();
  await expect(app.text('in development')).toBeVisible();
  const saying = await app.id('saying').innerText();
  await app.button('Another one').click();
  await expect(app.id('saying')).not.toHaveText(saying);
  await app.id('guide-water').selectOption('pond');
  await app.id('guide-season').selectOption('summer');
  await app.tap('guide-row');
  await expect(app.id('guide-body')).toContainText(/Pond · Summer.*With a float.*Spinning/s);
  await expect(app.id('guide-body')).not.toContainText(/\*\*|##/);
});
