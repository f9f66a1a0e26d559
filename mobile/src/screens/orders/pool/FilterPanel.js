import { ORDER_TYPES, PRIORITIES } from '@lanetend/rules';
import { StyleSheet } from 'react-native';

import useDesk from '../../../components/useDesk';
import PropertyField from '../../../components/properties/PropertyField';
import ExportButton from '../../../components/report/ExportButton';
import { Button, ChipGroup, FieldFrame, Panel, Row } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView, clearPoolFilters } from '../../../stores/poolStore';
import { chooseProperty, useProperties } from '../../../stores/propertyStore';
import { countFilters, toOrdersQuery } from '../../../utils/poolFilters';
import AssigneeFilter from './AssigneeFilter';
import { FLAG_LABELS, FLAGS, flagsOn } from './flagFilters';

const chooseFlags = (chosen) =>
  choosePoolView(Object.fromEntries(FLAGS.map((flag) => [flag, chosen.includes(flag)])));

function Several(chips) {
  return (
    <FieldFrame label={chips.label}>
      <ChipGroup multiple {...chips} />
    </FieldFrame>
  );
}

/** Each choice holds at once, and the button counts what is left, where the phone can know that. */
export default function FilterPanel({ view, count, onClose }) {
  const { t, optionsOf } = useI18n();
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
      <Several
        label={t('vocabulary.orderField.type')}
        options={optionsOf('vocabulary.trade', ORDER_TYPES)}
        value={view.types}
        onChange={(types) => choosePoolView({ types })}
      />
      <Several
        label={t('vocabulary.orderField.priority')}
        options={optionsOf('vocabulary.priority', PRIORITIES)}
        value={view.priorities}
        onChange={(priorities) => choosePoolView({ priorities })}
      />
      <Several
        label={t('pool.filter.only')}
        options={FLAGS.map((value) => ({ value, label: t(FLAG_LABELS[value]) }))}
        value={flagsOn(view)}
        onChange={chooseFlags}
      />
      <AssigneeFilter view={view} />
      {properties.length > 1 && (
        <PropertyField allowAll value={view.propertyId} onChange={chooseProperty} />
      )}
      {!atDesk && <ExportButton filters={toOrdersQuery(view)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ clear: { flexGrow: 1 }, show: { flexGrow: 8 } });
