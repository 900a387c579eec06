import { View } from 'react-native';
import { REFUSALS } from '#rules/refusals';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useTone } from '../../../common/hooks/useTone';
import { money } from '../../../common/utils/words';
import { LAYOUT, TONES, TYPE } from '../../../constants/theme';
import { spotsStatus } from '../../centers/listingWords';

function Total({ quoted: { price_cents, spots, seats } }) {
  const { label, tone } = spotsStatus(spots);
  return (
    <View aria-live="polite" testID="total">
      <AppText variant="strong" style={TYPE.title}>
        {money(price_cents, seats[0].room.currency)}
      </AppText>
      <AppText variant="caption" color={useTone(tone).text}>
        {label}
      </AppText>
    </View>
  );
}

/** The total and the way on, or why there is none and what else there is. `quoted` is null while it loads. */
export function BookFooter({ quoted, onContinue, onSeeOthers }) {
  const isOnline = useIsOnline();
  if (quoted?.refusal) {
    return (
      <View style={LAYOUT.row}>
        <AppText role="alert" variant="label" color={TONES.warning.text} style={LAYOUT.fill}>
          {REFUSALS[quoted.refusal]}
        </AppText>
        {onSeeOthers && (
          <ActionButton
            title="Other options"
            disabled={!isOnline}
            style={LAYOUT.fill}
            onPress={onSeeOthers}
          />
        )}
      </View>
    );
  }
  return (
    <View style={LAYOUT.row}>
      {quoted && <Total quoted={quoted} />}
      <ActionButton
        title="Continue to pay"
        disabled={!quoted || !isOnline}
        style={LAYOUT.fill}
        onPress={onContinue}
      />
    </View>
  );
}
