import { useI18n } from '../../i18n';
import { useOnline } from '../../stores/connectionStore';
import { useWork } from '../../stores/workStore';
import { Text } from '../ui';

/** A quiet line that says how old the phone's data is. */
export default function RefreshedLine(props) {
  const { t, formatInstant } = useI18n();
  const refreshedAt = useWork((work) => work.refreshedAt);
  const online = useOnline();
  if (!refreshedAt) return null;
  return (
    <Text variant="note" color="caption" testID="refreshed-line" {...props}>
      {t(online ? 'drafts.refreshedAt' : 'drafts.offlineSince', {
        time: formatInstant(refreshedAt),
      })}
    </Text>
  );
}
