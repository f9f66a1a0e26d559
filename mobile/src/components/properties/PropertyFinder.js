import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useI18n } from '../../i18n';
import { columnWidth, space } from '../../theme';
import { searchCatalogue } from '../../utils/properties/search';
import FirstLoad from '../drafts/FirstLoad';
import { Column, EmptyState, Placeholder, SearchField } from '../ui';
import FinderTally from './FinderTally';
import PropertyList from './PropertyList';
import useCatalogue from './useCatalogue';

/**
 * A search field over the properties that match it. Until something is typed, the rows are those
 * of `arrange(catalogue)`. With `onMarkAll(ids, chosen)`, several can be chosen.
 */
export default function PropertyFinder({ properties, arrange, chosenIds, onPress, onMarkAll }) {
  const { t } = useI18n();
  const atDesk = useWindowDimensions().width > columnWidth.page;
  const [query, setQuery] = useState('');
  const [listKey, setListKey] = useState(0);
  const scrolled = useRef(false);

  const catalogue = useCatalogue(properties);
  const arranged = useMemo(() => catalogue && arrange(catalogue), [arrange, catalogue]);
  const matches = useMemo(() => catalogue && searchCatalogue(catalogue, query), [catalogue, query]);
  const listed = matches ?? catalogue;

  // A list that has scrolled has shuffled its cells. A new one starts at the top, in reading order.
  function search(text) {
    if (scrolled.current) setListKey(listKey + 1);
    scrolled.current = false;
    setQuery(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="property-search"
          label={t('properties.search')}
          placeholder={t('properties.searchHint')}
          value={query}
          onChange={search}
          autoFocus={atDesk}
          spellCheck={false}
        />
      </View>
      {catalogue?.length > 0 ? (
        <PropertyList
          key={listKey}
          rows={matches ?? arranged}
          chosenIds={chosenIds}
          several={Boolean(onMarkAll)}
          onPress={onPress}
          onScroll={() => (scrolled.current = true)}
          header={
            listed.length > 0 ? (
              <FinderTally
                listed={listed}
                searching={Boolean(matches)}
                chosenIds={chosenIds}
                onMarkAll={onMarkAll}
              />
            ) : null
          }
          empty={
            <View role="alert" aria-live="polite">
              <EmptyState
                icon="magnify"
                title={t('properties.noMatch')}
                message={t('properties.noMatchLine')}
              />
            </View>
          }
        />
      ) : (
        <Column padded>
          {properties.length > 0 ? (
            <Placeholder />
          ) : (
            <FirstLoad>
              <EmptyState
                icon="office-building-outline"
                title={t('properties.none')}
                message={t('properties.ask')}
              />
            </FirstLoad>
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.sm },
});
