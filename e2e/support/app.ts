import { test as base, expect } from '@playwright/test';

export { expect };

// The deck swiper asks for the native animation driver, which only a phone has. The browser's
// SQLite reports clearing away a journal file when a page was closed while creating it.
const BROWSER_ONLY_WARNING = /`useNativeDriver` is not supported|Disassociating file/;

/** Every test also proves that the console stays clean and that no request leaves the app. */
export const test = base.extend({
  complaints: [
    async ({ context, baseURL }, runTest) => {
      const complaints = [];
      context.on('console', (message) => {
        const loud = ['error', 'warning'].includes(message.type());
        if (loud && !BROWSER_ONLY_WARNING.test(message.text())) complaints.push(message.text());
      });
      context.on('weberror', (error) => complaints.push(String(error.error())));
      context.on('request', (request) => {
        const url = request.url().replace(/^blob:/, '');
        if (!url.startsWith(baseURL) && !url.startsWith('data:'))
          complaints.push(`Request to ${url}`);
      });
      await runTest(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

export async function presetStorage(page, entries) {
  await page.addInitScript((preset) => {
    if (window !== top || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(preset)) localStorage.setItem(key, value);
  }, entries);
}

/** Opens an address as a user who is past onboarding. */
export async function launch(
  page,
  path,
  { account = 'pro', behavior = 'normal', exams = ['core'] } = {},
) {
  await presetStorage(page, {
    'hookready.disclaimerAccepted': 'true',
    'hookready.targetExams': JSON.stringify(exams),
    'dev.store': JSON.stringify({ account, behavior }),
  });
  await page.goto(path);
}

const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
export const button = named('button');
export const field = named('textbox');
export const radio = named('radio');
export const checkbox = named('checkbox');
export const heading = named('heading');
export const picker = named('combobox');
export const tab = (page, name) => page.getByRole('tab', { name });

/** The screen in front. Those behind it stay mounted. */
export const screen = (page) => page.getByRole('main');
export const verdict = (page) => screen(page).getByRole('status');

/** The value beside a label in a sum. */
export const figure = (page, label) =>
  screen(page).getByText(label, { exact: true }).last().locator('xpath=following-sibling::*[1]');

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

export async function choose(page, label, choice) {
  await picker(page, label).click();
  await radio(page.getByRole('dialog'), choice).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

async function inDevPanel(page, act) {
  await button(page, 'Dev panel').click();
  await act();
  await button(page, 'Dev panel').click();
}

export const setStore = (page, name, value) =>
  inDevPanel(page, () => page.getByLabel(`Store ${name}`).selectOption(value));

export async function rejectWrites(page, rejecting) {
  await databaseReady(page);
  await inDevPanel(page, () => page.getByLabel('Database rejects writes').setChecked(rejecting));
}

export async function rowsOf(page, table) {
  const rows = await page.evaluate(
    (name) => globalThis.previewSql.getAllAsync(`SELECT * FROM ${name}`, []),
    table,
  );
  await databaseReady(page);
  return rows;
}

const BANNER_COLORS = {
  green: 'rgb(19, 115, 63)',
  yellow: 'rgb(255, 201, 51)',
  red: 'rgb(180, 35, 35)',
  none: 'rgb(238, 242, 247)',
};

export async function expectVerdict(page, color, words) {
  await expect(verdict(page)).toContainText(words);
  await expect(verdict(page)).toHaveCSS('background-color', BANNER_COLORS[color]);
}

/** The app has opened its database, and no write is under way. */
export async function databaseReady(page) {
  const idle = async () =>
    Boolean(localStorage['hookready.latestDateSeen'] && globalThis.previewSql) &&
    !(await globalThis.previewSql.isInTransactionAsync());
  await expect.poll(() => page.evaluate(idle)).toBe(true);
}
