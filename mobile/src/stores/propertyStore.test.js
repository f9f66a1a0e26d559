import { renderHook } from '@testing-library/react-native';

import { setLocale } from '../i18n';
import { onNotice } from './noticeStore';
import { chooseProperty, useChosenPropertyId, watchChosenProperty } from './propertyStore';
import { recallChoices } from './rememberedStore';
import { useWork } from './workStore';

const [ash, beech, cedar] = ['Ash', 'Beech', 'Cedar'].map((name) => ({
  id: name,
  name,
  code: name,
}));

function newShelf() {
  const kept = new Map();
  return { values: async () => kept, set: (name, state) => kept.set(name, state) };
}

function chosenId() {
  const { result, unmount } = renderHook(useChosenPropertyId);
  unmount();
  return result.current;
}

let notices, shelf, stoppers;

function startWatching() {
  const refresher = {};
  stoppers.push(watchChosenProperty({ refresher }));
  return refresher;
}

beforeEach(async () => {
  setLocale('en');
  notices = [];
  stoppers = [onNotice(({ title, body }) => notices.push(`${title}. ${body}`))];
  shelf = newShelf();
  await recallChoices(shelf);
  useWork.setState({ properties: [ash, beech, cedar], refreshedAt: null });
  chooseProperty('Beech');
});

afterEach(() => stoppers.forEach((stop) => stop()));

test('each user has a choice of their own', async () => {
  await recallChoices(newShelf());
  expect(chosenId()).toBeNull();
  await recallChoices(shelf);
  expect(chosenId()).toBe('Beech');
});

test('the chosen property is the first to be read from the server', () => {
  const refresher = startWatching();
  expect(refresher.firstPropertyId).toBe('Beech');
  chooseProperty('Ash');
  expect(refresher.firstPropertyId).toBe('Ash');
});

test.each([
  [[ash, cedar], null, 'Switched to “All properties”.'],
  [[ash], 'Ash', 'Switched to “Ash”.'],
  [[], null, 'Ask your administrator to add you to a property.'],
])(
  'a property that is taken away is named once, with what is left (%#)',
  (properties, id, body) => {
    startWatching();
    useWork.setState({ properties });
    useWork.setState({ refreshedAt: '2027-01-07T03:00:00Z' });
    expect(notices).toEqual([`You no longer have access to “Beech”. ${body}`]);
    expect(chosenId()).toBe(id);
  },
);

test('a phone that has lost its copy keeps the choice until the server has answered', () => {
  useWork.setState({ properties: [] });
  startWatching();
  useWork.setState({ orders: [] });
  expect([chosenId(), notices]).toEqual(['Beech', []]);

  useWork.setState({ properties: [ash, cedar] });
  expect([chosenId(), notices]).toEqual([null, [expect.stringContaining('Beech')]]);
});

test('a user who is moved from their one property to another is told', () => {
  chooseProperty(null);
  useWork.setState({ properties: [ash] });
  startWatching();
  useWork.setState({ properties: [cedar] });
  expect(notices).toEqual(['You no longer have access to “Ash”. Switched to “Cedar”.']);
});
