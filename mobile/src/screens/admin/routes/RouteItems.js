import { LIMITS } from '@lanetend/rules';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormText } from '../../../components/forms';
import { Button, Column, IconButton, Row, SectionHeading } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import ItemEquipment from './ItemEquipment';

export const BLANK_ITEM = { name: '', equipmentId: null, equipmentName: null };

/** A route's items, in the order in which they are walked. */
export default function RouteItems({ propertyId }) {
  const { t } = useI18n();
  const { fields, append, move, remove } = useFieldArray({ name: 'items' });
  const [hasAdded, setHasAdded] = useState(false);
  const last = fields.length - 1;
  const hasRoom = fields.length < LIMITS.routeItems;

  function add() {
    setHasAdded(true);
    append(BLANK_ITEM, { shouldFocus: false });
  }

  function renderItem({ id }, index) {
    const number = index + 1;
    const tool = (deed, icon) => ({
      variant: 'plain',
      icon,
      label: t(`admin.routes.${deed}`, { number }),
    });
    return (
      <Column key={id} gap="xs">
        <FormText
          name={`items.${index}.name`}
          label={t('admin.routes.item', { number })}
          placeholder={index === 0 ? t('admin.routes.itemExample') : undefined}
          limit={LIMITS.name}
          autoFocus={hasAdded}
          next={`items.${number}.name`}
          {...(index === last && { onSubmitEditing: () => hasRoom && add() })}
        />
        <Row wrap style={styles.controls}>
          <ItemEquipment path={`items.${index}`} propertyId={propertyId} />
          {last > 0 && (
            <Row gap="xs" style={styles.tools}>
              <IconButton
                {...tool('moveUp', 'arrow-up')}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                {...tool('moveDown', 'arrow-down')}
                disabled={index === last}
                onPress={() => move(index, number)}
              />
              <IconButton
                {...tool('removeItem', 'trash-can-outline')}
                onPress={() => remove(index)}
              />
            </Row>
          )}
        </Row>
      </Column>
    );
  }

  return (
    <>
      <SectionHeading title={t('admin.routes.items')} count={fields.length} />
      {fields.map(renderItem)}
      {hasRoom && (
        <Button variant="outlined" icon="plus" label={t('admin.routes.addItem')} onPress={add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 0 },
  tools: { marginLeft: 'auto' },
});
