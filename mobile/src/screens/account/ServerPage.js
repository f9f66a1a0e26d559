import { serverAddressInput } from '@lanetend/rules';

import { Form, FormText, SubmitButton, useSchemaForm } from '../../components/forms';
import { Button } from '../../components/ui';
import { useI18n } from '../../i18n';
import { chooseServer } from '../../stores/accountActions';
import EntrancePage from './EntrancePage';

/** The step before sign-in on a phone that has no server address built in. */
export default function ServerPage({ current, onDone }) {
  const { t } = useI18n();
  const form = useSchemaForm({
    schema: serverAddressInput,
    defaultValues: { address: current ?? '' },
    async onSubmit({ address }) {
      await chooseServer(address);
      onDone();
    },
  });

  return (
    <Form form={form}>
      <EntrancePage title={t('account.server.title')} line={t('account.server.line')}>
        <FormText
          name="address"
          label={t('account.server.address')}
          hint={t('account.server.hint')}
          placeholder="lanetend.example.com"
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          submits
        />
        <SubmitButton label={t('account.server.submit')} />
        {current && <Button variant="link" label={t('common.cancel')} onPress={onDone} />}
      </EntrancePage>
    </Form>
  );
}
