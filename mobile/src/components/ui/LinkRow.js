import { hasLargeText } from '../hasLargeText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import TappableRow from './TappableRow';

/** A row that leads to another screen. */
export default function LinkRow({ count, ...row }) {
  return (
    <TappableRow
      trailing={
        <>
          <CountBadge count={count} inRow />
          {!hasLargeText() && <Icon name="chevron-right" color="caption" />}
        </>
      }
      {...row}
    />
  );
}
