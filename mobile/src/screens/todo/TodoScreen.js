import { useCallback, useMemo, useState } from 'react';

import FirstStepsNotice from '../../components/admin/FirstStepsNotice';
import ContractRow from '../../components/contracts/ContractRow';
import FirstLoad from '../../components/drafts/FirstLoad';
import TaskRow from '../../components/inspections/TaskRow';
import OrderRow from '../../components/orders/OrderRow';
import useDesk from '../../components/useDesk';
import useSteadyList from '../../components/orders/useSteadyList';
import WorkHeader from '../../components/orders/WorkHeader';
import DispatchPanel from '../../components/staff/DispatchPanel';
import { CardList, Column, EmptyState, Screen, SectionHeading } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useTodoGroups } from '../../stores/todoStore';
import { countAll, toTodoRows, withinProperty } from '../../utils/todoGroups';
import ElsewhereLine from './ElsewhereLine';
import GroupCounts from './GroupCounts';

const kindOf = (row) => row.kind;

export default function TodoScreen({ navigation }) {
  const { t } = useI18n();
  const atDesk = useDesk();
  const propertyId = useChosenPropertyId();
  const { shown: everywhere, now, listProps } = useSteadyList(useTodoGroups(), propertyId);
  const groups = useMemo(() => withinProperty(everywhere, propertyId), [everywhere, propertyId]);
  const rows = useMemo(() => toTodoRows(groups), [groups]);
  const [toDispatch, setToDispatch] = useState(null);

  const openOrder = useCallback(
    ({ id }) => navigation.navigate('OrderDetail', { id }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item: { kind, group, count, record } }) => {
      if (kind === 'heading')
        return <SectionHeading title={t(`todo.group.${group}`)} count={count} />;
      if (kind === 'contracts') return <ContractRow contract={record} />;
      if (kind === 'inspections') return <TaskRow task={record} />;
      return (
        <OrderRow
          order={record}
          now={now}
          atDesk={atDesk}
          showProperty={!propertyId}
          showAssignee={group !== 'mine' || record.syncState === 'conflict'}
          onPress={openOrder}
          onDispatch={setToDispatch}
        />
      );
    },
    [atDesk, now, openOrder, propertyId, t],
  );

  function showGroup(group) {
    const index = rows.findIndex((row) => row.group === group);
    listProps.ref.current.scrollToIndex({ index, animated: true });
  }

  return (
    <Screen testID="todo" scroll={false}>
      <CardList
        data={rows}
        renderItem={renderRow}
        getItemType={kindOf}
        header={
          <>
            <WorkHeader title={t('vocabulary.tab.todo')} switchTestID="property-switch" />
            <Column padded>
              <FirstStepsNotice />
              <GroupCounts groups={groups} now={now} onPress={showGroup} />
              <ElsewhereLine count={countAll(everywhere) - countAll(groups)} />
            </Column>
          </>
        }
        empty={
          <FirstLoad>
            <EmptyState
              icon="check"
              tone="success"
              title={t('todo.nothing')}
              message={t('todo.nothingLine')}
            />
          </FirstLoad>
        }
        {...listProps}
      />
      {toDispatch && <DispatchPanel orders={[toDispatch]} onClose={() => setToDispatch(null)} />}
    </Screen>
  );
}
