import { showToast } from '../components/ui';
import { navigationRef } from './navigationRef';

/** Shows what a store has announced. A tap opens its `link`, `{ screen, params }`. */
export default function toastNotice({ link, ...notice }) {
  showToast({
    ...notice,
    onPress: link && (() => navigationRef.navigate(link.screen, link.params)),
  });
}
