import MessagesScreen from '../../screens/messages/MessagesScreen';
import { useUnreadCount } from '../../stores/messageStore';

export default [
  {
    name: 'Messages',
    component: MessagesScreen,
    path: 'messages',
    title: 'messages.title',
    more: { icon: 'bell-outline', useCount: useUnreadCount },
  },
];
