import { memo, useCallback, useState } from 'react';

import OrderRow from '../../../components/orders/OrderRow';
import WorkHeader from '../../../components/orders/WorkHeader';
import DispatchPanel from '../../../components/staff/DispatchPanel';
import { QueryList, Screen } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useUser } from '../../../stores/sessionStore';
import { batchActionsOf } from '../../../utils/batches';
import BatchOutcome from './BatchOutcome';
import FilterSummary from './FilterSummary';
import PoolEmpty from './PoolEmpty';
import PoolSearch from './PoolSearch';
import PoolTools from './PoolTools';
import SelectionBar from './SelectionBar';
import StatusChips from './StatusChips';
import usePool from './usePool';
import useSelection from './useSelection';

function PoolList({ openId, onOpen }) {
  const { t } = useI18n();
  const { view, ended, now, counts, overdueCount, query, listProps } = usePool();
  const selection = useSelection();
  const [toDispatch, setToDispatch] = useState(null);
  const [batch, setBatch] = useState(null);

  const maySelect = batchActionsOf(useUser()).length > 0 && !ended;
  const ticked = maySelect ? selection.ticked : null;
  const { toggle } = selection;
  const showProperty = !view.propertyId;
  const renderOrder = useCallback(
    ({ item }) => (
      <OrderRow
        order={item}
        now={now}
        showProperty={showProperty}
        checked={ticked?.has(item.id)}
        current={!ticked && item.id === openId}
        onPress={ticked ? toggle : onOpen}
        onLongPress={maySelect ? toggle : undefined}
        onDispatch={setToDispatch}
      />
    ),
    [maySelect, now, onOpen, openId, showProperty, ticked, toggle],
  );

  function concludeBatch(done) {
    setBatch(done);
    selection.end();
  }

  return (
    <Screen
      testID="pool"
      scroll={false}
      footer={
        ticked && <SelectionBar selection={selection} rows={query.items} onDone={concludeBatch} />
      }
    >
      <QueryList
        query={query}
        renderItem={renderOrder}
        header={
          <>
            <WorkHeader title={t('pool.title')} />
            <PoolSearch view={view} count={ended ? null : query.items.length} />
            <StatusChips status={view.status} counts={counts} />
            <FilterSummary view={view} />
            <PoolTools
              view={view}
              overdueCount={overdueCount}
              selection={maySelect ? selection : null}
            />
          </>
        }
        empty={<PoolEmpty view={view} openMatches={counts.open} />}
        {...listProps}
      />
      {batch && !ticked && <BatchOutcome batch={batch} onDismiss={() => setBatch(null)} />}
      {toDispatch && <DispatchPanel orders={[toDispatch]} onClose={() => setToDispatch(null)} />}
    </Screen>
  );
}

export default memo(PoolList);
