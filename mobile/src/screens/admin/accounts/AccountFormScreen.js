import { LIMITS, ORDER_TYPES, ROLES, userInput, userPatch } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import EditPage from '../../../components/admin/EditPage';
import { Form, FormChoices, FormText, LeaveGuard, SubmitButton } from '../../../components/forms';
import FormProperties from '../../../components/properties/FormProperties';
import { Notice, QueryState, Screen } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { fetchAccount, listAllProperties, saveAccount } from '../../../lib/adminClient';
import { useChosenPropertyId } from '../../../stores/propertyStore';
import { useRequest } from '../../../stores/requests';
import { useUser } from '../../../stores/sessionStore';
import useRecordForm from '../useRecordForm';
import AccountActions from './AccountActions';
import FormGivenPassword from './FormGivenPassword';

const BLANK = { name: '', account: '', phone: '', password: '', roles: [], trades: [] };

export default function AccountFormScreen() {
  return <EditPage words="admin.accounts" fetchRecord={fetchAccount} editor={AccountForm} />;
}

function AccountForm({ saved, header }) {
  const { t, optionsOf } = useI18n();
  const navigation = useNavigation();
  const user = useUser();
  const chosenId = useChosenPropertyId();
  const properties = useRequest(listAllProperties);
  const form = useRecordForm({
    schema: saved ? userPatch : userInput,
    saved,
    blank: { ...BLANK, propertyIds: chosenId ? [chosenId] : [] },
    save: saveAccount,
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });
  const roles = useWatch({ control: form.control, name: 'roles' });

  return (
    <Form form={form}>
      <Screen header={header} footer={<SubmitButton label={t('common.save')} />}>
        {saved?.active === false && (
          <Notice tone="neutral" message={t('admin.accounts.inactiveLine')} />
        )}
        <FormText
          name="name"
          label={t('admin.accounts.name')}
          limit={LIMITS.personName}
          autoComplete="off"
          next="account"
        />
        <FormText
          name="account"
          label={t('admin.accounts.account')}
          hint={t('admin.accounts.accountHint')}
          limit={LIMITS.account}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          next="phone"
        />
        <FormText
          name="phone"
          label={t('admin.accounts.phone')}
          inputMode="tel"
          autoComplete="off"
          optional
        />
        {!saved && <FormGivenPassword />}
        <FormChoices
          name="roles"
          label={t('admin.accounts.roles')}
          options={optionsOf('vocabulary.role', ROLES)}
        />
        {roles.includes('field') && (
          <FormChoices
            name="trades"
            label={t('admin.accounts.trades')}
            hint={t('admin.accounts.tradesHint')}
            options={optionsOf('vocabulary.trade', ORDER_TYPES)}
            optional
          />
        )}
        <QueryState query={properties}>
          {({ items }) => (
            <FormProperties
              name="propertyIds"
              testID="account-properties"
              label={t('admin.accounts.properties')}
              hint={saved?.roles.includes('field') && t('admin.accounts.propertiesHint')}
              properties={items}
            />
          )}
        </QueryState>
        {saved && saved.id !== user?.id && <AccountActions person={saved} />}
        <LeaveGuard />
      </Screen>
    </Form>
  );
}
