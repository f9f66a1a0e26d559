import { ORDER_TYPES, PRIORITIES } from '@lanetend/rules';
import { memo } from 'react';

import { ChipGroup, FieldFrame } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView } from '../../../stores/poolStore';
import { FLAG_LABELS, FLAGS, flagsOn } from './flagFilters';

const LIST_FILTERS = {
  types: { field: 'type', scope: 'vocabulary.trade', values: ORDER_TYPES },
  priorities: { field: 'priority', scope: 'vocabulary.priority', values: PRIORITIES },
};

const chooseFlags = (chosen) =>
  choosePoolView(Object.fromEntries(FLAGS.map((flag) => [flag, chosen.includes(flag)])));

function ChipField(chips) {
  return (
    <FieldFrame label={chips.label}>
      <ChipGroup multiple {...chips} />
    </FieldFrame>
  );
}

/** Edits the list that the pool's view holds under `name`. */
export const ListFilter = memo(function ListFilter({ name, chosen }) {
  const { t, optionsOf } = useI18n();
  const { field, scope, values } = LIST_FILTERS[name];
  return (
    <ChipField
      label={t(`vocabulary.orderField.${field}`)}
      options={optionsOf(scope, values)}
      value={chosen}
      onChange={(list) => choosePoolView({ [name]: list })}
    />
  );
});

/** Takes one boolean prop for each of `FLAGS`. */
export const FlagFilter = memo(function FlagFilter(flags) {
  const { t } = useI18n();
  return (
    <ChipField
      label={t('pool.filter.only')}
      options={FLAGS.map((value) => ({ value, label: t(FLAG_LABELS[value]) }))}
      value={flagsOn(flags)}
      onChange={chooseFlags}
    />
  );
});
