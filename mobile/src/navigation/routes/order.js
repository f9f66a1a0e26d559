import OrderActionScreen from '../../screens/orders/actions/OrderActionScreen';
import OrderDetailScreen from '../../screens/orders/detail/OrderDetailScreen';
import NewOrderScreen from '../../screens/orders/new/NewOrderScreen';

// Other params are another screen, so that no form is ever handed a different order.
const getId = ({ params }) => JSON.stringify(Object.entries(params ?? {}).sort());

export default [
  {
    name: 'NewOrder',
    component: NewOrderScreen,
    path: 'orders/new',
    title: 'vocabulary.action.create',
    getId,
  },
  {
    name: 'OrderDetail',
    component: OrderDetailScreen,
    path: 'orders/:id',
    title: 'order.title',
    getId,
  },
  {
    name: 'OrderAction',
    component: OrderActionScreen,
    path: 'orders/:id/:action',
    title: 'order.title',
    getId,
  },
];
