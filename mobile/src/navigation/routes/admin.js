import AccountFormScreen from '../../screens/admin/accounts/AccountFormScreen';
import AccountsScreen from '../../screens/admin/accounts/AccountsScreen';
import AdminScreen from '../../screens/admin/AdminScreen';
import ImportScreen from '../../screens/admin/import/ImportScreen';
import PropertiesScreen from '../../screens/admin/properties/PropertiesScreen';
import RouteFormScreen from '../../screens/admin/routes/RouteFormScreen';
import RoutesScreen from '../../screens/admin/routes/RoutesScreen';

const getId = ({ params }) => params?.id;

export default [
  {
    name: 'Admin',
    component: AdminScreen,
    path: 'admin',
    title: 'admin.title',
    more: { icon: 'cog-outline' },
  },
  {
    name: 'AdminProperties',
    component: PropertiesScreen,
    path: 'admin/properties',
    title: 'admin.properties.title',
  },
  {
    name: 'AdminAccounts',
    component: AccountsScreen,
    path: 'admin/accounts',
    title: 'admin.accounts.title',
  },
  {
    name: 'AdminAccountForm',
    component: AccountFormScreen,
    path: 'admin/accounts/edit',
    title: 'admin.accounts.title',
    getId,
  },
  {
    name: 'AdminRoutes',
    component: RoutesScreen,
    path: 'admin/routes',
    title: 'admin.routes.title',
  },
  {
    name: 'AdminRouteForm',
    component: RouteFormScreen,
    path: 'admin/routes/edit',
    title: 'admin.routes.title',
    getId,
  },
  {
    name: 'AdminImport',
    component: ImportScreen,
    path: 'admin/import',
    title: 'admin.import.title',
  },
].map((route) => ({ ...route, duty: 'administer' }));
