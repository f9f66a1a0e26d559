import { mayTake, obstacleTo, Refusal } from '@lanetend/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import PropertiesOf from '../../../components/orders/PropertiesOf';
import DispatchPanel from '../../../components/staff/DispatchPanel';
import { Button, ConfirmDialog, IconButton, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { takeActionOnEach } from '../../../stores/orderActions';
import { useUser } from '../../../stores/sessionStore';
import { space } from '../../../theme';
import { batchActionsOf } from '../../../utils/batches';
import { MOST_SELECTED } from './useSelection';

/** What can be done with the ticked orders. `onDone` hears the batch: `{ action, orders, refused }`. */
export default function SelectionBar({ selection, rows, onDone }) {
  const { t, describeFailure } = useI18n();
  const user = useUser();
  const [asked, setAsked] = useState(null);

  const orders = [...selection.ticked.values()];
  const actions = batchActionsOf(user);
  const fitFor = (action) => orders.filter((order) => mayTake(action, order, user));
  const isActionable = (order) => actions.some((action) => mayTake(action, order, user));
  const refusalOf = (action, order) => new Refusal(obstacleTo(action, order, user));

  function conclude({ refused }) {
    const unfit = orders
      .filter((order) => !mayTake(asked, order, user))
      .map((order) => ({ order, refusal: refusalOf(asked, order) }));
    onDone({ action: asked, orders, refused: [...unfit, ...refused] });
  }

  const closeAll = async () =>
    conclude({ refused: await takeActionOnEach(fitFor('close'), { action: 'close' }) });

  const count = orders.length;
  const possible = actions.filter((action) => fitFor(action).length > 0);
  const stuck = count > 0 && possible.length === 0;
  const offered = possible.length > 0 ? possible : [actions.at(stuck ? -1 : 0)];
  return (
    <>
      <Row style={styles.summary}>
        <Row fill wrap style={styles.count}>
          <Text strong aria-live="polite" style={styles.grow}>
            {count === 0
              ? t('pool.select.prompt')
              : t(`pool.select.${count < MOST_SELECTED ? 'count' : 'most'}`, { count })}
          </Text>
          <Button
            variant="link"
            label={t(count > 0 ? 'pool.select.none' : 'pool.select.all')}
            onPress={() => selection.selectOnly(count > 0 ? [] : rows.filter(isActionable))}
          />
        </Row>
        <IconButton
          variant="plain"
          icon="close"
          label={t('pool.select.end')}
          onPress={selection.end}
        />
      </Row>
      {stuck && (
        <Text variant="note" color="warning">
          {describeFailure(refusalOf(offered[0], orders[0])).message}
        </Text>
      )}
      <Row wrap>
        {offered.map((action) => (
          <Button
            key={action}
            testID={`selection-${action}`}
            label={t(`pool.select.${action}`, { count: fitFor(action).length })}
            disabled={possible.length === 0}
            onPress={() => setAsked(action)}
            style={styles.grow}
          />
        ))}
      </Row>
      {asked === 'dispatch' && (
        <DispatchPanel
          orders={fitFor('dispatch')}
          onDone={conclude}
          onClose={() => setAsked(null)}
        />
      )}
      {asked === 'close' && (
        <ConfirmDialog
          title={t('pool.select.closeTitle', { count: fitFor('close').length })}
          message={t('pool.select.closeLine')}
          confirmLabel={t('pool.select.closeConfirm', { count: fitFor('close').length })}
          dismissLabel={t('common.back')}
          onConfirm={closeAll}
          onClose={() => setAsked(null)}
        >
          <PropertiesOf orders={fitFor('close')} />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -space.sm, marginBottom: -space.xs, marginRight: -space.md },
  count: { rowGap: 0 },
  grow: { flexGrow: 1 },
});
