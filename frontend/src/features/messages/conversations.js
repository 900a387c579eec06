/** The Conversation screen's params for a thread, or for a notice of one. */
export const conversationOf = (thread, isStaff) =>
  isStaff
    ? { parentId: thread.parent_id, title: thread.parent_name }
    : { centerId: thread.center_id, title: thread.center_name };
