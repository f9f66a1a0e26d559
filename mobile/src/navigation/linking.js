import { GATES } from './gates';
import { ROUTES } from './routes';
import { TABS } from './tabs';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const LINKING = {
  prefixes: ['lanetend://'],
  config: {
    // A screen opened by its address has the tabs under it, so that it has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TABS) },
      ...pathsOf(ROUTES),
      ...pathsOf(Object.values(GATES).flat()),
    },
  },
};
