import { View } from 'react-native';
import { ActionButton, IconButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { TextField } from '../../../common/components/TextField';
import { maskPhone } from '../../../common/utils/masks';
import { LAYOUT, TONES } from '../../../constants/theme';

export const NEW_PERSON = { name: '', relation: '', phone: '' };

function PersonCard({ form, path, title, onRemove }) {
  // These are other people, so the phone must not offer its owner's details.
  const field = (key) => ({
    ...form.field(`${path}.${key}`),
    name: `${title} ${key}`,
    autoComplete: 'off',
  });
  return (
    <Card>
      <View style={LAYOUT.row}>
        <AppText variant="heading" style={LAYOUT.fill}>
          {title}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}`}
            color={TONES.danger.text}
            onPress={onRemove}
          />
        )}
      </View>
      <TextField label="Name" autoCapitalize="words" {...field('name')} />
      <TextField label="Relation" placeholder="Grandmother, neighbor…" {...field('relation')} />
      <TextField
        label="Phone"
        inputMode="tel"
        {...field('phone')}
        onChangeText={(text) => form.set(`${path}.phone`, maskPhone(text))}
      />
    </Card>
  );
}

/** A card for each `{name, relation, phone}` in a list of a form, and a button to add one. */
export function PeopleFields({ form, path, kind, min, max }) {
  const people = form.values[path];
  return (
    <>
      {people.map((person, index) => (
        <PersonCard
          key={index}
          form={form}
          path={`${path}[${index}]`}
          title={`${kind} ${index + 1}`}
          onRemove={
            people.length > min &&
            (() =>
              form.set(
                path,
                people.filter((other, at) => at !== index),
              ))
          }
        />
      ))}
      {people.length < max && (
        <ActionButton
          title={`Add ${kind.toLowerCase()}`}
          icon="add"
          variant="outline"
          onPress={() => form.set(path, [...people, NEW_PERSON])}
        />
      )}
    </>
  );
}
