import PaymentScreen from '../../screens/payments/PaymentScreen';

export default [
  {
    name: 'Payment',
    component: PaymentScreen,
    path: 'charge/:orderId',
    title: 'payments.title',
    duty: 'charge',
    getId: ({ params }) => params.orderId,
  },
];
