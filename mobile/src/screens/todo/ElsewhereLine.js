import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { chooseProperty } from '../../stores/propertyStore';
import { radius, space, useStyles } from '../../theme';

/** How much waits outside the chosen property. A tap shows all properties. */
export default function ElsewhereLine({ count }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  if (count === 0) return null;

  return (
    <Tappable testID="todo-elsewhere" onPress={() => chooseProperty(null)} style={styles.line}>
      <Text color="info" strong style={styles.words}>
        {t('todo.elsewhere', { count })}
      </Text>
      <Icon name="chevron-right" color="info" />
    </Tappable>
  );
}

const themedStyles = ({ tones }) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      backgroundColor: tones.info.tint,
      borderRadius: radius.control,
    },
    words: { flex: 1 },
  });
