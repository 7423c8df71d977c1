import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { button, choose, expect, fillIn, launch } from './app';

/** The sample chart's 20,000 lb cell, less 800 lb of deductions. */
export async function enterSampleLift(page, load) {
  await choose(page, 'Boom length', '65 ft');
  await fillIn(page, { Radius: 45, 'Hook block': 500, Rigging: 300, Jib: 0, Load: load });
}

/** Saves a new record. Only a stored one can be deleted. */
export async function saveNew(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Delete')).toBeVisible();
}

export async function startSamplePlan(page, user) {
  await launch(page, '/plans/new', user);
  await enterSampleLift(page, 12000);
  await fillIn(page, { Title: 'Rooftop unit' });
}

export const markedCell = (page) => page.getByRole('cell', { name: /, marked$/ });

/** The downloaded image, and the words of the page that it was drawn from. */
export async function shareImage(page, path) {
  await page.evaluate(() => {
    const note = () =>
      (globalThis.sharedWords ??= /Training lift plan.*/s.exec(document.body.textContent)?.[0]);
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true });
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  const words = await page.evaluate(() => globalThis.sharedWords);
  await download.saveAs(path);
  return { words, image: PNG.sync.read(readFileSync(path)) };
}

/** How many pixels of exactly this color lie between two heights. */
export function pixelsOf(image, rgba, top = 0, bottom = image.height) {
  let count = 0;
  for (let at = top * image.width * 4; at < bottom * image.width * 4; at += 4) {
    if (image.data.readUInt32BE(at) === rgba) count += 1;
  }
  return count;
}
