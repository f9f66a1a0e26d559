import { LIMITS } from '@lanetend/rules';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormText } from '../../../../components/forms';
import { ChipGroup, Column } from '../../../../components/ui';
import { useI18n } from '../../../../i18n';

/** An action's note, with its common phrases under it. A tap adds one, and a second takes it out. */
export default function PhrasedNote({ action, order, optional = false }) {
  const { t } = useI18n();
  const { setValue } = useFormContext();
  const note = useWatch({ name: 'note' });

  const { note: label, phrases: general = [], phrasesByType } = t(`order.form.${action}`);
  const phrases = [...(phrasesByType?.[order.type] ?? []), ...general];
  const separator = t('order.phraseSeparator');
  const parts = note.split(separator).filter((part) => part.trim());

  const choose = (chosen) => setValue('note', chosen.join(separator), { shouldValidate: true });

  return (
    <Column gap="xs">
      <FormText name="note" label={label} limit={LIMITS.note} optional={optional} multiline />
      {phrases.length > 0 && (
        <ChipGroup
          multiple
          label={t('order.phrases')}
          options={phrases.map((phrase) => ({ value: phrase, label: phrase }))}
          value={parts}
          onChange={choose}
          testID="phrases"
        />
      )}
    </Column>
  );
}
