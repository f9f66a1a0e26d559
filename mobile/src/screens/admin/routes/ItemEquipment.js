import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import EquipmentPanel from './EquipmentPanel';

/** Links the item at the form's `path` to a piece of equipment, which names it if it has no name yet. */
export default function ItemEquipment({ path, propertyId }) {
  const { t } = useI18n();
  const { getValues, setValue } = useFormContext();
  const [id, name] = useWatch({ name: [`${path}.equipmentId`, `${path}.equipmentName`] });
  const [picking, setPicking] = useState(false);

  function link(equipment) {
    const set = (field, value) =>
      setValue(`${path}.${field}`, value, { shouldDirty: true, shouldValidate: true });
    set('equipmentId', equipment?.id ?? null);
    set('equipmentName', equipment?.name ?? null);
    if (equipment && !getValues(`${path}.name`).trim()) set('name', equipment.name);
    setPicking(false);
  }

  return (
    <>
      <Button
        testID="item-equipment"
        variant="link"
        icon={id ? 'link-variant' : 'link-variant-plus'}
        label={id ? name : t('admin.routes.linkEquipment')}
        disabled={!propertyId}
        onPress={() => setPicking(true)}
        style={styles.wrapping}
      />
      {picking && (
        <EquipmentPanel
          propertyId={propertyId}
          chosenId={id}
          onChoose={link}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1 } });
