import { HARD_NAMES, HARD_PROPERTIES } from '../../properties/names.js';
import {
  button,
  expect,
  readyForOffline,
  setTextSize,
  signIn,
  submitSignIn,
} from '../support/index.js';
import { choose, openPicker, rowOf, SCROLL_TEST_OPTIONS, search, testWith } from './fixtures.js';
import { surveyList } from './surveyList.js';

const test = testWith(HARD_PROPERTIES);
const names = (page) => page.getByTestId('property-name');

test('field failure 18: two long names that differ only at the end both show in full, on a small screen with large text', async ({
  page,
  holder,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page, 200);
  await signIn(page, holder);
  await openPicker(page);
  await search(page, 'yqlt');
  await expect(names(page)).toHaveText([HARD_NAMES.TWINA, HARD_NAMES.TWINB]);

  const { problems, rows } = await surveyList(page);
  expect(problems).toEqual([]);
  expect(rows).toHaveLength(2);

  await rowOf(page, 'TWINB').click();
  const caption = page.getByTestId('property-switch').getByText(HARD_NAMES.TWINB);
  await expect(caption).toBeInViewport({ ratio: 1 });
  expect(await caption.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('a search narrows the list and marks what matched, and no match says so', async ({
  page,
  holder,
  t,
}) => {
  await signIn(page, holder);
  await openPicker(page);
  for (const [query, code, marked] of [
    ['cqcl', 'READINGS', ['重庆长乐']],
    ['soho1', 'WIDE', ['ＳＯＨＯ１']],
    ['<b>100%', 'MARKUP', ['<b>100%']],
    ['umla', 'UMLAUT', ['UMLA']],
    ['b地块 binjiang', 'TWINB', ['滨江', 'B地块']],
  ]) {
    await search(page, query);
    await expect(names(page)).toHaveText([HARD_NAMES[code]]);
    await expect(page.getByTestId('property-match')).toHaveText(marked);
  }
  await search(page, 'sq');

  await search(page, '不存在');
  await expect(page.getByText(t('properties.noMatch'))).toBeVisible();
  await button(page, t('common.clearSearch')).click();
  await expect(page.getByTestId('property-all')).toBeChecked();
});

test.describe('after scrolling', () => {
  test.describe.configure(SCROLL_TEST_OPTIONS);

  test('a search starts at the top, with the best match read first', async ({ page, holder }) => {
    await page.setViewportSize({ width: 320, height: 400 });
    await signIn(page, holder);
    await openPicker(page);
    await surveyList(page);
    await search(page, 'l');
    await expect(names(page).first()).toHaveText(HARD_NAMES.UMLAUT);
    await expect(names(page).first()).toBeInViewport();
  });
});

test('keyboard focus in the list renders the rows below the viewport', async ({ page, holder }) => {
  await signIn(page, holder);
  await openPicker(page);
  await expect(page.getByTestId('property-all')).toBeVisible();

  const rows = page.getByTestId('property-row');
  const visibleRowCount = await rows.count();
  await rows.first().focus();
  await expect(rows.nth(visibleRowCount)).toBeAttached();
});

test("an input method's unfinished text leaves the list as it is", async ({ page, holder, t }) => {
  await signIn(page, holder);
  await openPicker(page);
  await search(page, '云栖');
  await expect(names(page)).toHaveCount(2);

  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: "b'di'k",
    selectionStart: 6,
    selectionEnd: 6,
  });
  await expect(page.getByTestId('property-search')).toHaveValue("云栖b'di'k");
  await expect(page.getByText(t('properties.found', { count: 2 }))).toBeVisible();

  await keyboard.send('Input.insertText', { text: ' B地块' });
  await expect(names(page)).toHaveText([HARD_NAMES.TWINB]);
});

test('equal names are told apart by their code, for a screen reader and in the header too', async ({
  page,
  holder,
  t,
}) => {
  await signIn(page, holder);
  await choose(page, 'SAME1');
  await expect(page.getByTestId('property-switch')).toContainText('和平里 · SAME1');
  await openPicker(page);
  await search(page, 'hpl');
  await expect(names(page)).toHaveText(['和平里', '和平里']);
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    `和平里, SAME1, ${t('properties.noneOpen')}`,
  );
});

test('an app started with no connection keeps the choice and searches by pinyin', async ({
  page,
  context,
  holder,
}) => {
  await signIn(page, holder);
  await choose(page, 'UMLAUT');
  await readyForOffline(page);
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByTestId('property-switch')).toContainText(HARD_NAMES.UMLAUT);
  await openPicker(page);
  await search(page, 'dasha');
  await rowOf(page, 'READINGS').click();
  await expect(page.getByTestId('property-switch')).toContainText(HARD_NAMES.READINGS);
});

test.describe('when the dictionary does not arrive', () => {
  test.use({ serviceWorkers: 'block' });

  test('names are found as written, and by pinyin once it does', async ({ page, holder }) => {
    await page.goto('/');
    await page.route('**/*.js', (route) => route.abort());
    await submitSignIn(page, holder);
    await openPicker(page);
    await search(page, '长乐');
    await rowOf(page, 'READINGS').click();

    await page.unrouteAll();
    await openPicker(page);
    await search(page, 'llhy');
    await expect(names(page)).toHaveText([HARD_NAMES.UMLAUT]);
  });
});
