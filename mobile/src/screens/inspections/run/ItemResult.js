import LinkedOrderButton from '../../../components/inspections/LinkedOrderButton';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import { Button, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { raiseOrderFromFinding } from '../../../stores/taskActions';

/** A result's note and photo, and the way to its maintenance order. */
export default function ItemResult({ task, item, result }) {
  const { t } = useI18n();
  const { outcome, abnormalType, note, photoId, linkedOrderId } = result;
  const raise = () =>
    raiseOrderFromFinding({
      task,
      item,
      result,
      abnormalLabel: t(`vocabulary.abnormalType.${abnormalType}`),
    });

  return (
    <>
      {note ? <Text color="textQuiet">{note}</Text> : null}
      <PhotoGrid photoIds={[photoId]} />
      {linkedOrderId ? <LinkedOrderButton id={linkedOrderId} /> : null}
      {outcome === 'abnormal' && !linkedOrderId && (
        <Button
          variant="outlined"
          icon="wrench-outline"
          label={t('inspections.run.raiseOrder')}
          onPress={raise}
        />
      )}
    </>
  );
}
