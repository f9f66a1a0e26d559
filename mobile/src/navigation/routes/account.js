import ChangePasswordScreen from '../../screens/account/ChangePasswordScreen';

export default [
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'password',
    title: 'account.changePassword.title',
  },
];
