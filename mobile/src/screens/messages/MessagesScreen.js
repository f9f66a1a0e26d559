import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { EmptyState, QueryList, Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useMessages } from '../../stores/messageStore';
import MessageRow from './MessageRow';

/** The list would otherwise hold its place, and a new message would arrive out of sight above it. */
const FOLLOW_TOP = { disabled: true };

export default function MessagesScreen({ navigation }) {
  const { t } = useI18n();
  const { query, newIds } = useMessages({ inView: useIsFocused() });
  const renderMessage = useCallback(
    ({ item }) => <MessageRow message={item} isNew={newIds.has(item.id)} />,
    [newIds],
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('messages.title')} onBack={navigation.goBack} />}
    >
      <QueryList
        query={query}
        renderItem={renderMessage}
        maintainVisibleContentPosition={FOLLOW_TOP}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('messages.none')}
            message={t('messages.noneLine')}
          />
        }
      />
    </Screen>
  );
}
