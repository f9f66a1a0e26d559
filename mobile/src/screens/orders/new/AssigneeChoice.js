import { useWatch } from 'react-hook-form';

import FormAssignee from '../../../components/staff/FormAssignee';

/** Lets a dispatcher hand the order out as it is raised. */
export default function AssigneeChoice() {
  const [propertyId, type] = useWatch({ name: ['propertyId', 'type'] });
  return <FormAssignee name="assigneeId" propertyId={propertyId} type={type} optional />;
}
