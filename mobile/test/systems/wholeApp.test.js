import { takesInput, USER_ACTIONS } from '@lanetend/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { localPush } from '../../../test/standin/local-push';
import { Overlay } from '../../src/components/ui';
import { getI18n } from '../../src/i18n';
import { GATES } from '../../src/navigation/gates';
import { navigationRef } from '../../src/navigation/navigationRef';
import { ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import * as places from '../../src/screens/orders/new/places';
import { signOut } from '../../src/stores/accountActions';
import { queryClient } from '../../src/stores/requests';
import { saveForm } from '../../src/stores/savedForms';
import { currentWorkspace, useSession } from '../../src/stores/sessionStore';
import { useWork } from '../../src/stores/workStore';
import { fakeBackButton } from '../backButton';
import { phoneFaultsIn } from '../phoneFaults';
import { openScreens, openWindow, settle, signInToSamples, tap, visit } from '../runningApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-network', () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});
jest.setTimeout(180_000);

const t = (key) => getI18n().t(key);

const pressBack = fakeBackButton();

let samples;

beforeAll(async () => {
  samples = await signInToSamples();
});

afterAll(() => samples.stop());

/** Every way to fill a path's params. An id is of the kind named before it. */
function paramSetsOf(path) {
  const { ids } = samples;
  const [, edited] = path.match(/(\w+)\/edit$/) ?? [];
  if (edited) return [{}, { id: ids[edited][0] }];

  let sets = [{}];
  for (const [, kind, name] of path.matchAll(/([\w-]*)\/(?=:(\w+))/g)) {
    const values = name === 'action' ? USER_ACTIONS.filter(takesInput) : ids[kind];
    sets = sets.flatMap((set) => values.map((value) => ({ ...set, [name]: value })));
  }
  return sets;
}

function expectSound(name) {
  expect(openScreens()).toContain(name);
  expect(screen.queryByText(t('common.crash.title'))).toBeNull();
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .flatMap(({ state }) => state.error ?? []),
  ).toEqual([]);
  expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  expect(phoneFaultsIn(screen.toJSON())).toEqual([]);
}

test('the check of a screen finds what only a browser can draw', () => {
  render(
    <View style={{ width: '2rem' }}>
      {0}
      <div />
    </View>,
  );
  expect(phoneFaultsIn(screen.toJSON())).toHaveLength(3);
});

describe('the whole app', () => {
  beforeEach(openWindow);

  test('draws every tab, with stored orders and an unsent comment', async () => {
    const [order] = useWork.getState().orders;
    await act(() => currentWorkspace().orders.act(order, { action: 'comment', note: 'On my way' }));
    expect(screen.getAllByText(order.description)).not.toHaveLength(0);

    for (const { name } of TABS) {
      await tap(`tab-${name}`);
      expectSound(name);
    }
  });

  test.each(ROUTES)('draws the screen $name', async ({ name, path }) => {
    for (const params of paramSetsOf(path)) {
      await visit(name, params);
      expectSound(name);
    }
  });

  test.each([
    ['Todo', 'property-switch'],
    ['Orders', 'pool-filters'],
    ['Orders', 'row-dispatch'],
    ['OrderDetail', 'more-steps'],
    ['OrderDetail', 'photo'],
  ])('draws what opens over %s from %s', async (name, opener) => {
    if (name === 'OrderDetail') await visit(name, { id: samples.ids.charge[0] });
    else await tap(`tab-${name}`);
    await tap(opener);
    expect(screen.UNSAFE_getAllByType(Overlay).flatMap(({ children }) => children)).toHaveLength(1);
    expectSound(name);
  });

  test('Back ends the pool’s selection, and only then leaves the pool', async () => {
    const selectionBar = () => screen.queryByLabelText(t('pool.select.end'));
    await tap('tab-Orders');
    await tap('pool-select');
    expect(selectionBar()).toBeOnTheScreen();

    await act(async () => pressBack());
    expect(selectionBar()).toBeNull();
    expect(openScreens()).toContain('Orders');

    await act(async () => pressBack());
    expect(openScreens()).toContain('Todo');
  });

  test('goes back just once to a form that can no longer be filled in', async () => {
    const route = { name: 'NewOrder', params: { correct: samples.ids.orders[0] } };
    await saveForm('a correction', { values: { location: 'Gate' }, route });
    screen.unmount();
    await openWindow();
    expect(screen.getByText(t('order.closedForm.sent'))).toBeOnTheScreen();

    await act(async () => pressBack());
    await settle();
    screen.unmount();
    await openWindow();
    expect(openScreens()).toContain('Todo');
  });

  test('draws the bank’s code for an unpaid order', async () => {
    await visit('Payment', { orderId: samples.ids.charge[0] });
    expect(screen.getByTestId('payment-code')).toBeOnTheScreen();
  });

  test('shows a way back from a crash, which loses no draft and nothing typed', async () => {
    const [order] = useWork.getState().orders;
    await act(() => currentWorkspace().orders.act(order, { action: 'comment', note: 'Unsent' }));
    const unsent = currentWorkspace().outbox.all();
    const openForm = () => act(async () => navigationRef.navigate('NewOrder'));
    const location = () => screen.getByLabelText(t('vocabulary.orderField.location'));

    await openForm();
    const faults = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(places, 'suggestLocations').mockReturnValue(null),
    ];
    await act(async () => fireEvent.changeText(location(), 'Pump room'));
    faults.forEach((fault) => fault.mockRestore());
    expect(screen.getByText(t('common.crash.title'))).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: t('common.back') }));
    await settle();
    expectSound('Todo');
    expect(screen.getByTestId('drafts-banner')).toBeOnTheScreen();
    expect(currentWorkspace().outbox.all()).toEqual(unsent);
    await openForm();
    expect(location()).toHaveDisplayValue('Pump room');
  });

  test('carries its session on in a new window, and starts no second one', async () => {
    const workspace = currentWorkspace();
    screen.unmount();
    await openWindow();
    expect(currentWorkspace() === workspace).toBe(true);
    expect(localPush.registrations).toHaveLength(1);
  });

  test('draws the screens that come before it', async () => {
    act(() => useSession.setState(({ user }) => ({ user: { ...user, mustChangePassword: true } })));
    await settle();
    expectSound('FirstPassword');

    await act(() => signOut({ discardDrafts: true }));
    for (const { name } of GATES.signIn) {
      await visit(name);
      expectSound(name);
    }
  });
});
