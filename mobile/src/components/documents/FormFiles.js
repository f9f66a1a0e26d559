import { LIMITS } from '@lanetend/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { pickDocuments } from '../../stores/fileActions';
import { space } from '../../theme';
import { formatFileSize } from '../../utils/fileSize';
import { FormField } from '../forms';
import { useEnclosingForm } from '../forms/Form';
import { hasLargeText } from '../hasLargeText';
import {
  Button,
  Column,
  FieldFrame,
  Icon,
  IconButton,
  Notice,
  Row,
  RowGroup,
  Spinner,
  Text,
} from '../ui';
import { fileLooks } from './fileLooks';

const limit = formatFileSize(LIMITS.fileBytes);
const isTooLarge = ({ size }) => size > LIMITS.fileBytes;

/** The files of a form that `useFormWithFiles` made. */
export default function FormFiles({ label }) {
  const { t } = useI18n();
  const { getValues, uploadingId, saving } = useEnclosingForm();
  const [leftOut, setLeftOut] = useState([]);

  async function add(onChange) {
    const picked = await pickDocuments();
    setLeftOut(picked.filter(isTooLarge));
    onChange([...getValues('fileIds'), ...picked.filter((file) => !isTooLarge(file))]);
  }

  return (
    <FormField name="fileIds">
      {({ value: files, onChange, error }) => (
        <FieldFrame label={label} optional hint={t('documents.hint', { limit })} error={error}>
          {files.length > 0 && (
            <RowGroup>
              {files.map((file) => (
                <ChosenFile
                  key={file.id}
                  file={file}
                  uploading={file.id === uploadingId}
                  disabled={saving}
                  onRemove={() => onChange(files.filter(({ id }) => id !== file.id))}
                />
              ))}
            </RowGroup>
          )}
          {leftOut.map(({ id, title }) => (
            <Notice key={id} tone="danger" message={t('documents.tooLarge', { title, limit })} />
          ))}
          <Button
            variant="outlined"
            icon="paperclip"
            label={t('documents.add')}
            disabled={saving}
            onPress={() => add(onChange)}
          />
        </FieldFrame>
      )}
    </FormField>
  );
}

function ChosenFile({ file, uploading, disabled, onRemove }) {
  const { t } = useI18n();
  const { icon, label, hint } = fileLooks(file);
  return (
    <Row gap="md" testID="chosen-file" style={styles.row}>
      {uploading && <Spinner aria-hidden />}
      {!uploading && !hasLargeText() && <Icon name={icon} />}
      <Column gap="xs" fill>
        <Text variant="entry">{label}</Text>
        <Text variant="note" color="textQuiet">
          {uploading ? t('documents.uploading') : hint}
        </Text>
      </Column>
      <IconButton
        variant="plain"
        icon="close"
        label={t('documents.remove', { title: label })}
        disabled={disabled}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -space.md, paddingVertical: space.sm } });
