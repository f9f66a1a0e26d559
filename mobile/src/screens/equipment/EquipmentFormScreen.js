import { equipmentInput, LIMITS } from '@lanetend/rules';
import { useState } from 'react';

import FormFiles from '../../components/documents/FormFiles';
import useFormWithFiles from '../../components/documents/useFormWithFiles';
import { Form, FormText, LeaveGuard, SubmitButton } from '../../components/forms';
import FormProperty from '../../components/properties/FormProperty';
import PropertyLine from '../../components/properties/PropertyLine';
import { QueryState, Screen, ScreenHeader, showToast } from '../../components/ui';
import { useI18n } from '../../i18n';
import { fetchEquipment, patchEquipment, postEquipment } from '../../lib/equipmentClient';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { send, useRequest } from '../../stores/requests';
import { newId } from '../../utils/ids';

export default function EquipmentFormScreen({ navigation, route }) {
  const { t } = useI18n();
  const id = route.params?.id;
  // Never a remembered copy: saving it would take off documents that someone has added since.
  const query = useRequest(
    fetchEquipment,
    { id },
    { queryKey: ['equipment to edit', id], enabled: Boolean(id), gcTime: 0 },
  );
  const header = (
    <ScreenHeader title={t(id ? 'equipment.edit' : 'equipment.add')} onBack={navigation.goBack} />
  );

  if (!id || query.data) return <EquipmentForm saved={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryState query={query} />
    </Screen>
  );
}

function EquipmentForm({ saved, header }) {
  const { t } = useI18n();
  const propertyId = useChosenPropertyId();
  const [blank] = useState(() => ({ id: newId(), propertyId, name: '', model: '', location: '' }));

  const form = useFormWithFiles({
    schema: equipmentInput,
    defaultValues: { ...(saved ?? blank), fileIds: saved?.documents ?? [] },
    async onSubmit(input) {
      await send(saved ? patchEquipment : postEquipment, { input });
      showToast({ title: t('equipment.saved') });
    },
  });

  return (
    <Form form={form}>
      <Screen header={header} footer={<SubmitButton label={t('common.save')} />}>
        {saved ? (
          <PropertyLine id={saved.propertyId} />
        ) : (
          <FormProperty name="propertyId" hint={t('equipment.propertyHint')} />
        )}
        <FormText name="name" label={t('equipment.name')} limit={LIMITS.name} next="location" />
        <FormText
          name="location"
          label={t('equipment.location')}
          limit={LIMITS.location}
          next="model"
          optional
        />
        <FormText name="model" label={t('equipment.model')} limit={LIMITS.name} optional />
        <FormFiles label={t('equipment.documents')} />
        <LeaveGuard />
      </Screen>
    </Form>
  );
}
