import {
  Column,
  EmptyState,
  Panel,
  QueryList,
  SearchField,
  TappableRow,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';

/** Picks one of a query's named items. `noneLine` says what to do when there are none at all. */
export default function SearchPanel({ query, search, hintOf, noneLine, onChoose, ...panel }) {
  const { t } = useI18n();
  return (
    <Panel scroll={false} {...panel}>
      <QueryList
        query={query}
        header={
          <Column padded>
            <SearchField {...search} />
          </Column>
        }
        renderItem={({ item }) => (
          <TappableRow label={item.name} hint={hintOf(item)} onPress={() => onChoose(item)} />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t('admin.noMatch')}
            message={search.value ? t('admin.noMatchLine') : noneLine}
          />
        }
      />
    </Panel>
  );
}
