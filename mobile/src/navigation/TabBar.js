import { StyleSheet, View } from 'react-native';

import { CappedText, CountBadge, Icon, Tappable } from '../components/ui';
import { useI18n } from '../i18n';
import { columnWidth, radius, useStyles } from '../theme';
import { TABS } from './tabs';

/** Labels follow the text size only as far as four of them fit across a small phone. */
const LARGEST_LABEL = { zh: 20, en: 14 };

/** Grows with its labels, which the stock bar, with its fixed height, would cut. */
export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles(themedStyles);

  function open({ key, name, params }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...TABS[index]}
            selected={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ name, title, icon, useCount = () => 0, selected, onPress }) {
  const { t, locale } = useI18n();
  const styles = useStyles(themedStyles);
  const count = useCount();
  const ink = selected ? 'accentText' : 'textQuiet';

  return (
    <Tappable
      role="tab"
      label={count ? `${t(title)} ${count}` : t(title)}
      aria-selected={selected}
      onPress={onPress}
      testID={`tab-${name}`}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={22} color={ink} />
      <CappedText
        variant="note"
        strong
        centered
        color={ink}
        largest={LARGEST_LABEL[locale]}
        style={styles.label}
      >
        {t(title)}
      </CappedText>
      <CountBadge count={count} testID="tab-badge" style={styles.badge} />
    </Tappable>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.page,
      borderTopWidth: 1,
      borderColor: colors.rule,
    },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: columnWidth.page },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: 54,
      paddingVertical: 6,
      borderRadius: radius.control,
    },
    label: { alignSelf: 'stretch' },
    badge: { position: 'absolute', bottom: '60%', left: '50%', marginLeft: 6 },
  });
