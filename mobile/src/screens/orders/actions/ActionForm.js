import { actionFormInput, lastChangeOf } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import RefusalNotice from '../../../components/drafts/RefusalNotice';
import RestoredNotice from '../../../components/drafts/RestoredNotice';
import useSavedForm from '../../../components/drafts/useSavedForm';
import { Form } from '../../../components/forms';
import { hasLargeText } from '../../../components/hasLargeText';
import useRefusedFields from '../../../components/orders/fields/useRefusedFields';
import { FactLine, Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import ActionButtons from './ActionButtons';
import { carryOver, fieldsOf, inputOf, valuesOf, withRealChanges } from './actionForms';
import OrderRecap from './OrderRecap';

/** One action on `order`. `draft` is the outbox item that it corrects, if any; `children` go on top. */
export default function ActionForm({ formKey, action, order, draft, onSave, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();

  const form = useSavedForm(formKey, {
    schema: useMemo(() => actionFormInput(action), [action]),
    defaultValues: valuesOf(action, order, draft?.input),
    // An action rests on the last change alone, and a timeline can be long.
    basis: { ...order, events: [lastChangeOf(order)] },
    restore: (values, basis) => carryOver(action, values, { from: basis, to: order }),
    toInput: (values) => inputOf(action, values),
    async onSubmit(input) {
      await onSave(withRealChanges(order, input));
      navigation.goBack();
    },
  });
  useRefusedFields(form, draft?.failure);

  const Fields = fieldsOf(action);
  const { effect } = t(`order.form.${action}`);
  // In large text the recap would fill the screen, and hide that there is anything to fill in.
  const recapLast = hasLargeText();
  return (
    <Form form={form}>
      <Screen
        testID="action-form"
        header={
          <ScreenHeader
            caption={order.number ?? t('vocabulary.status.draft')}
            title={t(`vocabulary.action.${action}`)}
            onBack={navigation.goBack}
          />
        }
        footer={<ActionButtons action={action} />}
      >
        <RefusalNotice failure={draft?.failure} />
        {children}
        <RestoredNotice />
        {!recapLast && <OrderRecap order={order} />}
        {effect && <FactLine icon="information-outline">{effect}</FactLine>}
        <Fields action={action} order={order} />
        {recapLast && <OrderRecap order={order} />}
      </Screen>
    </Form>
  );
}
