import { expect, type Page } from '@playwright/test';
import { button, heading, link, radio, sheet, tab } from './locators.ts';

/** Goes back until the tabs show, and opens one. */
export async function goToTab(page: Page, name: string) {
  // A browser tab that is behind another draws once a second, and each click waits for two frames.
  await page.bringToFront();
  const back = button(page, 'Back');
  await expect(async () => {
    if (await back.isVisible()) await back.click();
    expect(await tab(page, name).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await tab(page, name).click();
}

export async function choosePlace(page: Page, typed: string, found: string) {
  await button(page, /^Place,/).click();
  await page.getByLabel('Search places').fill(typed);
  await button(sheet(page), new RegExp(`^${found}`))
    .first()
    .click();
}

/** Opens the form and picks its radios by name. The caller chooses the place and publishes. */
export async function startMoment(page: Page, title: string, ...choices: string[]) {
  await goToTab(page, 'Moments');
  await link(page, 'Create a Moment').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  for (const choice of choices) await radio(page, choice).click();
}

/** The sheet that says what hosting or joining reveals, shown the first time only. */
export async function agreeToReveal(page: Page) {
  await expect(sheet(page)).toContainText('What others will see');
  await button(sheet(page), 'Continue').click();
}

/** Presses a button, then the one of the same name in the sheet that asks whether to go on. */
export async function pressAndConfirm(page: Page, name: string, question: string) {
  await button(page, name).click();
  await button(page.getByRole('dialog', { name: question }), name).click();
}

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const bubble = (page: Page, hasText: string | RegExp) =>
  page.getByTestId('message').filter({ hasText, visible: true });

export async function sendMessage(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function askForCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Get a code').click();
  const field = page.getByLabel('Code', { exact: true });
  await field.waitFor();
  return field;
}

export async function giveName(page: Page, firstName: string, birthDate = '1994-06-12') {
  await page.getByLabel('First name').fill(firstName);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await button(page, 'Continue').click();
}

/** Waits for the photo's upload, and passes over the optional step after it. */
export async function continueFromPhoto(page: Page) {
  await button(page, /^Main photo/).waitFor();
  await button(page, 'Continue').click();
  await heading(page, 'What are you into?').waitFor();
  await button(page, 'Continue').click();
}
