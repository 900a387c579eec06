import { useMemo } from 'react';
import { useLiveInbox } from '../features/messages/hooks/useLiveInbox';
import { ConversationScreen } from '../features/messages/screens/ConversationScreen';
import { ThreadsScreen } from '../features/messages/screens/ThreadsScreen';
import { NoticeBanner } from '../features/notifications/components/NoticeBanner';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen';
import { NewPasswordScreen } from '../features/settings/screens/NewPasswordScreen';
import { RenameScreen } from '../features/settings/screens/RenameScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { RoleNavigator } from './RoleNavigator';

const LARGEST_BADGE = 99;

const MESSAGES_TAB = { name: 'Messages', icon: 'chatbubbles', component: ThreadsScreen };
const SETTINGS_TAB = { name: 'Settings', icon: 'settings', component: SettingsScreen };

const SCREENS = [
  { name: 'Conversation', component: ConversationScreen },
  { name: 'Rename', title: 'Your name', component: RenameScreen },
  { name: 'NewPassword', title: 'Password', component: NewPasswordScreen },
  { name: 'DeleteAccount', title: 'Delete account', component: DeleteAccountScreen },
];

const badgeOf = (unread) =>
  unread > 0 && {
    tabBarBadge: unread > LARGEST_BADGE ? `${LARGEST_BADGE}+` : unread,
    tabBarAccessibilityLabel: `Messages, ${unread} unread`,
  };

/** A role's own tabs and screens, and after them what every signed-in person has. */
export function MemberNavigator({ tabs, screens }) {
  const unread = useLiveInbox();
  // Memoized, or each change to a booking would redraw every open screen.
  const navigator = useMemo(
    () => (
      <RoleNavigator
        tabs={[...tabs, { ...MESSAGES_TAB, ...badgeOf(unread) }, SETTINGS_TAB]}
        screens={[...screens, ...SCREENS]}
      />
    ),
    [tabs, screens, unread],
  );
  return (
    <>
      {navigator}
      <NoticeBanner />
    </>
  );
}
