import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOpenRework, useOrder } from '../../../stores/useOrder';

/** Leads to the order that this one does again, to its own open rework, and to its equipment. */
export default function OrderLinks({ order: { id, sourceOrderId, equipmentId } }) {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const { order: source } = useOrder(sourceOrderId);
  const rework = useOpenRework(id);
  if (!sourceOrderId && !rework && !equipmentId) return null;

  return (
    <RowGroup>
      {sourceOrderId && (
        <LinkRow
          icon="backup-restore"
          label={t('order.links.source')}
          hint={source?.number}
          onPress={() => navigate('OrderDetail', { id: sourceOrderId })}
        />
      )}
      {rework && (
        <LinkRow
          icon="backup-restore"
          label={t('order.links.rework')}
          hint={rework.number}
          onPress={() => navigate('OrderDetail', { id: rework.id })}
        />
      )}
      {equipmentId && (
        <LinkRow
          icon="engine-outline"
          label={t('order.links.equipment')}
          onPress={() => navigate('EquipmentDetail', { id: equipmentId })}
        />
      )}
    </RowGroup>
  );
}
