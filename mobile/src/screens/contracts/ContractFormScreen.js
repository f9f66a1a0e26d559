import { contractInput, LIMITS } from '@lanetend/rules';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import FormFiles from '../../components/documents/FormFiles';
import useFormWithFiles from '../../components/documents/useFormWithFiles';
import {
  Form,
  FormAmount,
  FormChoice,
  FormDay,
  FormText,
  LeaveGuard,
  SubmitButton,
} from '../../components/forms';
import FormProperty from '../../components/properties/FormProperty';
import { Screen, ScreenHeader, showToast, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { postContract } from '../../lib/contractsClient';
import { useApprovers } from '../../stores/contractStore';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { send } from '../../stores/requests';
import { newId } from '../../utils/ids';

const BLANK = {
  title: '',
  counterparty: '',
  amountCents: null,
  startDate: null,
  endDate: null,
  approverId: null,
  fileIds: [],
};

export default function ContractFormScreen({ navigation }) {
  const { t } = useI18n();
  const propertyId = useChosenPropertyId();
  const [id] = useState(newId);

  const form = useFormWithFiles({
    schema: contractInput,
    defaultValues: { ...BLANK, id, propertyId },
    async onSubmit(input) {
      const { approverName } = await send(postContract, { input });
      showToast({ title: t('contracts.entered', { name: approverName }) });
    },
  });

  return (
    <Form form={form}>
      <Screen
        header={<ScreenHeader title={t('contracts.enter')} onBack={navigation.goBack} />}
        footer={<SubmitButton label={t('contracts.submit')} />}
      >
        <FormProperty name="propertyId" />
        <FormText
          name="title"
          label={t('contracts.name')}
          limit={LIMITS.name}
          next="counterparty"
        />
        <FormText
          name="counterparty"
          label={t('contracts.counterparty')}
          limit={LIMITS.name}
          next="amountCents"
        />
        <FormAmount name="amountCents" label={t('contracts.amount')} />
        <FormDay name="startDate" label={t('contracts.startDate')} />
        <FormDay name="endDate" label={t('contracts.endDate')} />
        <FormApprover form={form} />
        <FormFiles label={t('contracts.attachments')} />
        <Text color="textQuiet">{t('contracts.fixedOnceSent')}</Text>
        <LeaveGuard />
      </Screen>
    </Form>
  );
}

/** One of the chosen property's managers. The choice does not outlive a change of property. */
function FormApprover({ form: { control, setValue } }) {
  const { t } = useI18n();
  const [propertyId, approverId] = useWatch({ control, name: ['propertyId', 'approverId'] });
  const approvers = useApprovers(propertyId);

  useEffect(() => {
    if (approverId && !approvers.some(({ id }) => id === approverId)) setValue('approverId', null);
  }, [approverId, approvers, setValue]);

  return (
    <FormChoice
      name="approverId"
      label={t('contracts.approver')}
      options={approvers.map(({ id, name }) => ({ value: id, label: name }))}
      hint={
        approvers.length === 0 && t(propertyId ? 'contracts.noApprover' : 'properties.chooseFirst')
      }
    />
  );
}
