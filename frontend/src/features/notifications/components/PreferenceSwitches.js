import { Switch, View } from 'react-native';
import { InfoRow } from '../../../common/components/InfoRow';
import { FailureNotice } from '../../../common/components/Notice';
import { QueryState } from '../../../common/components/QueryState';
import { Tappable } from '../../../common/components/Tappable';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useTone } from '../../../common/hooks/useTone';
import { COLORS, LAYOUT } from '../../../constants/theme';
import { usePreferencesQuery, useSetPreferencesMutation } from '../api/noticesApi';

const LABELS = {
  booking_reminder: { title: 'Booking reminder', detail: '24 hours before care starts' },
  checkin_reminder: { title: 'Check-in reminder', detail: '1 hour before drop-off' },
  care_updates: { title: 'Care updates', detail: 'Naps, meals and photos' },
  messages: { title: 'New messages', detail: 'When someone writes to you' },
};

function SwitchRow({ title, detail, isOn, onChange }) {
  const accent = useTone();
  const isOnline = useIsOnline();
  return (
    <View style={LAYOUT.row}>
      {/* A larger target for a thumb. A screen reader or a keyboard uses the switch itself. */}
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={!isOnline}
        onPress={() => onChange(!isOn)}
        style={LAYOUT.fill}
      >
        <InfoRow title={title} detail={detail} />
      </Tappable>
      <Switch
        // Unlike a View, the phone's Switch does not translate aria-label.
        accessibilityLabel={title}
        value={isOn}
        disabled={!isOnline}
        onValueChange={onChange}
        trackColor={{ true: accent.fill, false: COLORS.outline }}
        thumbColor={COLORS.card}
        activeThumbColor={COLORS.card}
      />
    </View>
  );
}

/** A switch for each of these kinds of notice. */
export function PreferenceSwitches({ kinds }) {
  const query = usePreferencesQuery();
  const [setPreferences, { error }] = useSetPreferencesMutation();
  if (!query.data) return <QueryState query={query} />;

  return (
    <>
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          {...LABELS[kind]}
          isOn={query.data[kind]}
          onChange={(isOn) => setPreferences({ [kind]: isOn })}
        />
      ))}
      <FailureNotice error={error} />
    </>
  );
}
