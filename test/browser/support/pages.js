import path from 'node:path';

export const SCREENSHOTS = path.join(import.meta.dirname, '../../../reports/screenshots');

/** `scope` is a page or a part of one. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Screens under the open one stay in the document, so text is looked for among what shows. */
export const shown = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

/** `name` is `Todo`, `Orders`, `Inspection` or `More`. */
export const openTab = (page, name) => page.getByTestId(`tab-${name}`).click();

export async function submitSignIn(page, { account, password }) {
  await page.getByTestId('sign-in-account').fill(account);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').click();
}

/** Opens the app at `address`, and signs in on the way there. */
export async function signIn(page, person, address = '/') {
  await page.goto(new URL(address, person.url).href);
  await submitSignIn(page, person);
  await page.getByTestId('sign-in-submit').waitFor({ state: 'detached' });
}

/** Waits until the app could be reloaded with no connection. */
export const readyForOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Changes the browser's font size setting. */
export async function setTextSize(page, percent) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', {
    fontSizes: { standard: Math.round((16 * percent) / 100) },
  });
}

export const saveScreenshot = (page, name) =>
  page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) });
