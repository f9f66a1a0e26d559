import { StyleSheet, View } from 'react-native';

import SyncPill from '../../../components/drafts/SyncPill';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import { Column, Icon, Pill, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { radius, space, useStyles, useTheme } from '../../../theme';
import { lookOf } from '../actions/actionLooks';
import { wordByline, wordCause, wordHeadline, wordValue } from './eventWording';
import { PHOTO_STAGES } from './photoStages';

const DOT = 28;

export default function TimelineEntry({ event, isLast }) {
  const { t } = useI18n();
  const { tones } = useTheme();
  const styles = useStyles(themedStyles);
  const look = lookOf(event.name);
  const needsReview = event.payment?.needsReview;
  const tone = event.syncState || needsReview ? 'warning' : look.tone;
  const cause = wordCause(event);

  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].tint }]}>
          <Icon name={look.icon} size={16} color={tone} />
        </View>
        {!isLast && <View style={styles.thread} />}
      </View>
      <Column fill gap="xs" style={[styles.words, !isLast && styles.followed]}>
        <Row wrap>
          <Text strong>{wordHeadline(event)}</Text>
          <SyncPill syncState={event.syncState} />
          {needsReview && <Pill tone="danger" label={t('vocabulary.needsReview')} />}
        </Row>
        <Text variant="note" color="caption">
          {wordByline(event)}
        </Text>
        {cause && <Text color="warning">{cause}</Text>}
        {Object.entries(event.changes ?? {}).map(([field, change]) => (
          <Change key={field} field={field} {...change} />
        ))}
        {event.note && !event.reason && (
          <Text selectable style={styles.note}>
            {event.note}
          </Text>
        )}
        {!PHOTO_STAGES[event.action] && <PhotoGrid photoIds={event.photoIds} />}
      </Column>
    </View>
  );
}

/** The new value is a separate text, so that it moves to the next line before it breaks. */
function Change({ field, from, to }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.change}>
      <Text color="textQuiet" selectable>
        {t('order.timeline.changedFrom', {
          field: t(`vocabulary.orderField.${field}`),
          from: wordValue(field, from),
        })}
      </Text>
      <Text strong selectable>
        {wordValue(field, to)}
      </Text>
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', gap: space.md },
    rail: { alignItems: 'center' },
    dot: {
      alignItems: 'center',
      justifyContent: 'center',
      width: DOT,
      height: DOT,
      borderRadius: radius.round,
    },
    thread: { flex: 1, width: 2, backgroundColor: colors.border },
    words: { paddingTop: space.xs },
    followed: { paddingBottom: space.lg },
    change: { flexDirection: 'row', flexWrap: 'wrap' },
    note: {
      alignSelf: 'flex-start',
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      backgroundColor: colors.lifted,
      borderRadius: radius.inner,
    },
  });
