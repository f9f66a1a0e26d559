import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOrder } from '../../../stores/useOrder';

/** Leads to the order that this one does again, and to the equipment that it is about. */
export default function OrderLinks({ order: { sourceOrderId, equipmentId } }) {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const { order: source } = useOrder(sourceOrderId);
  if (!sourceOrderId && !equipmentId) return null;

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
