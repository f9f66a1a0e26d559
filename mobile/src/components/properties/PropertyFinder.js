import { foldText } from '@lanetend/rules';
import { useState } from 'react';

import { useI18n } from '../../i18n';
import { Card, CardList, Column, SearchField, Text } from '../ui';

/** A search field over the properties that match it. */
export default function PropertyFinder({ properties, offersAll, chosenIds, onPress }) {
  const { t } = useI18n();
  const [query, setQuery] = useState('');
  const all = offersAll && !query ? [{ id: null, name: t('vocabulary.allProperties') }] : [];
  const found = properties.filter(({ name }) => foldText(name).includes(foldText(query)));
  return (
    <>
      <Column padded>
        <SearchField
          label={t('properties.search')}
          value={query}
          onChange={setQuery}
          testID="property-search"
        />
      </Column>
      <CardList
        data={[...all, ...found]}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id, name } }) => (
          <Card tone={chosenIds.has(id) && 'active'} onPress={() => onPress(id)}>
            <Text testID={id ? 'property-name' : 'property-all'}>{name}</Text>
          </Card>
        )}
      />
    </>
  );
}
