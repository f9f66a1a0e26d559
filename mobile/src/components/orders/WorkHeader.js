import { countCharacters } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useI18n } from '../../i18n';
import { useChosenPropertyId, usePropertyLabel } from '../../stores/propertyStore';
import { space, textScale } from '../../theme';
import DraftsBanner from '../drafts/DraftsBanner';
import RefreshedLine from '../drafts/RefreshedLine';
import PropertySwitch from '../properties/PropertySwitch';
import { Button, IconButton, Row, ScreenHeader } from '../ui';

/** The width that New order's words need, which grows with the property's name. */
const ROOM = { least: 360, perCharacter: 18 };

/**
 * The top of To-do and of the pool. `beside` stands before New order, which gives up its words when
 * the property's name needs the room.
 */
function WorkHeader({ title, beside, switchTestID }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const name = usePropertyLabel(useChosenPropertyId()) ?? '';
  const roomy =
    width / textScale() >= Math.max(ROOM.least, countCharacters(name) * ROOM.perCharacter);
  const NewOrder = roomy ? Button : IconButton;

  return (
    <>
      <ScreenHeader
        caption={<PropertySwitch testID={switchTestID} />}
        title={title}
        action={
          <Row>
            {beside}
            <NewOrder
              variant="filled"
              icon="plus"
              label={t('vocabulary.action.create')}
              onPress={() => navigation.navigate('NewOrder')}
            />
          </Row>
        }
      >
        <RefreshedLine style={styles.refreshed} />
      </ScreenHeader>
      <DraftsBanner style={styles.banner} />
    </>
  );
}

export default memo(WorkHeader);

const styles = StyleSheet.create({
  refreshed: { marginTop: -10, marginBottom: -space.xs },
  banner: { marginHorizontal: space.page, marginTop: space.md },
});
