import { expect, setTextSize, signIn, test } from './support/index.js';

test.use({ locale: 'en-GB', viewport: { width: 320, height: 844 } });
test.beforeEach(({ page }) => setTextSize(page, 200));

test('a title of one long word stays on one line beside its buttons', async ({ page, office }) => {
  await signIn(page, office.admin);
  for (const path of ['/admin', '/admin/properties']) {
    await page.goto(path);
    const lines = await page
      .getByRole('heading', { level: 1 })
      .evaluate((title) => title.offsetHeight / parseFloat(getComputedStyle(title).lineHeight));
    expect(lines).toBe(1);
  }
});

test('a field of several lines grows to show all its text', async ({ page, people, t }) => {
  await signIn(page, people.field, '/orders/new');
  const field = page.getByRole('textbox', { name: t('vocabulary.orderField.description') });
  await field.fill('Water is dripping from the ceiling by the lifts. '.repeat(4));
  expect(await field.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});

for (const field of ['type', 'priority']) {
  test(`the ${field} options all have the same width`, async ({ page, people, t }) => {
    await signIn(page, people.field, '/orders/new');
    const group = page.getByRole('radiogroup', { name: t(`vocabulary.orderField.${field}`) });
    const countWidths = (radios) => new Set(radios.map((radio) => radio.offsetWidth)).size;
    await expect.poll(() => group.getByRole('radio').evaluateAll(countWidths)).toBe(1);
  });
}

test('stacked options return to one line in a wider window', async ({ page, people, t }) => {
  await signIn(page, people.field, '/orders/new');
  const group = page.getByRole('radiogroup', { name: t('vocabulary.orderField.priority') });
  const countLines = () =>
    group
      .getByRole('radio')
      .evaluateAll((radios) => new Set(radios.map((radio) => radio.offsetTop)).size);
  await expect.poll(countLines).toBe(3);

  await page.setViewportSize({ width: 700, height: 844 });
  await expect.poll(countLines).toBe(1);
});
