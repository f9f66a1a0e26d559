import { ORDER_ACTIONS } from '@lanetend/rules';

import FormPhotos from '../../../../components/photos/FormPhotos';
import { useI18n } from '../../../../i18n';
import PhrasedNote from './PhrasedNote';

/** The form of most actions. Photos come first where they are required, and last where they help. */
export default function NoteFields({ action, order }) {
  const { t } = useI18n();
  const { needs, onlineOnly } = ORDER_ACTIONS[action];
  const note = <PhrasedNote action={action} order={order} />;

  // Photos travel through the outbox, which an online-only action never enters.
  if (onlineOnly) return note;
  return needs?.photoIds ? (
    <>
      <FormPhotos name="photoIds" label={t(`order.form.${action}.photos`)} />
      {note}
    </>
  ) : (
    <>
      {note}
      <FormPhotos name="photoIds" label={t('vocabulary.orderField.photos')} optional />
    </>
  );
}
