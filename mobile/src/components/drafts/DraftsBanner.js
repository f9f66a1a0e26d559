import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useOnline } from '../../stores/connectionStore';
import { awaitsSubmission } from '../../stores/draftActions';
import { submitAll, useSubmission } from '../../stores/submitStore';
import { useWork } from '../../stores/workStore';
import { height, radius, space, useStyles } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import { Button, Column, Icon, Notice, Tappable, Text } from '../ui';

/** What waits on this phone, whatever property is chosen, and Submit all. Nothing when none does. */
export default function DraftsBanner({ style }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const drafts = useWork((work) => work.drafts);
  const unreadableCount = useWork((work) => work.unreadableCount);
  const goingAtOnce = useSubmission((submission) => submission.goingAtOnce);

  const waiting = drafts.filter(
    (draft) => awaitsSubmission(draft) && !goingAtOnce.includes(draft.id),
  );
  const conflictCount = drafts.filter((draft) => !awaitsSubmission(draft)).length;
  if (waiting.length + conflictCount + unreadableCount === 0) return null;

  const openDrafts = () => navigation.navigate('Drafts');
  const review = <Button variant="outlined" label={t('drafts.review')} onPress={openDrafts} />;
  const notice = (tone, key, count) =>
    count > 0 && <Notice tone={tone} title={t(key, { count })} action={review} />;

  return (
    <Column gap="sm" style={style}>
      {waiting.length > 0 && <Waiting drafts={waiting} onOpen={openDrafts} />}
      {notice('warning', 'drafts.conflicts', conflictCount)}
      {notice('danger', 'drafts.unreadable.title', unreadableCount)}
    </Column>
  );
}

function Waiting({ drafts, onOpen }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const online = useOnline();
  const { percent, reconnected } = useSubmission();
  const running = percent !== null;

  function statusLine() {
    const count = drafts.filter(({ syncState }) => syncState === 'error').length;
    if (running) return t('drafts.submitting', { percent });
    if (count > 0) return t('drafts.status.failed', { count });
    if (!online) return t('drafts.status.offline');
    return t(reconnected ? 'drafts.status.reconnected' : 'drafts.status.online');
  }

  return (
    <View testID="drafts-banner" style={styles.banner}>
      <Tappable onPress={onOpen} style={styles.summary}>
        {!hasLargeText() && (
          <Icon name={online ? 'cloud-upload-outline' : 'cloud-off-outline'} color="warning" />
        )}
        <View aria-live="polite" style={styles.words}>
          <Text color="warning" strong>
            {t('drafts.count', { count: drafts.length })}
          </Text>
          <Text variant="note" color="warning">
            {statusLine()}
          </Text>
        </View>
      </Tappable>
      <Button
        label={t('drafts.submitAll')}
        busy={running}
        onPress={submitAll}
        style={styles.button}
      />
      {running && <View style={[styles.progress, { width: `${percent}%` }]} />}
    </View>
  );
}

const themedStyles = ({ tones }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.control,
      backgroundColor: tones.warning.tint,
      overflow: 'hidden',
    },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      flexGrow: 100,
      flexBasis: 170,
      gap: space.sm,
      minHeight: height.touch,
    },
    words: { flex: 1 },
    button: { flexGrow: 1 },
    progress: {
      position: 'absolute',
      left: 0,
      bottom: 0,
      height: 4,
      backgroundColor: tones.warning.solid,
    },
  });
