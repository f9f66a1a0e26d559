import { cutText, LIMITS } from '@lanetend/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import {
  Button,
  Column,
  EmptyState,
  Icon,
  Panel,
  QueryList,
  SearchField,
  TappableRow,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { listEquipment } from '../../../lib/equipmentClient';
import { usePagedRequest } from '../../../stores/requests';

/** Picks a piece of the property's equipment, or with null none. */
export default function EquipmentPanel({ propertyId, chosenId, onChoose, onClose }) {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const q = cutText(search, LIMITS.search) || null;
  const query = usePagedRequest(
    listEquipment,
    { propertyId, q },
    { placeholderData: keepPreviousData },
  );

  const renderRow = ({ item }) => (
    <TappableRow
      icon="cog-outline"
      label={item.name}
      hint={[item.location, item.model].filter(Boolean).join(' · ')}
      {...(item.id === chosenId && {
        color: 'active',
        trailing: <Icon name="check" color="active" />,
      })}
      onPress={() => onChoose(item)}
    />
  );

  return (
    <Panel
      title={t('admin.routes.linkEquipment')}
      scroll={false}
      footer={
        chosenId && (
          <Button
            variant="quiet"
            label={t('admin.routes.unlinkEquipment')}
            onPress={() => onChoose(null)}
          />
        )
      }
      onClose={onClose}
    >
      <QueryList
        query={query}
        maintainVisibleContentPosition={{ disabled: true }}
        header={
          <Column padded>
            <SearchField label={t('equipment.search')} value={search} onChange={setSearch} />
          </Column>
        }
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="magnify"
            title={t('admin.noMatch')}
            message={t(q ? 'admin.noMatchLine' : 'admin.routes.noEquipment')}
          />
        }
      />
    </Panel>
  );
}
