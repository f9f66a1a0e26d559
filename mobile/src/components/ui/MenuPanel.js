import { View } from 'react-native';

import Panel from './Panel';
import { showFailure } from './showToast';
import TappableRow from './TappableRow';

/**
 * A list of things to do, which closes on a choice.
 * `items`: `{ label, icon, onPress, hint?, color?, disabled? }`; a disabled one says why in `hint`.
 */
export default function MenuPanel({ items, onClose, ...panel }) {
  async function run(item) {
    onClose();
    try {
      await item.onPress();
    } catch (failure) {
      showFailure(failure);
    }
  }

  return (
    <Panel onClose={onClose} {...panel}>
      <View>
        {items.map((item) => (
          <TappableRow key={item.label} {...item} onPress={() => run(item)} />
        ))}
      </View>
    </Panel>
  );
}
