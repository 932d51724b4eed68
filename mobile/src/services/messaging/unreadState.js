const PATHS_WITH_UNREAD_STATE = ["home", "/notifications", "/chat-threads", "/announcements"];

/** Refreshes the visible badges and lists that show what is unread. */
export function refreshUnreadState(queryClient) {
  return queryClient.invalidateQueries({ predicate: ({ queryKey: [path] }) => PATHS_WITH_UNREAD_STATE.includes(path) });
}
