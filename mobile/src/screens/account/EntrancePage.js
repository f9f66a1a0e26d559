import { Image, StyleSheet } from 'react-native';

import { hasLargeText } from '../../components/hasLargeText';
import { Button, CappedText, Column, Row, Screen, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { choosePreference } from '../../stores/accountActions';
import { space } from '../../theme';
import InsecureNotice from './InsecureNotice';

const MARK = require('../../../assets/mark.png');
const MAX_APP_NAME_SIZE = 28;
const MAX_TITLE_SIZE = 42;

/** The frame of every screen that comes before the app itself. */
export default function EntrancePage({ title, line, children }) {
  const { t, locale } = useI18n();
  const otherLocale = locale === 'zh' ? 'en' : 'zh';

  return (
    <Screen width="narrow">
      <Row wrap spread>
        <Row gap="md">
          <Image source={MARK} aria-hidden style={styles.mark} />
          <CappedText variant="title" largest={MAX_APP_NAME_SIZE}>
            {t('common.appName')}
          </CappedText>
        </Row>
        <Button
          variant="link"
          icon="translate"
          label={t(`more.locale.${otherLocale}`)}
          onPress={() => choosePreference({ locale: otherLocale })}
        />
      </Row>
      <Column gap="lg" style={[styles.body, !hasLargeText() && styles.topSpacing]}>
        <Column gap="sm" style={styles.heading}>
          <CappedText role="heading" aria-level={1} variant="figure" largest={MAX_TITLE_SIZE}>
            {title}
          </CappedText>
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
  body: { flexGrow: 1 },
  topSpacing: { paddingTop: '14%' },
  heading: { marginBottom: space.md },
});
