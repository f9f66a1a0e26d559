import { ORDER_TYPES } from '@lanetend/rules';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../../i18n';
import { radius, space, textScale, useStyles } from '../../../theme';
import { FormField } from '../../forms';
import { FieldFrame, Icon, Tappable, Text } from '../../ui';

const ICONS = {
  customer: 'home-account',
  security: 'shield-outline',
  landscaping: 'sprout-outline',
  cleaning: 'broom',
  equipment: 'wrench-outline',
  quality: 'check-decagram-outline',
};

/** The width of each locale's longest label, at a text scale of 1. */
const MAX_LABEL_WIDTH = { zh: 56, en: 88 };
const TILE_PADDING_WIDTH = 18;

/** The order types as pictured tiles: three in a row, or fewer where their words need the room. */
export default function FormOrderType({ name }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const label = t('vocabulary.orderField.type');

  return (
    <FormField name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame label={label} error={error}>
          <View role="radiogroup" aria-label={label} style={styles.grid}>
            {ORDER_TYPES.map((type) => (
              <Tile key={type} type={type} chosen={type === value} onPress={() => onChange(type)} />
            ))}
          </View>
        </FieldFrame>
      )}
    </FormField>
  );
}

function Tile({ type, chosen, onPress }) {
  const { t, locale } = useI18n();
  const styles = useStyles(themedStyles);
  const label = t(`vocabulary.trade.${type}`);
  const ink = chosen ? 'active' : 'textQuiet';
  const flexBasis = MAX_LABEL_WIDTH[locale] * textScale() + TILE_PADDING_WIDTH;

  return (
    <View style={[styles.cell, { flexBasis }]}>
      <Tappable
        role="radio"
        label={label}
        aria-checked={chosen}
        onPress={onPress}
        style={[styles.tile, chosen && styles.chosen]}
      >
        <Icon name={ICONS[type]} color={ink} />
        <Text color={ink} strong centered>
          {label}
        </Text>
      </Tappable>
    </View>
  );
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: space.xs },
    tile: {
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: space.xs,
      paddingVertical: space.sm,
      backgroundColor: colors.lifted,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    chosen: { backgroundColor: tones.active.tint, borderColor: colors.accent },
  });
