import { memo, useState } from 'react';

import StaffPanel from '../../../components/staff/StaffPanel';
import { SelectField } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView } from '../../../stores/poolStore';
import { useStaffMember, workloadAt } from '../../../stores/staffStore';

function AssigneeFilter({ assigneeId, propertyId }) {
  const { t } = useI18n();
  const [people, setPeople] = useState(null);
  const assignee = useStaffMember(assigneeId);
  const label = t('vocabulary.orderField.assignee');

  function choose({ id }) {
    choosePoolView({ assigneeId: id });
    setPeople(null);
  }

  return (
    <>
      <SelectField
        label={label}
        text={assigneeId && (assignee?.name ?? t('pool.filter.formerStaff'))}
        placeholder={t('pool.filter.anyone')}
        onPress={() => setPeople(workloadAt(propertyId).people)}
        onClear={() => choosePoolView({ assigneeId: null })}
      />
      {people && (
        <StaffPanel
          title={label}
          people={people}
          onChoose={choose}
          onClose={() => setPeople(null)}
        />
      )}
    </>
  );
}

export default memo(AssigneeFilter);
