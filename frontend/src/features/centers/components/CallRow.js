import { InfoRow } from '../../../common/components/InfoRow';
import { dial } from '../../../common/utils/dialing';

/** Calls a center, if it has given a number. */
export function CallRow({ phone }) {
  if (!phone) return null;
  return (
    <InfoRow
      icon="call-outline"
      title={phone}
      aria-label={`Call ${phone}`}
      onPress={() => dial(phone)}
    />
  );
}
