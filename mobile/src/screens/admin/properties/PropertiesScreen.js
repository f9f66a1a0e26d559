import { useMemo, useState } from 'react';

import Highlighted from '../../../components/properties/Highlighted';
import useCatalogue from '../../../components/properties/useCatalogue';
import {
  Card,
  Column,
  EmptyState,
  QueryList,
  Screen,
  SearchField,
  Text,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { listAllProperties } from '../../../lib/adminClient';
import { useRequest } from '../../../stores/requests';
import { useUser } from '../../../stores/sessionStore';
import { searchCatalogue } from '../../../utils/properties/search';
import ListHeader from '../ListHeader';
import PropertyPanel from './PropertyPanel';

const NONE = [];

export default function PropertiesScreen() {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState(null);
  const query = useRequest(listAllProperties);
  const catalogue = useCatalogue(query.data?.items ?? NONE);
  // An installation always has a property, so an empty catalogue is one that has yet to load.
  const data = useMemo(
    () =>
      catalogue?.length ? { items: searchCatalogue(catalogue, search) ?? catalogue } : undefined,
    [catalogue, search],
  );

  return (
    <Screen scroll={false}>
      <QueryList
        query={{ ...query, data }}
        keyExtractor={({ property }) => property.id}
        maintainVisibleContentPosition={{ disabled: true }}
        header={
          <ListHeader words="admin.properties" onAdd={() => setEditing({})}>
            <SearchField label={t('properties.searchHint')} value={search} onChange={setSearch} />
          </ListHeader>
        }
        renderItem={({ item }) => (
          <PropertyCard match={item} onPress={() => setEditing({ saved: item.property })} />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t('properties.noMatch')}
            message={t('properties.noMatchLine')}
          />
        }
      />
      {editing && <PropertyPanel saved={editing.saved} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function PropertyCard({ match: { property, nameRuns, codeRuns }, onPress }) {
  const { t } = useI18n();
  const isOwn = useUser()?.propertyIds.includes(property.id);
  return (
    <Card testID="admin-property-row" onPress={onPress}>
      <Column gap="xs">
        <Text variant="lead">
          <Highlighted text={property.name} runs={nameRuns} />
        </Text>
        <Text variant="note" color="textQuiet">
          <Highlighted text={property.code} runs={codeRuns} />
          {!isOwn && ` · ${t('admin.properties.notYours')}`}
        </Text>
      </Column>
    </Card>
  );
}
