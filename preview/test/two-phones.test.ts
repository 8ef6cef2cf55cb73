import { MINUTE } from '@companion/core/durations';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { familyWithDoseAt, newServer } from '../../server/test/fixtures.ts';
import { FIRST_BUNDLE_MS, launchChromium, newPreviewPage } from './browser.ts';
import { startPreview } from './preview-server.ts';

vi.setConfig({ testTimeout: FIRST_BUNDLE_MS + 5 * MINUTE, hookTimeout: 5 * MINUTE });

let browser;
let preview;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await startPreview();
});

afterAll(async () => {
  preview?.stop();
  await browser?.close();
});

/** The preview's front page, with both phones on the server's clock. */
async function openBothPhones(server, sessions = {}) {
  const page = await newPreviewPage(browser, {
    viewport: { width: 1280, height: 920 },
    timezoneId: 'UTC',
  });
  onTestFinished(() => page.close());
  page.setDefaultTimeout(2 * MINUTE);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.clock.setFixedTime(server.clock.now());
  const query = new URLSearchParams({ api: server.url, ...sessions });
  await page.goto(`${preview.url}/?${query}`, { timeout: FIRST_BUNDLE_MS });

  const lucia = phoneIn(page.getByTitle("The caregiver's phone").contentFrame());
  const carmen = phoneIn(page.getByTitle("The relative's phone").contentFrame());
  return { page, errors, lucia, carmen };
}

function phoneIn(frame) {
  const press = (name, role = 'button') =>
    frame.getByRole(role, { name, exact: true }).last().click();
  return {
    press,
    type: (name, text) => frame.getByRole('textbox', { name, exact: true }).fill(text),
    read: (text) => frame.getByText(text).filter({ visible: true }).first().textContent(),
    async pressKeys(text) {
      for (const key of text.match(/\w/g)) await press(key);
    },
  };
}

test('from sign-up to "I took it", a dose confirmed on one phone shows on the other', async () => {
  const server = await newServer({ now: '2027-03-01T07:45:00Z' });
  const { lucia, carmen, errors } = await openBothPhones(server);

  await lucia.press('I am the caregiver');
  await lucia.press('Create an account');
  await lucia.type('Your name', 'Lucía');
  await lucia.type('E-mail', 'lucia@example.org');
  await lucia.type('Choose a password', 'seven green lanterns');
  await lucia.press('Create my account');
  await lucia.press('I agree to this health data being stored', 'switch');
  await lucia.press('Continue');
  await lucia.type('Their name', 'Carmen');
  await lucia.press('Continue');

  await carmen.press(/^I received a code/);
  await carmen.pressKeys(await lucia.read(/^[A-Z2-9]{4} [A-Z2-9]{4}$/));
  await carmen.press('Continue');
  await carmen.press('Turn on reminders');
  await lucia.read(/^Linked$/);
  await lucia.press('Continue');

  await lucia.press('Add a first medication');
  await lucia.type('Name', 'Metformin');
  await lucia.type('Dose', '850 mg');
  await lucia.press('Save');
  await lucia.read('0 of 1 taken');
  await carmen.press('I took it');

  expect(await lucia.read(/^Taken \d/)).toBe('Taken 07:45');
  expect(errors).toEqual([]);
});

test('with no share sheet, the summary opens in a tab of its own', async () => {
  const { server, caregiver } = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const { page, lucia, errors } = await openBothPhones(server, { token: caregiver.token });
  await lucia.press('More', 'tab');
  await lucia.press(/^Doctor summary/);
  await lucia.press('Share as PDF');

  const [tab] = await Promise.all([page.waitForEvent('popup'), lucia.press('Share')]);

  expect(await tab.getByText('Metformin').first().textContent()).toContain('Metformin');
  expect(errors).toEqual([]);
});

test('with no share sheet, a CSV is downloaded', async () => {
  const { server, caregiver } = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const { page, lucia, errors } = await openBothPhones(server, { token: caregiver.token });
  await lucia.press('More', 'tab');
  await lucia.press(/^Export data/);

  const [file] = await Promise.all([page.waitForEvent('download'), lucia.press(/^Medications/)]);

  expect(await readFile(await file.path(), 'utf8')).toContain('Metformin,850 mg');
  expect(errors).toEqual([]);
});
