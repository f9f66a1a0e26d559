import InspectionTasksScreen from '../screens/inspections/InspectionTasksScreen';
import OrderPoolScreen from '../screens/orders/OrderPoolScreen';
import TodoScreen from '../screens/todo/TodoScreen';
import { useTodoCount } from './counts';
import MoreTab from './MoreTab';

/** Each icon has an `-outline` form for when its tab is not the open one. */
export const TABS = [
  {
    name: 'Todo',
    component: TodoScreen,
    path: '',
    title: 'vocabulary.tab.todo',
    icon: 'checkbox-marked-circle',
    useCount: useTodoCount,
  },
  {
    name: 'Orders',
    component: OrderPoolScreen,
    path: { screens: { Pool: 'orders' } },
    title: 'vocabulary.tab.orders',
    icon: 'clipboard-text',
  },
  {
    name: 'Inspection',
    component: InspectionTasksScreen,
    path: 'inspection',
    title: 'vocabulary.tab.inspection',
    icon: 'map-marker-check',
  },
  {
    name: 'More',
    component: MoreTab,
    path: 'more',
    title: 'vocabulary.tab.more',
    icon: 'view-grid',
  },
];
