import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole = (role: Parameters<Scope['getByRole']>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const link = byRole('link');
export const radio = byRole('radio');
export const heading = byRole('heading');

/** Text in sight: not that of a screen that was left, nor the copy for screen readers. */
export const shown = (scope: Scope, text: Name) =>
  scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@id="announcements"])]');

export const sheet = (page: Page) => page.getByRole('dialog').last();

/** A tab's name goes on with its badge. */
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** A row or a pin, whose name goes on with its details. */
export const row = (scope: Scope, name: string) => scope.getByRole('link', { name });
