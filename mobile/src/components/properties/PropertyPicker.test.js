import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { HARD_NAMES, HARD_PROPERTIES } from '../../../../test/properties/names';
import { renderInApp } from '../../../test/renderInApp';
import { chooseProperty } from '../../stores/propertyStore';
import { useWork } from '../../stores/workStore';
import PropertiesPicker from './PropertiesPicker';
import PropertyField from './PropertyField';
import PropertyLine from './PropertyLine';
import PropertySwitch from './PropertySwitch';

// FlashList sets its content to the height that it has measured, which would read here as a limit.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = require('react-native');
  return { FlashList: (props) => <FlatList {...props} initialNumToRender={20} /> };
});

const IOS_WINDOW = 'RNSFullWindowOverlay';

const properties = HARD_PROPERTIES.map((property) => ({ ...property, id: property.code }));

beforeEach(() => {
  useWork.setState({ properties });
  chooseProperty('TWINB');
});

function expectWhole(text) {
  const { numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier, allowFontScaling } =
    text.props;
  expect({ numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier }).toEqual({});
  expect(allowFontScaling).not.toBe(false);

  const { fontFamily, fontWeight } = StyleSheet.flatten(text.props.style);
  expect({ fontFamily, fontWeight }).toEqual({ fontFamily: expect.stringMatching(/^Inter_/) });

  for (let node = text; node && node.type !== IOS_WINDOW; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const { height, maxHeight } = StyleSheet.flatten(node.props.style) ?? {};
    expect({ height, maxHeight, horizontal: node.props.horizontal }).toEqual({});
  }
}

const search = (text) =>
  fireEvent(screen.getByTestId('property-search'), 'change', { nativeEvent: { text } });

async function openPicker() {
  renderInApp(<PropertySwitch testID="property-switch" />);
  fireEvent.press(screen.getByTestId('property-switch'));
  await screen.findAllByTestId('property-name', {}, { timeout: 30_000 });
}

test('on a phone, nothing limits, shrinks or clips a name in the picker', async () => {
  await openPicker();
  for (const { code, name } of properties) {
    search(code);
    const [first] = screen.getAllByTestId('property-name');
    expect(first).toHaveTextContent(name);
    expectWhole(first);
  }
});

test('a screen reader hears the whole name, the code and which row is chosen', async () => {
  await openPicker();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    `${HARD_NAMES.TWINB}, TWINB, 暂无未关单的工单`,
  );
});

test('one tap chooses while the keyboard is up', async () => {
  await openPicker();
  expect(screen.getByTestId('property-list')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  fireEvent.press(screen.getByText(HARD_NAMES.LONGZH));
  expect(screen.queryByTestId('property-picker')).toBeNull();
  expectWhole(screen.getByText(HARD_NAMES.LONGZH));
});

test('the name is whole in a field and in a card too', () => {
  renderInApp(
    <>
      <PropertyField value="LONGEN" />
      <PropertyLine id="LONGEN" />
    </>,
  );
  const texts = screen.getAllByText(HARD_NAMES.LONGEN);
  expect(texts).toHaveLength(2);
  texts.forEach(expectWhole);
});

test('several are ticked one by one or all that match at once, and rows stay in place', async () => {
  let chosen;
  function Chooser() {
    const [value, setValue] = useState(['WIDE']);
    chosen = value;
    return <PropertiesPicker value={value} onChange={setValue} />;
  }
  const labels = () => screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
  renderInApp(<Chooser />);
  await screen.findAllByTestId('property-name', {}, { timeout: 30_000 });

  const before = labels();
  expect(before[0]).toContain(HARD_NAMES.WIDE);
  fireEvent.press(screen.getByText(HARD_NAMES.UMLAUT));
  expect(labels()).toEqual(before);

  search('云栖');
  fireEvent.press(screen.getByRole('button', { name: '全选' }));
  expect(chosen).toEqual(['WIDE', 'UMLAUT', 'TWINA', 'TWINB']);
  fireEvent.press(screen.getByText(HARD_NAMES.TWINA));
  expect(chosen).toEqual(['WIDE', 'UMLAUT', 'TWINB']);
});
