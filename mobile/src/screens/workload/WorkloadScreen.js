import { useMemo } from 'react';

import FirstLoad from '../../components/drafts/FirstLoad';
import RefreshedLine from '../../components/drafts/RefreshedLine';
import useShowInPool from '../../components/orders/useShowInPool';
import useSteadyList from '../../components/orders/useSteadyList';
import PropertySwitch from '../../components/properties/PropertySwitch';
import {
  CardList,
  Column,
  CountCards,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useWork } from '../../stores/workStore';
import { workloadOf } from '../../utils/workload';
import WorkloadCard from './WorkloadCard';

export default function WorkloadScreen({ navigation }) {
  const { t } = useI18n();
  const propertyId = useChosenPropertyId();
  const { shown, now, listProps } = useSteadyList(useWork(), propertyId);
  const { orders, staff } = shown;
  const { people, pendingCount, overdueCount, heaviest } = useMemo(
    () => workloadOf({ orders, staff, propertyId, now }),
    [now, orders, propertyId, staff],
  );
  const showInPool = useShowInPool();

  const totals = [
    {
      label: t('todo.group.toDispatch'),
      value: pendingCount,
      onPress: () => showInPool({ status: 'pending' }),
    },
    {
      label: t('vocabulary.overdue'),
      value: overdueCount,
      color: overdueCount > 0 ? 'danger' : 'text',
      onPress: () => showInPool({ overdue: true }),
    },
  ];

  return (
    <Screen testID="workload" scroll={false}>
      <CardList
        data={people}
        renderItem={({ item: { person, load } }) => (
          <WorkloadCard
            person={person}
            load={load}
            heaviest={heaviest}
            onPress={() => showInPool({ assigneeId: person.id })}
          />
        )}
        header={
          <>
            <ScreenHeader
              caption={<PropertySwitch />}
              title={t('pool.workload.title')}
              onBack={navigation.goBack}
            />
            <Column padded>
              <CountCards items={totals} />
              <SectionHeading
                title={t('pool.workload.people')}
                count={people.length}
                action={<RefreshedLine />}
              />
            </Column>
          </>
        }
        empty={
          <FirstLoad>
            <EmptyState
              icon="account-off-outline"
              title={t('pool.staff.none')}
              message={t('pool.staff.noneLine')}
            />
          </FirstLoad>
        }
        {...listProps}
      />
    </Screen>
  );
}
