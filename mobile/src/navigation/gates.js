import FirstPasswordScreen from '../screens/account/FirstPasswordScreen';
import SetupScreen from '../screens/account/SetupScreen';
import SignInScreen from '../screens/account/SignInScreen';

/** The screens that stand in place of the app until the user may enter. */
export const GATES = {
  signIn: [
    { name: 'SignIn', component: SignInScreen, path: 'sign-in', title: 'account.signIn.title' },
    { name: 'Setup', component: SetupScreen, path: 'setup', title: 'account.setup.title' },
  ],
  firstPassword: [
    {
      name: 'FirstPassword',
      component: FirstPasswordScreen,
      path: 'first-password',
      title: 'account.changePassword.firstTitle',
    },
  ],
};

export function gateOf({ phase, user }) {
  if (phase !== 'signedIn') return GATES.signIn;
  return user.mustChangePassword ? GATES.firstPassword : null;
}
