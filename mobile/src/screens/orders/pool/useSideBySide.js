import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_FROM = 900;

export default function useSideBySide() {
  return useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
}
