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

const KEPT_IN_REWORK = [
  'propertyId',
  'type',
  'location',
  'description',
  'priority',
  'customerName',
  'customerUnit',
  'customerPhone',
  'equipmentId',
];

/** The type that a user's job points to, where it points to just one. */
function usualType({ roles, trades }) {
  const types = new Set(roles.flatMap((role) => (role === 'field' ? trades : TYPE_OF_ROLE[role])));
  return (types.size === 1 && [...types][0]) || null;
}

export const blankValues = (user, propertyId) => ({ ...BLANK, propertyId, type: usualType(user) });

export const reworkValues = (order) => ({
  ...BLANK,
  ...Object.fromEntries(KEPT_IN_REWORK.map((name) => [name, order[name]])),
  sourceOrderId: order.id,
});

export const draftValues = ({ id, ...input }) => ({ ...BLANK, ...input });
