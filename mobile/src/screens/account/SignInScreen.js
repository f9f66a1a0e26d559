import { signInInput } from '@lanetend/rules';
import { useState } from 'react';

import { Form, FormPassword, FormText, SubmitButton, useSchemaForm } from '../../components/forms';
import { LinkRow, Notice, RowGroup, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { signIn } from '../../stores/accountActions';
import { useSession } from '../../stores/sessionStore';
import EntrancePage from './EntrancePage';
import ServerPage from './ServerPage';

export default function SignInScreen() {
  const { t } = useI18n();
  const { asksForServer, serverUrl, signInEnded } = useSession();
  const [changingServer, setChangingServer] = useState(false);
  const form = useSchemaForm({
    schema: signInInput,
    defaultValues: { account: '', password: '' },
    onSubmit: (credentials) => signIn(credentials),
  });

  if (asksForServer && (changingServer || !serverUrl)) {
    return <ServerPage current={serverUrl} onDone={() => setChangingServer(false)} />;
  }

  return (
    <Form form={form}>
      <EntrancePage title={t('account.signIn.title')} line={t('account.signIn.line')}>
        {signInEnded && <Notice tone="warning" message={t('account.signIn.ended')} />}
        <FormText
          name="account"
          label={t('account.signIn.account')}
          icon="account-outline"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          next="password"
          testID="sign-in-account"
        />
        <FormPassword
          name="password"
          label={t('account.password')}
          icon="lock-outline"
          submits
          testID="sign-in-password"
        />
        <SubmitButton label={t('account.signIn.submit')} testID="sign-in-submit" />
        <Text color="caption" centered>
          {t('account.signIn.forgotten')}
        </Text>
        {asksForServer && (
          <RowGroup>
            <LinkRow
              icon="server-outline"
              label={t('account.server.change')}
              hint={serverUrl}
              onPress={() => setChangingServer(true)}
            />
          </RowGroup>
        )}
      </EntrancePage>
    </Form>
  );
}
