import { equipmentInput, LIMITS } from '@lanetend/rules';
import { useState } from 'react';

import EditPage from '../../components/admin/EditPage';
import FormFiles from '../../components/documents/FormFiles';
import useFormWithFiles from '../../components/documents/useFormWithFiles';
import { Form, FormText, LeaveGuard, SubmitButton } from '../../components/forms';
import FormProperty from '../../components/properties/FormProperty';
import PropertyLine from '../../components/properties/PropertyLine';
import { Screen, showToast } from '../../components/ui';
import { useI18n } from '../../i18n';
import { fetchEquipment, patchEquipment, postEquipment } from '../../lib/equipmentClient';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { send } from '../../stores/requests';
import { newId } from '../../utils/ids';

export default function EquipmentFormScreen() {
  return <EditPage words="equipment" fetchRecord={fetchEquipment} editor={EquipmentForm} />;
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
