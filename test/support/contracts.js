import { uploadFiles } from './documents.js';

/** The body of `POST /contracts`, at the approver's first property unless `fields` names another. */
export const contractFor = (approver, fields) => ({
  propertyId: approver.propertyIds[0],
  title: 'Lift maintenance',
  counterparty: 'Upward Lifts Ltd',
  amountCents: 18_600_000,
  startDate: '2027-03-01',
  endDate: '2028-02-29',
  approverId: approver.id,
  ...fields,
});

/** `attachments` is a list of `{ title, file }`, which are uploaded first. */
export async function enterContract(author, approver, { attachments = [], ...fields } = {}) {
  const contract = contractFor(approver, fields);
  const fileIds = await uploadFiles(author, contract.propertyId, attachments);
  return author.post('/contracts', { fileIds, ...contract });
}

export const decideContract = (person, { id }, decision, comment) =>
  person.post(`/contracts/${id}/decision`, { decision, comment });
