import { View } from 'react-native';
import { LIMITS } from '#rules/limits';
import { Card } from '../../../common/components/Card';
import { ChoiceRow } from '../../../common/components/ChoiceRow';
import { InfoRow } from '../../../common/components/InfoRow';
import { FieldError, TextField } from '../../../common/components/TextField';
import { listed } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { PeopleFields } from '../../children/components/PeopleFields';

const ANSWERS = [
  { answer: true, title: 'Yes', icon: 'checkmark', tone: 'success' },
  { answer: false, title: 'No', icon: 'close', tone: 'neutral' },
];

const CONSENT_WORDS = {
  emergency_treatment: {
    title: 'Emergency treatment',
    question: (child) => `May staff get emergency medical treatment for ${child}?`,
    help: 'They will always try to reach you and your emergency contacts.',
  },
  photos: {
    title: 'Photos',
    question: (child) => `May staff take photos of ${child} for your care feed?`,
    help: 'Photos are private. Only you and this center’s staff can open them.',
  },
  outings: {
    title: 'Outings',
    question: (child) => `May ${child} join supervised outings?`,
    help: 'For example, a walk to a nearby park or library.',
  },
};

function PickupStep({ form }) {
  return (
    <PeopleFields
      form={form}
      path="pickup_persons"
      kind="Pickup person"
      min={0}
      max={LIMITS.pickupPersons}
    />
  );
}

function ConsentStep({ form, step: { path, title, consent } }) {
  return (
    <Card>
      <View role="radiogroup" aria-label={title} style={LAYOUT.stack}>
        {ANSWERS.map(({ answer, ...look }) => (
          <ChoiceRow
            key={look.title}
            role="radio"
            checked={form.values.consents[consent] === answer}
            onPress={() => form.set(path, answer)}
            {...look}
          />
        ))}
      </View>
      <FieldError>{form.errors[path]}</FieldError>
    </Card>
  );
}

function SignatureStep({ form }) {
  const { pickup_persons, consents } = form.values;
  return (
    <>
      <Card>
        <TextField
          label="Your full name"
          autoComplete="off"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.field('signed_name')}
        />
      </Card>
      <Card title="Your answers">
        <InfoRow
          icon="people"
          title="Pickup"
          detail={listed(['You', ...pickup_persons.map(({ name }) => name)])}
        />
        {Object.entries(CONSENT_WORDS).map(([name, { title }]) => (
          <InfoRow
            key={name}
            icon={consents[name] ? 'checkmark' : 'close'}
            tone={consents[name] ? 'success' : 'neutral'}
            title={title}
            detail={consents[name] ? 'Allowed' : 'Not allowed'}
          />
        ))}
      </Card>
    </>
  );
}

/** The form, a question a step. `path` is the part of the answers that a step asks for. */
export const STEPS = [
  {
    path: 'pickup_persons',
    question: (child) => `Who else may pick up ${child}?`,
    help: 'You always can. Staff hand your child over to the people you name here.',
    Fields: PickupStep,
  },
  ...Object.entries(CONSENT_WORDS).map(([consent, words]) => ({
    ...words,
    consent,
    path: `consents.${consent}`,
    Fields: ConsentStep,
  })),
  {
    path: 'signed_name',
    question: (child) => `Sign as ${child}’s parent or guardian.`,
    help: 'Typing your full name confirms that your answers are true.',
    Fields: SignatureStep,
  },
];
