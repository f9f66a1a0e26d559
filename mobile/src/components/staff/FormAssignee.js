import { canHoldOrders } from '@lanetend/rules';
import { useEffect, useState } from 'react';

import { useI18n } from '../../i18n';
import { useStaffMember } from '../../stores/staffStore';
import { FormField } from '../forms';
import { SelectField } from '../ui';
import CandidatePanel from './CandidatePanel';

/** The id of whoever is to take an order of this `type` at this property, or null. */
export default function FormAssignee({ name, ...props }) {
  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <AssigneeField value={value} onChange={onChange} error={error} {...props} />
      )}
    </FormField>
  );
}

function AssigneeField({ value, onChange, error, propertyId, type, optional = false }) {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  const person = useStaffMember(value);
  const label = t('vocabulary.orderField.assignee');

  // A choice made for one property does not carry over to another where the person does not work.
  const unfit = Boolean(value) && !(person && canHoldOrders(person, propertyId));
  useEffect(() => {
    if (unfit) onChange(null);
  }, [onChange, unfit]);

  function choose({ id }) {
    onChange(id);
    setOpen(false);
  }

  return (
    <>
      <SelectField
        testID="assignee-field"
        label={label}
        optional={optional}
        error={error}
        text={person?.name}
        placeholder={optional ? t('pool.staff.leaveInPool') : undefined}
        hint={propertyId ? undefined : t('properties.chooseFirst')}
        disabled={!propertyId}
        onPress={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {open && (
        <CandidatePanel
          title={label}
          orders={[{ propertyId, type }]}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
