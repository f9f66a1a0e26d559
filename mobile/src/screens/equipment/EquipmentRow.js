import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import PropertyLine from '../../components/properties/PropertyLine';
import { Card, Column, FactLine, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';

function EquipmentRow({ equipment: { id, propertyId, name, model, location, documentCount } }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isElsewhere = useChosenPropertyId() !== propertyId;

  return (
    <Card testID="equipment-row" onPress={() => navigation.navigate('EquipmentDetail', { id })}>
      <Text variant="lead">{name}</Text>
      <Column gap="xs">
        {isElsewhere && <PropertyLine id={propertyId} />}
        {location ? <FactLine icon="map-marker-outline">{location}</FactLine> : null}
        {model ? <FactLine icon="tag-outline">{model}</FactLine> : null}
        <FactLine icon="file-document-outline">
          {documentCount > 0
            ? t('equipment.documentCount', { count: documentCount })
            : t('equipment.noDocuments')}
        </FactLine>
      </Column>
    </Card>
  );
}

export default memo(EquipmentRow);
