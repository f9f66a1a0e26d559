import { reportedFieldsOf } from '../../../utils/reportedFields';

const BLANK = {
  propertyId: null,
  type: null,
  location: '',
  description: '',
  photoIds: [],
  customerName: '',
  customerUnit: '',
  customerPhone: '',
  priority: 'normal',
  dueAt: null,
  isPaid: false,
  amountCents: null,
  assigneeId: null,
};

const TYPE_OF_ROLE = { steward: 'customer', quality: 'quality' };

/** The type that a user's job points to, where it points to just one. */
function usualType({ roles, trades }) {
  const types = new Set(roles.flatMap((role) => (role === 'field' ? trades : TYPE_OF_ROLE[role])));
  return (types.size === 1 && [...types][0]) || null;
}

export const blankValues = (user, propertyId) => ({ ...BLANK, propertyId, type: usualType(user) });

export const reworkValues = (order) => ({
  ...BLANK,
  ...reportedFieldsOf(order),
  propertyId: order.propertyId,
  equipmentId: order.equipmentId,
  sourceOrderId: order.id,
});

export const draftValues = ({ id, ...input }) => ({ ...BLANK, ...input });
