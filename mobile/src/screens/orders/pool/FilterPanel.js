import { StyleSheet } from 'react-native';

import PropertyField from '../../../components/properties/PropertyField';
import ExportButton from '../../../components/report/ExportButton';
import { Button, Panel, Row } from '../../../components/ui';
import useDesk from '../../../components/useDesk';
import { useI18n } from '../../../i18n';
import { clearPoolFilters } from '../../../stores/poolStore';
import { chooseProperty, useProperties } from '../../../stores/propertyStore';
import { countFilters, toOrdersQuery } from '../../../utils/poolFilters';
import AssigneeFilter from './AssigneeFilter';
import { FlagFilter, ListFilter } from './ChipFilters';

/** Each choice holds at once, and the button counts what is left, where the phone can know that. */
export default function FilterPanel({ view, count, onClose }) {
  const { t } = useI18n();
  const properties = useProperties();
  const atDesk = useDesk();

  return (
    <Panel
      testID="filter-panel"
      title={t('pool.filter.title')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            variant="quiet"
            label={t('pool.filter.clear')}
            disabled={countFilters(view) === 0}
            onPress={clearPoolFilters}
            style={styles.clear}
          />
          <Button
            label={count === null ? t('pool.filter.showAll') : t('pool.filter.show', { count })}
            onPress={onClose}
            style={styles.show}
          />
        </Row>
      }
    >
      <ListFilter name="types" chosen={view.types} />
      <ListFilter name="priorities" chosen={view.priorities} />
      <FlagFilter overdue={view.overdue} onHold={view.onHold} raisedByMe={view.raisedByMe} />
      <AssigneeFilter assigneeId={view.assigneeId} propertyId={view.propertyId} />
      {properties.length > 1 && (
        <PropertyField allowAll value={view.propertyId} onChange={chooseProperty} />
      )}
      {!atDesk && <ExportButton filters={toOrdersQuery(view)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ clear: { flexGrow: 1 }, show: { flexGrow: 8 } });
