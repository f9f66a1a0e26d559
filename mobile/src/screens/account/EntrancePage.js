import { Image, StyleSheet } from 'react-native';

import { Button, Column, Row, Screen, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { choosePreference } from '../../stores/accountActions';
import { space } from '../../theme';
import InsecureNotice from './InsecureNotice';

const MARK = require('../../../assets/mark.png');

/** The frame of every screen that comes before the app itself. */
export default function EntrancePage({ title, line, children }) {
  const { t, locale } = useI18n();
  const otherLocale = locale === 'zh' ? 'en' : 'zh';

  return (
    <Screen width="narrow">
      <Row wrap spread>
        <Row gap="md">
          <Image source={MARK} aria-hidden style={styles.mark} />
          <Text variant="title">{t('common.appName')}</Text>
        </Row>
        <Button
          variant="link"
          icon="translate"
          label={t(`more.locale.${otherLocale}`)}
          onPress={() => choosePreference({ locale: otherLocale })}
        />
      </Row>
      <Column gap="lg" style={styles.body}>
        <Column gap="sm" style={styles.heading}>
          <Text role="heading" aria-level={1} variant="figure">
            {title}
          </Text>
          <Text variant="entry" color="textQuiet">
            {line}
          </Text>
        </Column>
        {children}
      </Column>
      <InsecureNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { width: 44, height: 44 },
  body: { flexGrow: 1, paddingTop: '14%' },
  heading: { marginBottom: space.md },
});
