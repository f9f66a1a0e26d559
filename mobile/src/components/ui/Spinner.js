import { ActivityIndicator } from 'react-native';

import { useI18n } from '../../i18n';
import { useTheme } from '../../theme';

export default function Spinner({ color = 'accent', ...props }) {
  const { t } = useI18n();
  const { colors, tones } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color] ?? tones[color].text}
      {...props}
    />
  );
}
