import CustomerFields from '../../../../components/orders/fields/CustomerFields';
import SubjectFields from '../../../../components/orders/fields/SubjectFields';
import UrgencyFields from '../../../../components/orders/fields/UrgencyFields';

export default function EditFields({ order }) {
  return (
    <>
      <SubjectFields prefix="changes." />
      <CustomerFields prefix="changes." />
      <UrgencyFields prefix="changes." order={order} />
    </>
  );
}
