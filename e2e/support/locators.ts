import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', { name, exact: true });

export const getHeading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });

export const getRadio = (scope: Scope, name: Name) =>
  scope.getByRole('radio', { name, exact: true });

/** Matches the tab with or without a badge. */
export const getTab = (page: Page, title: string) => page.getByRole('tab', { name: title });

export const getPost = (page: Page, text: string) =>
  page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });

/** The label of a bubble is "sender, text, time", then the status for an own message. */
export const getMessage = (page: Page, text: string) =>
  page.getByRole('button', { name: `, ${text},` });

/** The label of a comment is "author, text, details". */
export const getComment = (page: Page, text: string) =>
  page.getByRole('button', { name: `, ${text},` });

export const getOfflineBanner = (page: Page) =>
  page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last();
