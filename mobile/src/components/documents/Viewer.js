import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { space, useStyles } from '../../theme';
import {
  Button,
  Column,
  EmptyState,
  FailedState,
  IconButton,
  Row,
  ScrollArea,
  Spinner,
  Text,
} from '../ui';
import useViewer from './useViewer';
import ViewerFrame from './ViewerFrame';

const ZOOMS = [1, 1.5, 2, 3, 4];

/** A PDF or an image from the server, with its page number and zoom. `onRetry` mounts it anew. */
export default function Viewer({ id, title, onRetry }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const { phase, percent, page, pageCount, failure, zoom, zoomTo, frame } = useViewer({
    id,
    title,
  });

  if (failure) {
    return (
      <ScrollArea>
        <Column padded>
          <ViewerFailure failure={failure} onRetry={onRetry} />
        </Column>
      </ScrollArea>
    );
  }

  function zoomStep(step) {
    const next = ZOOMS[ZOOMS.indexOf(zoom) + step];
    return { disabled: phase !== 'shown' || !next, onPress: () => zoomTo(next) };
  }

  return (
    <>
      <View style={styles.stage}>
        <ViewerFrame {...frame} />
        {phase !== 'shown' && (
          <View testID="viewer-loading" style={[StyleSheet.absoluteFill, styles.cover]}>
            <Spinner size="large" />
            {percent < 100 && <Text color="textQuiet">{`${percent}%`}</Text>}
          </View>
        )}
      </View>
      <Row style={styles.bar}>
        <Text color="textQuiet" style={styles.position}>
          {page ? t('documents.position', { page, pageCount }) : ''}
        </Text>
        <Row>
          <IconButton
            icon="magnify-minus-outline"
            label={t('documents.zoomOut')}
            {...zoomStep(-1)}
          />
          <IconButton icon="magnify-plus-outline" label={t('documents.zoomIn')} {...zoomStep(1)} />
        </Row>
      </Row>
    </>
  );
}

function ViewerFailure({ failure, onRetry }) {
  const { t } = useI18n();
  if (failure === 'unreachable')
    return <FailedState failure={{ kind: failure }} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="danger"
      title={t('documents.cannotShow')}
      message={t(`documents.failure.${failure}`)}
      action={
        failure === 'stopped' && (
          <Button variant="quiet" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )
      }
    />
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    stage: { flex: 1 },
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.md,
      backgroundColor: colors.page,
    },
    bar: {
      paddingHorizontal: space.page,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderColor: colors.rule,
    },
    position: { flex: 1 },
  });
