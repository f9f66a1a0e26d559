import { LOCALES, THEMES } from '@lanetend/rules';

import { Card, Column, FieldFrame, Segments, showFailure } from '../../components/ui';
import { useI18n } from '../../i18n';
import { choosePreference } from '../../stores/accountActions';
import { usePreferences } from '../../stores/preferencesStore';

export default function PreferencesCard() {
  const { t } = useI18n();
  return (
    <Card>
      <Column gap="lg">
        <Preference name="locale" label={t('more.language')} choices={LOCALES} />
        <Preference name="theme" label={t('more.appearance')} choices={THEMES} />
      </Column>
    </Card>
  );
}

function Preference({ name, label, choices }) {
  const { optionsOf } = useI18n();
  const value = usePreferences((preferences) => preferences[name]);
  return (
    <FieldFrame label={label}>
      <Segments
        label={label}
        options={optionsOf(`more.${name}`, choices)}
        value={value}
        onChange={(choice) => choosePreference({ [name]: choice }).catch(showFailure)}
      />
    </FieldFrame>
  );
}
