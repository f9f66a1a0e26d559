import { memo, useCallback, useState } from 'react';

import DispatchPanel from '../../../components/staff/DispatchPanel';
import { QueryList, Screen, useBackPress } from '../../../components/ui';
import useDesk from '../../../components/useDesk';
import { useUser } from '../../../stores/sessionStore';
import { batchActionsOf } from '../../../utils/batches';
import BatchOutcome from './BatchOutcome';
import PoolEmpty from './PoolEmpty';
import PoolRow from './PoolRow';
import PoolToolbar from './PoolToolbar';
import SelectionBar from './SelectionBar';
import usePool from './usePool';
import useSelection from './useSelection';
import WidePage from './WidePage';

/** On a narrow screen, the filter panel covers at least this much of the list's bottom. */
const FILTER_PANEL_OVERLAP = 450;

/** The list of orders, and on a wide screen the `pane` beside it. */
function PoolPage({ openId, onOpen, pane }) {
  const atDesk = useDesk();
  const pool = usePool();
  const { view, ended, now, counts, query, listProps } = pool;
  const selection = useSelection();
  const [toDispatch, setToDispatch] = useState(null);
  const [batch, setBatch] = useState(null);

  const maySelect = batchActionsOf(useUser()).length > 0 && !ended;
  const ticked = maySelect ? selection.ticked : null;
  useBackPress(ticked && selection.end);

  const { toggle } = selection;
  const listRef = listProps.ref;
  const coveredHeight = pool.isFilterPanelOpen && !pane ? FILTER_PANEL_OVERLAP : 0;
  const showProperty = !view.propertyId;
  const renderOrder = useCallback(
    ({ item, index }) => (
      <PoolRow
        order={item}
        index={index}
        listRef={listRef}
        coveredHeight={coveredHeight}
        now={now}
        atDesk={atDesk}
        showProperty={showProperty}
        checked={ticked?.has(item.id)}
        current={!ticked && item.id === openId}
        onPress={ticked ? toggle : onOpen}
        onLongPress={maySelect ? toggle : undefined}
        onDispatch={setToDispatch}
      />
    ),
    [atDesk, coveredHeight, listRef, maySelect, now, onOpen, openId, showProperty, ticked, toggle],
  );

  function concludeBatch(done) {
    setBatch(done);
    selection.end();
  }

  const toolbar = (
    <PoolToolbar pool={pool} selection={maySelect ? selection : null} atDesk={atDesk} />
  );
  const list = (
    <Screen
      testID="pool"
      width={pane ? 'full' : 'page'}
      scroll={false}
      footer={
        ticked && <SelectionBar selection={selection} rows={query.items} onDone={concludeBatch} />
      }
    >
      <QueryList
        query={query}
        renderItem={renderOrder}
        header={atDesk ? null : toolbar}
        empty={<PoolEmpty view={view} openMatches={counts.open} />}
        {...listProps}
      />
      {batch && !ticked && <BatchOutcome batch={batch} onDismiss={() => setBatch(null)} />}
      {toDispatch && <DispatchPanel orders={[toDispatch]} onClose={() => setToDispatch(null)} />}
    </Screen>
  );
  return pane ? <WidePage toolbar={atDesk && toolbar} list={list} pane={pane} /> : list;
}

export default memo(PoolPage);
