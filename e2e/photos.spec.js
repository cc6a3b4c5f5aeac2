import sharp from 'sharp';
import { aPicture } from '../dev/data/pictures.js';
import { aGoal, aPhoto } from '../dev/data/records.js';
import { expect, test } from './fixtures.js';

const { vision, records } = aGoal();

async function editVision(app) {
  await app.tab('Visions').click();
  await app.item(vision.title).click();
  await app.tap('Edit vision');
}

test('any picture becomes an upright 4:5 JPEG with no metadata, and reaches the other phone', async ({
  start,
  user,
}) => {
  test.slow();
  // Stored on its side, with the half that belongs on top in white.
  const sideways = aPicture(1000, 800, 'black')
    .composite([{ input: await aPicture(500, 800, 'white').jpeg().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  const pictures = [
    sideways.jpeg(),
    aPicture(1, 1, 'white').jpeg(),
    aPicture(8660, 5773, 'white').jpeg(),
    aPicture(300, 100, '#0000').png(),
  ];

  const app = await start(records);
  await editVision(app);
  await app.addPhotos(
    Buffer.from('not a picture'),
    ...(await Promise.all(pictures.map((picture) => picture.toBuffer()))),
  );
  await expect(app.text('isn’t a picture')).toBeVisible({ timeout: 120_000 });
  await app.tap('Save');
  await expect.poll(() => user.living('photo')).toHaveLength(4);
  await expect(app.text(/upload/i)).toBeHidden();

  for (const { storagePath } of await user.living('photo')) {
    const photo = sharp((await user.request('GET', `/${storagePath}`)).body);
    const { format, width, height, exif } = await photo.metadata();
    const [topRight] = await photo
      .extract({ left: 1200, top: 50, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect([format, width, height, exif, topRight]).toEqual(['jpeg', 1280, 1600, undefined, 255]);
  }

  const other = await start();
  await other.tab('Visions').click();
  await expect
    .poll(() =>
      other.page
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(1280);
});

test('an eleventh photo and a full disk are explained, and the form is kept', async ({ start }) => {
  const picture = await aPicture().jpeg().toBuffer();
  const app = await start([
    ...records,
    ...Array.from({ length: 9 }, () => aPhoto(vision, crypto.randomUUID())),
  ]);
  await editVision(app);
  await app.tap('Add note');
  await app.fill({ 'Note 1': 'javascript:alert(1)' });
  await app.flip({ diskFull: true });
  await app.addPhotos(picture);
  await expect(app.text('The photo couldn’t be kept')).toBeVisible();
  await app.flip({ diskFull: false });
  await app.addPhotos(picture);
  await app.tap('Add photo');
  await expect(app.text('A vision holds up to 10 photos')).toBeVisible();
  await app.tap('Save');
  await expect(app.heading('Inspiration')).toBeVisible();
  await expect(app.page.getByRole('link')).toHaveCount(0);
});

test('a moment is added, edited and deleted, and outlives its vision', async ({ start }) => {
  const app = await start(records);
  await app.tab('Scrapbook').click();
  await app.tap('Add a moment');
  await app.fill({ Title: 'Finish line' });
  await app.item('Vision or milestone').click();
  await app.item('Run 10 km').click();
  await app.tap('Save');
  await expect(app.item('Finish line')).toContainText('Feel strong · Run 10 km');

  await app.tab('Visions').click();
  await app.item(vision.title).click();
  await app.tap('Delete vision');
  await app.tap('Delete');
  await app.tab('Scrapbook').click();
  await app.item('Finish line').click();
  await app.tap('Edit');
  await app.fill({ Note: 'Rain all the way' });
  await app.tap('Save');
  await expect(app.item('Finish line')).toHaveText('Finish line11 January 2027Rain all the way');
  await app.item('Finish line').click();
  await app.tap('Delete');
  await expect(app.heading('Moments worth keeping')).toBeVisible();
});
