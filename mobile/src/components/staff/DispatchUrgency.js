import { deadlineAfterPriority, PRIORITIES } from '@lanetend/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n, useNow } from '../../i18n';
import { space } from '../../theme';
import { Button, Column, FactLine, FieldFrame, InstantField, Row, Segments } from '../ui';

const sharedValue = (values) => (new Set(values).size === 1 ? values[0] : null);

/** The priority and deadline of `orders` in one line, which unfolds to make `changes` to them. */
export default function DispatchUrgency({ orders, changes, onChange }) {
  const { t, optionsOf, formatInstant } = useI18n();
  const now = useNow();
  const [unfolded, setUnfolded] = useState(false);

  const priorityOf = (order) => changes.priority ?? order.priority;
  const priority = sharedValue(orders.map(priorityOf));
  const usualDeadline = sharedValue(
    orders.map((order) => deadlineAfterPriority(order, priorityOf(order), now)),
  );
  const time = usualDeadline && formatInstant(usualDeadline);

  if (!unfolded) {
    return (
      <Row>
        <Column fill>
          <FactLine icon="clock-outline">
            {priority && time
              ? t('pool.dispatch.urgency', { priority: t(`vocabulary.priority.${priority}`), time })
              : t('pool.dispatch.urgencyKept')}
          </FactLine>
        </Column>
        <Button
          variant="link"
          label={t('pool.dispatch.adjust')}
          onPress={() => setUnfolded(true)}
        />
      </Row>
    );
  }

  const priorityLabel = t('vocabulary.orderField.priority');
  const hintWhenEmpty = t(time ? 'order.fields.deadlineOtherwise' : 'pool.dispatch.dueEach', {
    time,
  });
  const hintWhenSet =
    Date.parse(changes.dueAt) < now ? t('order.fields.deadlinePassed') : undefined;
  return (
    <Column style={styles.fields}>
      <FieldFrame label={priorityLabel}>
        <Segments
          label={priorityLabel}
          options={optionsOf('vocabulary.priority', PRIORITIES)}
          value={priority}
          onChange={(chosen) => onChange({ ...changes, priority: chosen })}
        />
      </FieldFrame>
      <InstantField
        label={t('vocabulary.orderField.dueAt')}
        optional
        hint={changes.dueAt ? hintWhenSet : hintWhenEmpty}
        value={changes.dueAt ?? null}
        onChange={(dueAt) => onChange({ ...changes, dueAt: dueAt || undefined })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { marginTop: space.sm } });
