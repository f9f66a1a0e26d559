import { useWatch } from 'react-hook-form';

import { useI18n } from '../../../i18n';
import { FormAmount, FormFlag } from '../../forms';

export default function ChargeFields({ prefix = '', hint }) {
  const { t } = useI18n();
  const isPaid = useWatch({ name: `${prefix}isPaid` });
  return (
    <>
      <FormFlag
        name={`${prefix}isPaid`}
        label={t('vocabulary.orderField.isPaid')}
        hint={t('order.fields.paidHint')}
      />
      {isPaid && (
        <FormAmount
          name={`${prefix}amountCents`}
          label={t('vocabulary.orderField.amountCents')}
          hint={hint}
        />
      )}
    </>
  );
}
