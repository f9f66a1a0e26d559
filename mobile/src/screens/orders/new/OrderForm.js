import { hasRole, orderInput } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';

import RefusalNotice from '../../../components/drafts/RefusalNotice';
import RestoredNotice from '../../../components/drafts/RestoredNotice';
import useSavedForm from '../../../components/drafts/useSavedForm';
import { Form, SubmitButton } from '../../../components/forms';
import ChargeFields from '../../../components/orders/fields/ChargeFields';
import CustomerFields from '../../../components/orders/fields/CustomerFields';
import SubjectFields from '../../../components/orders/fields/SubjectFields';
import UrgencyFields from '../../../components/orders/fields/UrgencyFields';
import useRefusedFields from '../../../components/orders/fields/useRefusedFields';
import FormPhotos from '../../../components/photos/FormPhotos';
import { Divider, Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOnline } from '../../../stores/connectionStore';
import { useUser } from '../../../stores/sessionStore';
import AssigneeChoice from './AssigneeChoice';
import PlaceHints from './PlaceHints';
import PropertyChoice from './PropertyChoice';

/** A whole order. `draft` is the outbox item that it corrects, if any; `children` go on top. */
export default function OrderForm({ formKey, title, defaultValues, draft, onSave, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const online = useOnline();
  const assigns = hasRole(useUser(), 'dispatcher') && !draft;

  const form = useSavedForm(formKey, {
    schema: orderInput,
    defaultValues,
    toInput: (values) => ({ ...values, amountCents: values.isPaid ? values.amountCents : null }),
    onSubmit: (input, { assigneeId }) => onSave(assigns ? { ...input, assigneeId } : input),
  });
  useRefusedFields(form, draft?.failure);

  const { sourceOrderId, inspectionResultId } = defaultValues;
  return (
    <Form form={form}>
      <Screen
        testID="order-form"
        header={<ScreenHeader title={title} onBack={navigation.goBack} />}
        footer={
          <SubmitButton
            testID="order-save"
            icon={online ? 'send-outline' : 'cellphone'}
            label={t(online ? 'order.new.submit' : 'order.new.saveOnPhone')}
          />
        }
      >
        <RefusalNotice failure={draft?.failure} />
        <RestoredNotice />
        {children}
        <PropertyChoice fixed={Boolean(sourceOrderId || inspectionResultId)} />
        <SubjectFields>
          <PlaceHints exceptId={draft?.id ?? sourceOrderId} />
        </SubjectFields>
        <FormPhotos name="photoIds" label={t('vocabulary.orderField.photos')} optional />
        <CustomerFields />
        <Divider />
        <UrgencyFields />
        {assigns && <AssigneeChoice />}
        <ChargeFields />
      </Screen>
    </Form>
  );
}
