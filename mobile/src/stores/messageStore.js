import { useEffect, useState } from 'react';

import { fetchMessages, postMessagesRead } from '../lib/pushClient';
import { send, usePagedRequest, useRequest } from './requests';
import { useSession } from './sessionStore';

let listInView = false;

export const isReadingMessages = () => listInView;

export const useUnreadCount = () => useRequest(fetchMessages, { limit: 1 }).data?.unreadCount ?? 0;

/**
 * The user's messages, which count as read once they are `inView`. `newIds` holds those that were
 * unread when they first came into view, so that they stay marked while the list is open.
 */
export function useMessages({ inView }) {
  // The server words them in the account's language, so each language has its own copy.
  const locale = useSession(({ user }) => user?.locale);
  const query = usePagedRequest(fetchMessages, { locale });
  const [newIds, setNewIds] = useState(() => new Set());
  const { items, dataUpdatedAt } = query;

  useEffect(() => {
    listInView = inView;
    return () => {
      listInView = false;
    };
  }, [inView]);

  useEffect(() => {
    const unreadIds = items.filter(({ read }) => !read).map(({ id }) => id);
    if (!inView || unreadIds.length === 0) return;
    setNewIds((ids) => new Set([...ids, ...unreadIds]));
    // If this fails they stay unread, and it is tried again when the list is next fetched.
    Promise.allSettled([send(postMessagesRead, { upToId: unreadIds[0] })]);
  }, [inView, items, dataUpdatedAt]);

  return { query, newIds };
}
