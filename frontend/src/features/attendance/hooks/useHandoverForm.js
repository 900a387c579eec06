import { checkInForm, checkOutForm, mayCollect } from '#rules/careForms';
import { checkForm } from '#rules/fields';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useHandOverMutation } from '../api/frontDeskApi';
import { HANDOVERS } from '../utils/handoverWords';

/**
 * The form of a check-in or check-out. The person's name is under the action's own `field`.
 *
 * @param qrToken the scanned code, if the card was opened by a scan
 */
export function useHandoverForm({ card, action, qrToken, onDone }) {
  const [handOver] = useHandOverMutation();
  const { field } = HANDOVERS[action];
  const isArrival = action === 'check-in';

  function needsOverride(values) {
    const isNamed = values.isSomeoneElse || values[field] !== '';
    return !qrToken || (!isArrival && isNamed && !mayCollect(values[field], card));
  }

  function check(values) {
    const context = { needsOverride: needsOverride(values) };
    // A reason that was typed and is then not needed would be recorded as an override.
    const given = context.needsOverride ? values : { [field]: values[field] };
    const { values: cleaned, errors } = checkForm(
      isArrival ? checkInForm : checkOutForm,
      given,
      context,
    );
    const unnamed = values.isSomeoneElse &&
      !values[field].trim() && { [field]: 'Enter their name.' };
    return errors || unnamed ? { errors: { ...errors, ...unnamed } } : { values: cleaned };
  }

  const form = useRuledForm({
    // Nobody is assumed to be collecting.
    initialValues: {
      [field]: isArrival ? card.parent_name : '',
      isSomeoneElse: false,
      override_reason: '',
      id_checked: false,
    },
    check,
    async onSubmit(values) {
      const result = await handOver({
        bookingId: card.booking.id,
        action,
        qr_token: qrToken,
        ...values,
      });
      if (!result.error) onDone(action);
      return result;
    },
  });
  return { ...form, needsOverride: needsOverride(form.values) };
}
