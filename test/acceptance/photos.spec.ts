import sharp from 'sharp';

import { expect, signInToConsole, test } from '../support/browser-fixtures';

async function createImageFile(color: string) {
  const buffer = await sharp({
    create: { width: 1200, height: 800, channels: 3, background: color },
  })
    .jpeg()
    .toBuffer();
  return { name: `${color}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('a gallery that staff upload lists thumbnails, and its viewer swipes, zooms and shows captions', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server, 'editor');
  await page.goto('/admin/#/galleries/create');
  await page.getByRole('textbox', { name: 'Title' }).fill('Open <b>workouts</b>');
  await page
    .getByLabel('Upload photos')
    .setInputFiles([await createImageFile('red'), await createImageFile('blue')]);
  await page.getByRole('textbox', { name: 'Caption' }).nth(1).fill('Pad work');
  await page.getByRole('textbox', { name: 'Caption' }).first().fill('Warming up');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('cell', { name: 'Open <b>workouts</b>' })).toBeVisible();

  const imageVariants = new Set<string>();
  page.on('request', (request) =>
    imageVariants.add(/\/images\/\w+\/(\w+)/.exec(request.url())?.[1] ?? 'none'),
  );
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/photos');
  await page.getByRole('link', { name: 'Open <b>workouts</b> 2 photos' }).click();
  await expect(page.getByRole('button', { name: 'Warming up' })).toBeVisible();
  expect(imageVariants).toEqual(new Set(['none', 'thumbnail']));

  await page.getByRole('button', { name: 'Warming up' }).click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByRole('status')).toHaveText('1 of 2Warming up');
  await expect(viewer.getByRole('img', { name: 'Warming up' })).toBeVisible();
  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();
  await expect(viewer.getByRole('status')).toHaveText('2 of 2Pad work');

  await expect(async () => {
    await page.mouse.dblclick(195, 420);
    await expect
      .poll(async () => (await viewer.getByRole('img', { name: 'Pad work' }).boundingBox()).width, {
        timeout: 3000,
      })
      .toBeGreaterThan(780);
  }).toPass();
});

test('a presenter has a profile with figures, facts and a gallery', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('link', { name: 'Presenters' }).click();
  await page.getByRole('link', { name: 'Inês Carvalho' }).click();

  await expect(page.getByText(/Porto, Portugal · 5.+7/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Facts' })).toContainText('Speaks four languages');
  await expect(page.getByRole('region', { name: 'Gallery' }).getByRole('button')).toHaveCount(3);
});
