import { ABNORMAL_TYPES } from '@lanetend/rules';

import PropertyField from '../../../components/properties/PropertyField';
import { ChipGroup, DayRangeField, FieldFrame } from '../../../components/ui';
import { useI18n } from '../../../i18n';

export default function StatisticsFilters({ filters, problems, change }) {
  const { t, optionsOf } = useI18n();
  const { propertyId, from, to, abnormalType } = filters;
  const typeLabel = t('inspections.abnormalType');

  return (
    <>
      <PropertyField
        value={propertyId}
        error={problems.propertyId}
        onChange={(id) => change({ propertyId: id })}
      />
      <DayRangeField
        value={{ from, to }}
        labels={{ from: t('inspections.statistics.from'), to: t('inspections.statistics.to') }}
        errors={problems}
        onChange={change}
      />
      <FieldFrame label={typeLabel}>
        <ChipGroup
          label={typeLabel}
          options={[
            { label: t('common.all') },
            ...optionsOf('vocabulary.abnormalType', ABNORMAL_TYPES),
          ]}
          value={abnormalType}
          onChange={(type) => change({ abnormalType: type })}
        />
      </FieldFrame>
    </>
  );
}
