import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { radius, useStyles } from '../../theme';
import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import FieldValue from './FieldValue';
import IconButton from './IconButton';
import Tappable from './Tappable';

/** A field that opens a picker. `text` is the current choice, shown in full. */
export default function SelectField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
  testID,
  ...frame
}) {
  const { t } = useI18n();
  const shared = useStyles(fieldStyles);
  const emptyText = placeholder ?? t('common.choose');

  return (
    <FieldFrame label={label} {...frame}>
      <View style={[shared.box, frame.error && shared.invalid]}>
        <Tappable
          label={`${label}: ${text || emptyText}`}
          onPress={onPress}
          disabled={disabled}
          testID={testID}
          style={styles.opener}
        >
          <FieldValue text={text} placeholder={emptyText} icon={icon} />
        </Tappable>
        {onClear && text ? (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ opener: { flex: 1, borderRadius: radius.control } });
