import UrgencyFields from '../../../../components/orders/fields/UrgencyFields';
import FormAssignee from '../../../../components/staff/FormAssignee';

export default function DispatchFields({ order }) {
  return (
    <>
      <FormAssignee name="assigneeId" propertyId={order.propertyId} type={order.type} />
      <UrgencyFields prefix="changes." order={order} />
    </>
  );
}
