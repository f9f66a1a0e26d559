import { countCharacters } from '@lanetend/rules';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useChosenPropertyId, usePropertyLabel } from '../stores/propertyStore';
import { space, textScale } from '../theme';
import DraftsBanner from './drafts/DraftsBanner';
import RefreshedLine from './drafts/RefreshedLine';
import PropertySwitch from './properties/PropertySwitch';
import { Button, IconButton, Row, ScreenHeader } from './ui';

const MIN_WIDTH_FOR_LABEL = 360;
const WIDTH_PER_NAME_CHARACTER = 18;

/**
 * The header of a tab that lists work. `button` holds the props of its action, which shows only its
 * icon when the property's name needs the width. `leading` is rendered before that button.
 */
export default function TabHeader({ title, button, leading, switchTestID }) {
  const { width } = useWindowDimensions();
  const propertyName = usePropertyLabel(useChosenPropertyId()) ?? '';
  const widthForName = countCharacters(propertyName) * WIDTH_PER_NAME_CHARACTER;
  const showsLabel = width / textScale() >= Math.max(MIN_WIDTH_FOR_LABEL, widthForName);
  const ActionButton = showsLabel ? Button : IconButton;

  return (
    <>
      <ScreenHeader
        caption={<PropertySwitch testID={switchTestID} />}
        title={title}
        action={
          button && (
            <Row>
              {leading}
              <ActionButton {...button} />
            </Row>
          )
        }
      >
        <RefreshedLine style={styles.refreshed} />
      </ScreenHeader>
      <DraftsBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  refreshed: { marginTop: -10, marginBottom: -space.xs },
  banner: { marginHorizontal: space.page, marginTop: space.md },
});
