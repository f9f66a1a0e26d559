import { HARD_PROPERTIES, propertiesFromSetting } from '../../properties/names.js';
import { expect, setTextSize, signIn } from '../support/index.js';
import { choose, openPicker, rowOf, SCROLL_TEST_OPTIONS, testWith } from './fixtures.js';
import { surveyList } from './surveyList.js';

const PROPERTIES = propertiesFromSetting() ?? HARD_PROPERTIES;
const [LONGEST] = PROPERTIES.toSorted((a, b) => b.name.length - a.name.length);
const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];

const test = testWith(PROPERTIES);
test.describe.configure(SCROLL_TEST_OPTIONS);

const byCode = (rows) => Object.fromEntries(rows.map(({ code, name }) => [code, name]));

for (const locale of ['zh-CN', 'en-GB']) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, colorScheme: locale === 'zh-CN' ? 'light' : 'dark' });

    for (const screen of SCREENS) {
      for (const percent of [100, 200]) {
        test(`every character shows at ${screen.width} wide and ${percent}% text`, async ({
          page,
          holder,
        }) => {
          await page.setViewportSize(screen);
          await setTextSize(page, percent);
          await signIn(page, holder);
          await choose(page, LONGEST.code);
          await openPicker(page);
          await expect(rowOf(page, LONGEST.code)).toBeInViewport();

          const { problems, rows } = await surveyList(page);
          expect(problems).toEqual([]);
          expect(byCode(rows)).toEqual(byCode(PROPERTIES));
          expect(new Set(rows.map(({ fontSize }) => fontSize))).toEqual(
            new Set([`${(16 * percent) / 100}px`]),
          );
        });
      }
    }
  });
}

const NAME = '[data-testid=property-name]';
const ROW = '[data-testid=property-row]';

// The first two are what `numberOfLines` becomes in a browser.
const FAULTS = [
  [
    'a limit of two lines',
    NAME,
    'display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: clip;',
    /cut off/,
  ],
  [
    'an ellipsis',
    NAME,
    'white-space: nowrap; overflow: hidden; text-overflow: ellipsis;',
    /cut off/,
  ],
  ['a fixed row height', ROW, 'height: 64px;', /outside its row/],
  ['rows that overlap', ROW, 'margin-bottom: -30px;', /overlap/],
];

for (const [fault, selector, rules, complaint] of FAULTS) {
  test(`the measuring catches ${fault}`, async ({ page, holder }) => {
    await page.setViewportSize(SCREENS[0]);
    await signIn(page, holder);
    await page.addStyleTag({ content: `${selector} { ${rules.replaceAll(';', ' !important;')} }` });
    await openPicker(page);
    expect((await surveyList(page)).problems).toContainEqual(expect.stringMatching(complaint));
  });
}

test('the measuring catches a name under the tick', async ({ page, holder }) => {
  await signIn(page, holder);
  await choose(page, LONGEST.code);
  await page.addStyleTag({ content: `${ROW} { padding-right: 0 !important; }` });
  await openPicker(page);
  expect((await surveyList(page)).problems).toEqual([`${LONGEST.code}: under the tick`]);
});
