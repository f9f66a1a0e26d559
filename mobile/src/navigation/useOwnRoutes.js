import { hasDuty } from '@lanetend/rules';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '../stores/sessionStore';
import { ROUTES } from './routes';

const routesOf = ({ user }) =>
  user ? ROUTES.filter(({ duty }) => !duty || hasDuty(user, duty)) : [];

/** The routes that the signed-in user's roles allow. */
export default function useOwnRoutes() {
  return useSession(useShallow(routesOf));
}
