import { ABNORMAL_TYPES, LIMITS, OUTCOMES, resultInput } from '@lanetend/rules';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import useSavedForm from '../../../components/drafts/useSavedForm';
import { Form, FormChoice, FormText, SubmitButton } from '../../../components/forms';
import FormPhotos from '../../../components/photos/FormPhotos';
import { Button, Column } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { resultFormKey } from '../../../stores/resultForms';
import { recordResult } from '../../../stores/taskActions';
import { height } from '../../../theme';

const valuesOf = (result) => ({
  // Most items are normal. The button names the outcome, so none is saved unseen.
  outcome: result?.outcome ?? 'normal',
  abnormalType: result?.abnormalType ?? null,
  note: result?.note ?? '',
  photoId: result?.photoId ?? null,
});

/** Records an item's result, or replaces `result`. `onDone` is given `{ itemId, outcome? }`. */
export default function ResultForm({ task, item, result, onDone }) {
  const { t, optionsOf } = useI18n();
  const form = useSavedForm(resultFormKey(task.id, item.id), {
    schema: resultInput,
    defaultValues: valuesOf(result),
    toInput: (values) => ({
      ...values,
      taskId: task.id,
      itemId: item.id,
      abnormalType: values.outcome === 'abnormal' ? values.abnormalType : null,
    }),
    async onSubmit(input) {
      await recordResult(task, input);
      onDone(input);
    },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });

  async function keepEarlier() {
    await form.startAfresh();
    onDone({ itemId: item.id });
  }

  return (
    <Form form={form}>
      <Column testID="result-form">
        <FormChoice
          segments
          name="outcome"
          label={t('inspections.form.outcome')}
          options={optionsOf('vocabulary.outcome', OUTCOMES)}
        />
        {outcome === 'abnormal' && (
          <FormChoice
            name="abnormalType"
            label={t('inspections.abnormalType')}
            options={optionsOf('vocabulary.abnormalType', ABNORMAL_TYPES)}
          />
        )}
        <FormPhotos cameraOnly name="photoId" label={t('inspections.form.photo')} />
        <FormText
          optional
          multiline
          name="note"
          label={t('inspections.form.note')}
          limit={LIMITS.note}
          style={styles.note}
        />
        <SubmitButton testID="result-save" label={t(`inspections.form.save.${outcome}`)} />
        {result && (
          <Button variant="quiet" label={t('inspections.form.keepEarlier')} onPress={keepEarlier} />
        )}
      </Column>
    </Form>
  );
}

// Few items get a note, and a short field keeps Save within reach without scrolling.
const styles = StyleSheet.create({ note: { minHeight: height.large } });
