import { LIMITS } from '@lanetend/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useI18n } from '../../../i18n';
import { FormText } from '../../forms';

const WATCHED = ['type', 'customerName', 'customerUnit', 'customerPhone'];

/** Asked for on a customer order. Once filled in, they stay whatever the type becomes. */
export default function CustomerFields({ prefix = '' }) {
  const { t } = useI18n();
  const [type, ...details] = useWatch({ name: WATCHED.map((name) => prefix + name) });
  const [used, setUsed] = useState(false);
  if (!used && details.some(Boolean)) setUsed(true);

  const optional = type !== 'customer';
  if (optional && !used) return null;

  // The phone's autofill would offer the user's own name and number.
  const field = (name) => ({
    name: prefix + name,
    label: t(`vocabulary.orderField.${name}`),
    autoComplete: 'off',
    optional,
  });
  return (
    <>
      <FormText
        {...field('customerName')}
        limit={LIMITS.personName}
        next={`${prefix}customerUnit`}
      />
      <FormText {...field('customerUnit')} limit={LIMITS.unit} next={`${prefix}customerPhone`} />
      <FormText {...field('customerPhone')} limit={LIMITS.phone} inputMode="tel" optional />
    </>
  );
}
