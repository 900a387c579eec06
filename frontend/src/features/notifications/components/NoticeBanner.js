import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useLiveEvent } from '../../../common/hooks/useLiveEvent';
import { SIZE, SPACE } from '../../../constants/theme';
import { selectProfile } from '../../../redux/sessionSlice';
import { useMarkSeenMutation } from '../api/noticesApi';
import { useNoticeDelivery } from '../hooks/useNoticeDelivery';
import { destinationOf, wordsOf } from '../notices';
import { phoneAlerts } from '../push/phoneAlerts';
import { SHOW_NOTICE } from '../push/PushService';
import { NoticePrompt } from './NoticePrompt';

const SHOWN_MS = 6000;

const subjectOf = (params) => params?.bookingId ?? params?.centerId ?? params?.parentId;

const isOnScreen = (route, [name, params]) =>
  (route.name === name && subjectOf(route.params) === subjectOf(params)) ||
  (route.name === 'Messages' && name === 'Conversation');

/** Shows each arriving notice for a moment over any screen. It stands beside the navigator. */
export function NoticeBanner() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const profile = useSelector(selectProfile);
  const isStaff = profile.role === 'staff';
  const [markSeen] = useMarkSeenMutation();
  const [notice, setNotice] = useState(null);

  useNoticeDelivery(profile);
  useLiveEvent(SHOW_NOTICE, (arrived) => {
    if (isOnScreen(navigation.getCurrentRoute(), destinationOf(arrived, isStaff))) return;
    const { title, body } = wordsOf(arrived, isStaff);
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    setNotice(arrived);
  });
  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  useEffect(
    () => phoneAlerts.onOpen((tapped) => navigation.navigate(...destinationOf(tapped))),
    [navigation],
  );

  function dismiss() {
    markSeen([notice.id]);
    setNotice(null);
  }

  function open() {
    dismiss();
    navigation.navigate(...destinationOf(notice, isStaff));
  }

  if (!notice) return null;
  return (
    <View style={[styles.banner, { top: insets.top + SPACE.sm }]}>
      <NoticePrompt notice={notice} isStaff={isStaff} onOpen={open} onDismiss={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.sheet,
    paddingHorizontal: SPACE.sm,
  },
});
