import { cutText, LIMITS } from '@lanetend/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, EmptyState, QueryList, Row, Screen, SearchField } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { listAccounts, listAllProperties } from '../../../lib/adminClient';
import { usePagedRequest, useRequest } from '../../../stores/requests';
import { labelsOf } from '../../../utils/properties/labels';
import ListHeader from '../ListHeader';
import AccountRow from './AccountRow';

export default function AccountsScreen({ navigation }) {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const q = cutText(search, LIMITS.search) || null;
  const query = usePagedRequest(
    listAccounts,
    { q, limit: LIMITS.page },
    { placeholderData: keepPreviousData },
  );
  const properties = useRequest(listAllProperties).data?.items;
  const labels = properties && labelsOf(properties);
  const add = () => navigation.navigate('AdminAccountForm');
  const isAlone = !q && !query.isPlaceholderData && query.items.length === 1;

  const invitation = (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('admin.accounts.alone')}
      message={t('admin.firstSteps.line')}
      action={
        <Row wrap>
          <Button variant="quiet" label={t('admin.accounts.addOne')} onPress={add} />
          <Button
            label={t('admin.accounts.import')}
            onPress={() => navigation.navigate('AdminImport', { kind: 'staff' })}
          />
        </Row>
      }
    />
  );

  return (
    <Screen scroll={false}>
      <QueryList
        query={query}
        maintainVisibleContentPosition={{ disabled: true }}
        header={
          <ListHeader words="admin.accounts" onAdd={add}>
            <SearchField label={t('admin.accounts.search')} value={search} onChange={setSearch} />
          </ListHeader>
        }
        renderItem={({ item }) => <AccountRow person={item} propertyLabels={labels} />}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('admin.noMatch')}
            message={t('admin.noMatchLine')}
          />
        }
        {...(isAlone && { footer: invitation })}
      />
    </Screen>
  );
}
