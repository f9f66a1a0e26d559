import { useState } from 'react';
import { Platform, View } from 'react-native';

import Panel from './Panel';
import { showFailure } from './showToast';
import TappableRow from './TappableRow';

/**
 * A list of things to do, which closes on a choice.
 * `items`: `{ label, icon, onPress, hint?, color?, disabled? }`; a disabled one says why in `hint`.
 */
export default function MenuPanel({ visible = true, items, onClose, ...panel }) {
  const [chosen, setChosen] = useState(null);

  async function run(item) {
    setChosen(null);
    onClose();
    try {
      await item.onPress();
    } catch (failure) {
      showFailure(failure);
    }
  }

  // iOS opens no other panel, and no camera, until this one has gone.
  const choose = Platform.OS === 'ios' ? setChosen : run;

  return (
    <Panel
      visible={visible && !chosen}
      onClose={onClose}
      onDismiss={() => chosen && run(chosen)}
      {...panel}
    >
      <View>
        {items.map((item) => (
          <TappableRow key={item.label} {...item} onPress={() => choose(item)} />
        ))}
      </View>
    </Panel>
  );
}
