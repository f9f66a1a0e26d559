import { hasDuty, LIMITS } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, CountBadge, IconButton, Row, SearchField } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { preparePoolSearch, searchPool } from '../../../stores/poolStore';
import { useUser } from '../../../stores/sessionStore';
import { height } from '../../../theme';
import { countFilters } from '../../../utils/poolFilters';
import FilterPanel from './FilterPanel';

const SearchInput = memo(function SearchInput({ search }) {
  const { t } = useI18n();
  return (
    <Column fill>
      <SearchField
        testID="pool-search"
        label={t('pool.search')}
        placeholder={t('pool.searchShort')}
        value={search}
        maxLength={LIMITS.search}
        onFocus={preparePoolSearch}
        onChange={searchPool}
      />
    </Column>
  );
});

const SearchButtons = memo(function SearchButtons({ filterCount, onOpenFilters }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <>
      <View>
        <IconButton
          testID="pool-filters"
          icon="tune-variant"
          color={filterCount > 0 ? 'accentText' : 'text'}
          label={t(`pool.filter.${filterCount > 0 ? 'titleWithCount' : 'title'}`, {
            count: filterCount,
          })}
          onPress={onOpenFilters}
          style={styles.button}
        />
        <CountBadge count={filterCount} style={styles.badge} />
      </View>
      {hasDuty(user, 'viewReport') && (
        <IconButton
          icon="account-group-outline"
          label={t('pool.workload.title')}
          onPress={() => navigation.navigate('Workload')}
          style={styles.button}
        />
      )}
    </>
  );
});

/** The search field, with the ways to the filters and the workload. `count` is how many orders match. */
export default function PoolSearch({ view, count, isPanelOpen, setPanelOpen, style }) {
  const openFilters = useCallback(() => setPanelOpen(true), [setPanelOpen]);

  return (
    <Row style={style}>
      <SearchInput search={view.search} />
      <SearchButtons filterCount={countFilters(view)} onOpenFilters={openFilters} />
      {isPanelOpen && <FilterPanel view={view} count={count} onClose={() => setPanelOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: height.field },
  badge: { position: 'absolute', top: -6, right: -6, pointerEvents: 'none' },
});
