import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { radius, space, useStyles } from '../../theme';
import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Text from './Text';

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
  const shown = text || (placeholder ?? t('common.choose'));

  return (
    <FieldFrame label={label} {...frame}>
      <View style={[shared.box, frame.error && shared.invalid]}>
        <Tappable
          label={`${label}: ${shown}`}
          onPress={onPress}
          disabled={disabled}
          testID={testID}
          style={styles.opener}
        >
          <Text variant="entry" color={text ? 'text' : 'caption'} style={styles.choice}>
            {shown}
          </Text>
          <Icon name={icon} />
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

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  choice: { flex: 1 },
});
