const look = (icon, tone = 'info') => ({ icon, tone });

const LOOKS = {
  create: look('clipboard-plus-outline'),
  dispatch: look('account-arrow-left-outline'),
  reassign: look('account-switch-outline', 'warning'),
  hold: look('pause-circle-outline', 'warning'),
  hand_back: look('undo-variant', 'warning'),
  release: look('undo-variant', 'warning'),
  complete: look('check-circle-outline', 'success'),
  cancel: look('close-circle-outline', 'warning'),
  edit: look('pencil-outline'),
  remind: look('bell-ring-outline', 'warning'),
  comment: look('comment-text-outline'),
  overdue: look('clock-alert-outline', 'danger'),
  payment: look('cash-multiple', 'danger'),
  contract: look('file-sign'),
};

/** A newer server may send kinds that this app has not heard of. */
export const lookOf = ({ kind }) => LOOKS[kind] ?? look('bell-outline');

/** The screen that a message opens. */
export const linkOf = ({ orderId, contractId }) =>
  contractId
    ? { screen: 'ContractDetail', params: { id: contractId } }
    : { screen: 'OrderDetail', params: { id: orderId } };
