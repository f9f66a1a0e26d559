import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { chooseProperty, useChosenPropertyId, usePropertyLabel } from '../../stores/propertyStore';
import { radius, space } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import PropertyPicker from './PropertyPicker';

const NO_BREAK = '\u00a0';

/**
 * A header's caption: the property that filters every tab. A tap opens the picker. The arrow is part
 * of the text, so that the name has the header's whole width.
 */
export default function PropertySwitch({ testID }) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const chosenId = useChosenPropertyId();
  const name = usePropertyLabel(chosenId) ?? t('vocabulary.allProperties');

  return (
    <>
      <Tappable
        testID={testID}
        label={t('properties.switch', { name })}
        onPress={() => setPicking(true)}
        style={styles.opener}
      >
        <Text color="accentText" strong>
          <Text color="accentText" strong>
            {name}
          </Text>
          {NO_BREAK}
          <Icon name="chevron-down" size={16} color="accentText" />
        </Text>
      </Tappable>
      {picking && (
        <PropertyPicker
          value={chosenId}
          onChange={chooseProperty}
          onClose={() => setPicking(false)}
          allowAll
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins take back the room that the thumb needs and the eye does not.
  opener: {
    zIndex: 1,
    marginVertical: -space.md,
    paddingVertical: space.md,
    borderRadius: radius.inner,
  },
});
