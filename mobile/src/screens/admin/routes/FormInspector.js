import { useState } from 'react';

import { FormField } from '../../../components/forms';
import CandidatePanel from '../../../components/staff/CandidatePanel';
import { SelectField } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useWork } from '../../../stores/workStore';

/** Who walks the route. A `saved` route may still name someone who has left. */
export default function FormInspector({ propertyId, saved }) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const staff = useWork((work) => work.staff);

  function hintFor(id) {
    if (!propertyId) return t('properties.chooseFirst');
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
            <CandidatePanel
              title={t('admin.routes.assignee')}
              orders={[{ propertyId }]}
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
