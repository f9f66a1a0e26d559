import { LIMITS, propertyInput } from '@lanetend/rules';

import { FormPanel, FormText } from '../../../components/forms';
import { useI18n } from '../../../i18n';
import { saveProperty } from '../../../lib/adminClient';
import useRecordForm from '../useRecordForm';

export default function PropertyPanel({ saved, onClose }) {
  const { t } = useI18n();
  const form = useRecordForm({
    schema: propertyInput,
    saved,
    blank: { name: '', code: '' },
    // The field has several lines only to show a long name whole.
    toInput: ({ name, code }) => ({
      name: name.replaceAll('\n', ' '),
      code: code.normalize('NFKC'),
    }),
    save: saveProperty,
    onSaved: onClose,
  });

  return (
    <FormPanel
      form={form}
      title={t(saved ? 'admin.properties.edit' : 'admin.properties.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormText name="name" label={t('admin.properties.name')} limit={LIMITS.name} multiline />
      <FormText
        name="code"
        label={t('account.setup.propertyCode')}
        hint={t(saved ? 'admin.properties.codeChange' : 'account.setup.propertyCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        submits
      />
    </FormPanel>
  );
}
