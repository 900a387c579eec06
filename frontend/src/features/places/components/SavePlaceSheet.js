import { View } from 'react-native';
import { savedPlaceForm } from '#rules/familyForms';
import { checkForm } from '#rules/fields';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Chip } from '../../../common/components/Chip';
import { FailureNotice } from '../../../common/components/Notice';
import { PopupSheet } from '../../../common/components/PopupSheet';
import { TextField } from '../../../common/components/TextField';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { LAYOUT } from '../../../constants/theme';
import { useSavePlaceMutation } from '../api/placesApi';
import { USUAL_PLACES } from '../placeIcon';

export function SavePlaceSheet({ place: { label, lat, lng }, onClose }) {
  const [savePlace] = useSavePlaceMutation();
  const form = useRuledForm({
    initialValues: { label: '', lat, lng },
    check: (values) => checkForm(savedPlaceForm, values),
    onSubmit: (values) => savePlace(values).then((saved) => (saved.error ? saved : onClose())),
  });

  return (
    <PopupSheet
      title="Save this place"
      onClose={onClose}
      footer={<ActionButton title="Save" busy={form.isSubmitting} onPress={form.submit} />}
    >
      <AppText variant="note">{label}</AppText>
      <View role="radiogroup" aria-label="Usual names" style={LAYOUT.wrap}>
        {[...USUAL_PLACES].map(([name, icon]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            icon={icon}
            selected={form.values.label === name}
            onPress={() => form.set('label', name)}
          />
        ))}
      </View>
      <TextField
        label="Name"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('label')}
      />
      <FailureNotice error={form.failure} />
    </PopupSheet>
  );
}
