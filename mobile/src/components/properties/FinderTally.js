import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { space } from '../../theme';
import { Button, Row, Text } from '../ui';

/** How many properties are listed and, with `onMarkAll`, a way to tick them all at once. */
export default function FinderTally({ listed, searching, chosenIds, onMarkAll }) {
  const { t } = useI18n();
  const ids = onMarkAll ? listed.map(({ property }) => property.id) : [];
  const allChosen = ids.every((id) => chosenIds.has(id));

  return (
    <Row wrap spread style={[styles.tally, onMarkAll && styles.withButton]}>
      <Text role="status" aria-live="polite" variant="note" color="caption">
        {t(searching ? 'properties.found' : 'properties.total', { count: listed.length })}
      </Text>
      {onMarkAll && (
        <Button
          variant="link"
          label={t(allChosen ? 'properties.selectNone' : 'properties.selectAll')}
          onPress={() => onMarkAll(ids, !allChosen)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tally: { paddingHorizontal: space.page, paddingTop: space.xs },
  withButton: { paddingTop: 0 },
});
