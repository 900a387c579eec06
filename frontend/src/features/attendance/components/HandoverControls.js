import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { ChoiceRow } from '../../../common/components/ChoiceRow';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { PopupSheet } from '../../../common/components/PopupSheet';
import { FieldError, TextField } from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { LAYOUT } from '../../../constants/theme';
import { useHandoverForm } from '../hooks/useHandoverForm';
import { atTheDesk, HANDOVERS } from '../utils/handoverWords';

function PersonChoice({ form, card, words: { question, field } }) {
  const { isSomeoneElse } = form.values;
  const people = [{ name: card.parent_name, relation: 'Parent' }, ...card.pickup_persons];
  const chosen = isSomeoneElse ? -1 : people.findIndex(({ name }) => name === form.values[field]);

  function choose(name) {
    form.set('isSomeoneElse', name === '');
    form.set(field, name);
  }

  return (
    <>
      <View role="radiogroup" aria-label={question} style={LAYOUT.tight}>
        <AppText variant="label">{question}</AppText>
        {people.map(({ name, relation }, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={name}
            detail={relation}
            checked={index === chosen}
            onPress={() => choose(name)}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Someone else"
          checked={isSomeoneElse}
          onPress={() => isSomeoneElse || choose('')}
        />
      </View>
      {isSomeoneElse ? (
        <TextField
          label="Their full name"
          autoCapitalize="words"
          autoComplete="off"
          {...form.field(field)}
        />
      ) : (
        <FieldError>{form.errors[field]}</FieldError>
      )}
    </>
  );
}

function OverrideFields({ form, wasScanned }) {
  return (
    <>
      <Notice tone="warning">
        {wasScanned ? 'This person is not on the pickup list' : 'No code was scanned'}, so this is
        recorded as an override. The parent can read it.
      </Notice>
      <TextField label="Reason" {...form.field('override_reason')} />
      <ChoiceRow
        title="ID checked"
        detail="I have seen their photo ID."
        checked={form.values.id_checked}
        onPress={() => form.set('id_checked', !form.values.id_checked)}
      />
      <FieldError>{form.errors.id_checked}</FieldError>
    </>
  );
}

/** Check in or Check out. A scanned check-in is one tap; anything else asks in a sheet first. */
export function HandoverControls({ card, action, qrToken, onDone }) {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const form = useHandoverForm({ card, action, qrToken, onDone });
  const words = HANDOVERS[action];
  const isOneTap = action === 'check-in' && qrToken && !form.isDirty;
  const failure = isOnline ? atTheDesk(form.failure, action) : { message: words.offline };

  const controls = (title, onPress) => (
    <>
      <FailureNotice error={failure} />
      <ActionButton title={title} disabled={!isOnline} busy={form.isSubmitting} onPress={onPress} />
    </>
  );

  return (
    <>
      {isOneTap && (
        <View style={LAYOUT.row}>
          <AppText variant="note" style={LAYOUT.fill}>
            Dropping off: {card.parent_name}
          </AppText>
          <ActionButton
            title="Change"
            aria-label="Change who is dropping off"
            variant="plain"
            onPress={() => setIsAsking(true)}
          />
        </View>
      )}
      {controls(words.title, isOneTap ? form.submit : () => setIsAsking(true))}
      {isAsking && (
        <PopupSheet
          title={`${words.title} ${card.booking.child_name}`}
          onClose={() => setIsAsking(false)}
          footer={controls(`Confirm ${action}`, form.submit)}
        >
          <PersonChoice form={form} card={card} words={words} />
          {form.needsOverride && <OverrideFields form={form} wasScanned={Boolean(qrToken)} />}
        </PopupSheet>
      )}
    </>
  );
}
