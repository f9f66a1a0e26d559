import { deadlineAfterPriority, HOUR, PRIORITIES, TIME_ALLOWED } from '@lanetend/rules';
import { useWatch } from 'react-hook-form';

import { useI18n, useNow } from '../../../i18n';
import { FormChoice, FormInstant } from '../../forms';

/** The priority and a deadline of one's own, for a new order or an existing `order`. */
export default function UrgencyFields({ prefix = '', order }) {
  const { t, formatInstant, optionsOf } = useI18n();
  const now = useNow();
  const [priority, dueAt] = useWatch({ name: [`${prefix}priority`, `${prefix}dueAt`] });

  function deadlineHint() {
    if (dueAt) return Date.parse(dueAt) < now ? t('order.fields.deadlinePassed') : undefined;
    if (!order) return t('order.fields.deadlineWithin', { hours: TIME_ALLOWED[priority] / HOUR });
    const time = formatInstant(deadlineAfterPriority(order, priority, now));
    return t('order.fields.deadlineOtherwise', { time });
  }

  return (
    <>
      <FormChoice
        name={`${prefix}priority`}
        label={t('vocabulary.orderField.priority')}
        options={optionsOf('vocabulary.priority', PRIORITIES)}
        segments
      />
      <FormInstant
        name={`${prefix}dueAt`}
        label={t('vocabulary.orderField.dueAt')}
        hint={deadlineHint()}
        optional
      />
    </>
  );
}
