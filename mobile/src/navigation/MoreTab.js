import MoreScreen from '../screens/more/MoreScreen';
import useOwnRoutes from './useOwnRoutes';

export default function MoreTab({ navigation }) {
  const links = useOwnRoutes()
    .filter(({ more }) => more)
    .map(({ name, title, more }) => ({ name, label: title, ...more }));
  return <MoreScreen navigation={navigation} links={links} />;
}
