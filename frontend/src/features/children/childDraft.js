// The child's form holds the birth date as it is typed, month first.
import { childForm } from '#rules/familyForms';
import { checkForm } from '#rules/fields';
import { maskDate } from '../../common/utils/masks';
import { phoneDate } from '../../common/utils/words';
import { NEW_PERSON } from './components/PeopleFields';

const BLANK = {
  name: '',
  birth_date: '',
  allergies: '',
  medications: '',
  conditions: '',
  doctor: '',
};

/** A new child starts with a sibling's contacts, but with nothing medical. */
export function draftOf(child, sibling) {
  if (child) return { ...child, birth_date: maskDate(child.birth_date) };
  return { ...BLANK, emergency_contacts: sibling?.emergency_contacts ?? [NEW_PERSON] };
}

export function checkDraft(draft) {
  const birth_date = draft.birth_date.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');
  const checked = checkForm(childForm, { ...draft, birth_date }, { today: phoneDate() });
  if (birth_date.length > 0 && birth_date === draft.birth_date) {
    checked.errors.birth_date = 'Enter the whole date, like 03/15/2025.';
  }
  return checked;
}
