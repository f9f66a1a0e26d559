import { contractInput, Refusal } from '@lanetend/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../../test/renderInApp';
import { DOUBLE_TAP_MS } from '../ui';
import { FormAmount, FormPanel, FormText, useSchemaForm } from '.';

const ID = '7b0e9c1e-52a4-4f0b-9d55-0c6f5a1d2e3f';
const NOT_ON_SCREEN = {
  propertyId: ID,
  approverId: ID,
  counterparty: 'Lift Care',
  startDate: '2027-01-01',
  endDate: '2027-12-31',
};

function ContractForm({ onSubmit, onClose, hidden }) {
  const form = useSchemaForm({
    schema: contractInput,
    defaultValues: { title: '', amountCents: 5000 },
    toInput: (values) => ({ ...NOT_ON_SCREEN, ...hidden, ...values }),
    onSubmit,
  });
  return (
    <FormPanel form={form} title="Contract" submitLabel="Save" onClose={onClose}>
      <FormText name="title" label="Title" limit={100} submits />
      <FormAmount name="amountCents" label="Amount" />
    </FormPanel>
  );
}

async function openForm(props) {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn(), ...props };
  renderInApp(<ContractForm {...handlers} />, { locale: 'en' });
  await type('Title', ' Lifts ');
  return handlers;
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));

test.each([
  ['￥５０．５', 5050],
  ['1,234.50', 123450],
  ['19.99', 1999],
])('the amount %s is submitted as %i cents, and stays as typed', async (typed, amountCents) => {
  const { onSubmit } = await openForm();
  await type('Amount', typed);
  await tap('Save');
  expect(onSubmit.mock.calls[0][0]).toMatchObject({ title: 'Lifts', amountCents });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(typed);
});

test.each([
  ['12,5', /Use a point/],
  ['1.005', /two decimal places/],
  ['0', /at least ¥0.01/],
  ['', /required/],
])('the amount "%s" is refused with its reason', async (typed, reason) => {
  const { onSubmit } = await openForm();
  await type('Amount', typed);
  await tap('Save');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('text over its limit is counted in characters, refused and kept whole', async () => {
  await openForm();
  await type('Title', '𠮷'.repeat(101));
  await tap('Save');
  expect(screen.getByText('101/100')).toBeOnTheScreen();
  expect(screen.getByText(/at most 100/)).toBeOnTheScreen();

  await type('Title', '𠮷'.repeat(100));
  expect(screen.queryByText(/at most 100/)).toBeNull();
});

test('a refusal of one field shows beside it and nowhere else', async () => {
  await openForm({ onSubmit: () => Promise.reject(Refusal.ofField('title', 'taken')) });
  await tap('Save');
  expect(screen.getByText('This is already in use.')).toBeOnTheScreen();
  expect(screen.queryByTestId('form-problem')).toBeNull();
});

test('any other failure shows above the button, and the text is kept', async () => {
  await openForm({ onSubmit: () => Promise.reject({ kind: 'unreachable' }) });
  await tap('Save');
  expect(screen.getByTestId('form-problem')).toHaveTextContent(/cannot be reached/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(' Lifts ');
});

test('a problem with a value that has no field is not swallowed', async () => {
  await openForm({ hidden: { endDate: '2026-01-01' } });
  await tap('Save');
  expect(screen.getByTestId('form-problem')).toHaveTextContent(/end cannot be before the start/);
});

test('field failure 2: a form that is sent twice in a moment is submitted once', async () => {
  const { onSubmit } = await openForm();
  await tap('Save');
  await tap('Save');
  await act(async () => fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('closing a panel with typed text asks first', async () => {
  const { onClose } = await openForm();
  await tap('Close');
  await tap('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await tap('Close');
  await tap('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
