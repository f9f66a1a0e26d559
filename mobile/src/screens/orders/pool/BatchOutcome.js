import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Notice, Panel, Pill, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { wordItemFailure, wordUnseenEvent } from '../../../stores/draftWording';
import { useUser } from '../../../stores/sessionStore';
import { useWork } from '../../../stores/workStore';
import { space } from '../../../theme';
import { outcomesOf } from '../../../utils/batches';

const TONES = { failed: 'danger', waiting: 'warning', done: 'success' };

/** Stays up when part of a batch did not go through, and tells what became of each order. */
export default function BatchOutcome({ batch, onDismiss }) {
  const { t, formatList } = useI18n();
  const [detailed, setDetailed] = useState(false);
  const { orders, drafts } = useWork();
  const outcomes = outcomesOf(batch, { orders, drafts, user: useUser() });
  if (!outcomes.some(({ result }) => result === 'failed')) return null;

  const groups = Object.keys(TONES)
    .map((result) => outcomes.filter((outcome) => outcome.result === result))
    .filter((group) => group.length > 0);
  const summary = groups.map((group) =>
    t(`pool.outcome.count.${group[0].result}`, { count: group.length }),
  );

  return (
    <>
      <Notice
        testID="batch-outcome"
        tone="warning"
        title={formatList(summary)}
        style={styles.notice}
        action={
          <Row gap="xs">
            <Button
              variant="link"
              color="warning"
              label={t('pool.outcome.details')}
              onPress={() => setDetailed(true)}
            />
            <IconButton
              variant="plain"
              icon="close"
              label={t('pool.outcome.dismiss')}
              onPress={onDismiss}
            />
          </Row>
        }
      />
      {detailed && (
        <Panel title={t(`pool.outcome.title.${batch.action}`)} onClose={() => setDetailed(false)}>
          {groups.flat().map((outcome) => (
            <OrderOutcome key={outcome.order.id} {...outcome} />
          ))}
        </Panel>
      )}
    </>
  );
}

function OrderOutcome({ order, result, refusal, failure, unseenEvent }) {
  const { t, describeFailure } = useI18n();
  const reason =
    (refusal && describeFailure(refusal).message) ??
    (failure && wordItemFailure(failure)) ??
    (unseenEvent && wordUnseenEvent(unseenEvent));

  return (
    <Column testID="order-outcome" gap="xs">
      <Row spread wrap>
        <Text variant="lead">{order.number ?? t('vocabulary.status.draft')}</Text>
        <Pill tone={TONES[result]} label={t(`pool.outcome.${result}`)} />
      </Row>
      <Text color="textQuiet" numberOfLines={2}>{`${order.location} · ${order.description}`}</Text>
      {reason ? <Text color="danger">{reason}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: space.page,
    marginVertical: space.sm,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
});
