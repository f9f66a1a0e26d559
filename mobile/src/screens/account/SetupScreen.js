import { LIMITS, setupInput } from '@lanetend/rules';

import { Form, FormPassword, FormText, SubmitButton, useSchemaForm } from '../../components/forms';
import { Button, Notice, SectionHeading } from '../../components/ui';
import { useI18n } from '../../i18n';
import { completeSetup } from '../../stores/accountActions';
import EntrancePage from './EntrancePage';

export default function SetupScreen({ navigation, route }) {
  const { t } = useI18n();
  const code = route.params?.code;

  return (
    <EntrancePage title={t('account.setup.title')} line={t('account.setup.line')}>
      {code ? (
        <SetupForm code={code} />
      ) : (
        <Notice tone="warning" message={t('account.setup.incompleteLink')} />
      )}
      <Button
        variant="link"
        label={t('account.setup.signInInstead')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </EntrancePage>
  );
}

function SetupForm({ code }) {
  const { t } = useI18n();
  const form = useSchemaForm({
    schema: setupInput,
    defaultValues: {
      name: '',
      account: '',
      phone: '',
      password: '',
      property: { name: '', code: '' },
    },
    toInput: (values) => ({ ...values, code }),
    onSubmit: (setup) => completeSetup(setup),
  });

  return (
    <Form form={form}>
      <SectionHeading title={t('account.setup.administrator')} />
      <FormText
        name="name"
        label={t('account.setup.name')}
        limit={LIMITS.personName}
        autoComplete="name"
        next="phone"
      />
      <FormText
        name="phone"
        label={t('account.setup.phone')}
        optional
        inputMode="tel"
        autoComplete="tel"
        next="account"
      />
      <FormText
        name="account"
        label={t('account.setup.account')}
        limit={LIMITS.account}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        next="password"
      />
      <FormPassword
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint', { minimum: LIMITS.passwordMin })}
        isNew
        next="property.name"
      />
      <SectionHeading title={t('account.setup.property')} />
      <FormText
        name="property.name"
        label={t('account.setup.propertyName')}
        limit={LIMITS.name}
        next="property.code"
      />
      <FormText
        name="property.code"
        label={t('account.setup.propertyCode')}
        hint={t('account.setup.propertyCodeHint')}
        limit={LIMITS.propertyCode}
        autoCapitalize="characters"
        autoCorrect={false}
        submits
      />
      <SubmitButton label={t('account.setup.submit')} />
    </Form>
  );
}
