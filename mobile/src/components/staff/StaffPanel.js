import { foldText } from '@lanetend/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n';
import { CardList, Column, EmptyState, Panel, SearchField } from '../ui';
import StaffRow from './StaffRow';

/** Up to this many people fit a short panel, within reach of the thumb and with no search. */
const FEW = 8;

const personId = ({ person }) => person.id;

/** Picks a person in one tap. Each of `people` is the props of a `StaffRow`. `children` go on top. */
export default function StaffPanel({ people, onChoose, children, ...props }) {
  const { t } = useI18n();
  const [query, setQuery] = useState('');
  const panel = { testID: 'staff-panel', ...props };

  const renderPerson = ({ item }) => <StaffRow {...item} onPress={() => onChoose(item.person)} />;

  if (people.length <= FEW) {
    return (
      <Panel {...panel}>
        {children}
        <Column gap="xs">
          {people.map((item) => (
            <View key={personId(item)}>{renderPerson({ item })}</View>
          ))}
          {people.length === 0 && (
            <EmptyState
              icon="account-off-outline"
              title={t('pool.staff.none')}
              message={t('pool.staff.noneLine')}
            />
          )}
        </Column>
      </Panel>
    );
  }

  const wanted = foldText(query);
  const wordsOf = ({ name, trades }) => [
    name,
    ...trades.map((type) => t(`vocabulary.trade.${type}`)),
  ];
  const found = people.filter(({ person }) =>
    foldText(wordsOf(person).join('\n')).includes(wanted),
  );
  return (
    <Panel scroll={false} {...panel}>
      <CardList
        data={found}
        keyExtractor={personId}
        renderItem={renderPerson}
        header={
          <Column padded>
            {children}
            <SearchField label={t('pool.staff.search')} value={query} onChange={setQuery} />
          </Column>
        }
        empty={<EmptyState icon="account-search-outline" title={t('pool.staff.noMatch')} />}
      />
    </Panel>
  );
}
