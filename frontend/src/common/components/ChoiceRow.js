import { COLORS } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { Icon } from './Icon';
import { InfoRow } from './InfoRow';

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** An InfoRow that is a checkbox or a radio button. */
export function ChoiceRow({ role = 'checkbox', checked, ...props }) {
  const accent = useTone();
  return (
    <InfoRow role={role} aria-checked={checked} {...props}>
      <Icon
        name={MARKS[role][Number(checked)]}
        size={24}
        color={checked ? accent.icon : COLORS.outline}
      />
    </InfoRow>
  );
}
