import { canHoldOrders, foldText } from '@lanetend/rules';
import { useState } from 'react';

import { FormField } from '../../../components/forms';
import { SelectField } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useWork } from '../../../stores/workStore';
import SearchPanel from './SearchPanel';

/** Who walks the route. A `saved` route may still name someone who has left. */
export default function FormInspector({ propertyId, saved }) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const staff = useWork((work) => work.staff);

  function hintFor(id) {
    if (!propertyId) return t('admin.routes.propertyFirst');
    return saved?.needsAssignee && id === saved.assigneeId && t('admin.routes.assigneeGone');
  }

  return (
    <FormField name="assigneeId">
      {({ value, onChange, error }) => (
        <>
          <SelectField
            testID="route-assignee"
            label={t('admin.routes.assignee')}
            text={staff.find(({ id }) => id === value)?.name ?? saved?.assigneeName}
            hint={hintFor(value)}
            error={error}
            disabled={!propertyId}
            onPress={() => setPicking(true)}
          />
          {picking && (
            <InspectorPanel
              people={staff.filter((person) => canHoldOrders(person, propertyId))}
              onChoose={({ id }) => {
                onChange(id);
                setPicking(false);
              }}
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}

function InspectorPanel({ people, ...panel }) {
  const { t, formatList } = useI18n();
  const [search, setSearch] = useState('');
  const items = people.filter(({ name }) => foldText(name).includes(foldText(search)));

  return (
    <SearchPanel
      title={t('admin.routes.assignee')}
      query={{ data: { items } }}
      search={{ label: t('admin.routes.searchStaff'), value: search, onChange: setSearch }}
      hintOf={({ trades }) => formatList(trades.map((trade) => t(`vocabulary.trade.${trade}`)))}
      noneLine={t('admin.routes.noStaff')}
      {...panel}
    />
  );
}
