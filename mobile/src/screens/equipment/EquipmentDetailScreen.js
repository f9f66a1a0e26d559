import { hasDuty } from '@lanetend/rules';

import FileList from '../../components/documents/FileList';
import {
  Card,
  Heading,
  IconButton,
  QueryState,
  Screen,
  ScreenHeader,
  ValueRow,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { fetchEquipment } from '../../lib/equipmentClient';
import { usePropertyLabel } from '../../stores/propertyStore';
import { useRequest } from '../../stores/requests';
import { useUser } from '../../stores/sessionStore';

export default function EquipmentDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const { id } = route.params;
  const mayEdit = hasDuty(useUser(), 'administer');
  const query = useRequest(fetchEquipment, { id });
  const propertyName = usePropertyLabel(query.data?.propertyId);

  const edit = mayEdit && query.data && (
    <IconButton
      icon="pencil-outline"
      label={t('equipment.edit')}
      onPress={() => navigation.navigate('EquipmentForm', { id })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('equipment.detail')} onBack={navigation.goBack} action={edit} />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ name, model, location, documents }) => (
          <>
            <Card>
              <Heading selectable>{name}</Heading>
              <ValueRow label={t('vocabulary.property')} value={propertyName} />
              <ValueRow label={t('equipment.location')} value={location} />
              <ValueRow label={t('equipment.model')} value={model} />
            </Card>
            <FileList
              heading={t('equipment.documents')}
              files={documents}
              emptyText={t(mayEdit ? 'equipment.noDocumentsForAdmin' : 'equipment.noDocumentsLine')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
