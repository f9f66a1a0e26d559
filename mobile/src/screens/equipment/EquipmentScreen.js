import { cutText, hasDuty, LIMITS } from '@lanetend/rules';
import { useState } from 'react';

import PropertySwitch from '../../components/properties/PropertySwitch';
import {
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { listEquipment } from '../../lib/equipmentClient';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { usePagedRequest } from '../../stores/requests';
import { useUser } from '../../stores/sessionStore';
import EquipmentRow from './EquipmentRow';

const renderRow = ({ item }) => <EquipmentRow equipment={item} />;

export default function EquipmentScreen({ navigation }) {
  const { t } = useI18n();
  const mayAdd = hasDuty(useUser(), 'administer');
  const propertyId = useChosenPropertyId();
  const [search, setSearch] = useState('');
  const q = cutText(search, LIMITS.search) || null;
  const query = usePagedRequest(listEquipment, { propertyId, q });

  const header = (
    <ScreenHeader
      caption={<PropertySwitch testID="equipment-property" />}
      title={t('equipment.title')}
      onBack={navigation.goBack}
      action={
        mayAdd && (
          <IconButton
            icon="plus"
            label={t('equipment.add')}
            onPress={() => navigation.navigate('EquipmentForm')}
          />
        )
      }
    >
      <SearchField label={t('equipment.search')} value={search} onChange={setSearch} />
    </ScreenHeader>
  );

  const empty = q ? (
    <EmptyState
      icon="magnify"
      title={t('equipment.noMatch')}
      message={t('equipment.noMatchLine')}
    />
  ) : (
    <EmptyState
      icon="file-cog-outline"
      title={t('equipment.none')}
      message={t(mayAdd ? 'equipment.noneForAdmin' : 'equipment.noneLine')}
    />
  );

  return (
    <Screen scroll={false}>
      <QueryList query={query} header={header} renderItem={renderRow} empty={empty} />
    </Screen>
  );
}
