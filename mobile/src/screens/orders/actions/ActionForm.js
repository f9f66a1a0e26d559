import { actionFormInput, lastChangeOf, ORDER_ACTIONS } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import RestoredNotice from '../../../components/drafts/RestoredNotice';
import useSavedForm from '../../../components/drafts/useSavedForm';
import { Form, SubmitButton } from '../../../components/forms';
import RefusalNotice from '../../../components/orders/fields/RefusalNotice';
import useRefusedFields from '../../../components/orders/fields/useRefusedFields';
import { Button, FactLine, Notice, Screen, ScreenHeader } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOnline } from '../../../stores/connectionStore';
import { carryOver, fieldsOf, inputOf, valuesOf, withRealChanges } from './actionForms';
import { isDestructive } from './actionLooks';
import OrderRecap from './OrderRecap';

/** One action on `order`. `draft` is the outbox item that it corrects, if any; `children` go on top. */
export default function ActionForm({ formKey, action, order, draft, onSave, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const cutOff = !useOnline() && Boolean(ORDER_ACTIONS[action].onlineOnly);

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
  const { submit, effect } = t(`order.form.${action}`);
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
        footer={
          <>
            {cutOff && (
              <Notice
                tone="warning"
                icon="cloud-off-outline"
                message={t('order.blocked.offline')}
              />
            )}
            <SubmitButton
              testID="action-save"
              label={submit}
              variant={isDestructive(action) ? 'danger' : 'filled'}
              disabled={cutOff}
            />
            {isDestructive(action) && (
              <Button
                variant="quiet"
                label={t('common.back')}
                onPress={navigation.goBack}
                testID="action-dismiss"
              />
            )}
          </>
        }
      >
        <RefusalNotice failure={draft?.failure} />
        {children}
        <RestoredNotice />
        <OrderRecap order={order} />
        <Fields action={action} order={order} />
        {effect && <FactLine icon="information-outline">{effect}</FactLine>}
      </Screen>
    </Form>
  );
}
