import { expect } from '@playwright/test';

const NUMBER = /[A-Z0-9]+-\d+/;

export const orderRows = (page) => page.getByTestId('order-row').filter({ visible: true });

export const rowOf = (page, order) => orderRows(page).filter({ hasText: `${order.number} ·` });

export const tapRow = (page, order) =>
  rowOf(page, order).getByTestId('order-row-description').click();

export const staffRow = (page, person) =>
  page.getByTestId('staff-row').filter({ hasText: person.name });

export const statusChip = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name}( \\d+)?$`) });

/** A list recycles its rows, so their order on screen is not their order in the document. */
async function numbersFromTop(page) {
  const texts = await orderRows(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );
  return texts.map((text) => text.match(NUMBER)?.[0]);
}

/** The list is these orders, from the top. */
export const expectRows = (page, orders) =>
  expect.poll(() => numbersFromTop(page)).toEqual(orders.map(({ number }) => number));
