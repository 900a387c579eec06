import { useSelector } from 'react-redux';
import { ACCENTS, TONES } from '../../constants/theme';
import { selectProfile } from '../../redux/sessionSlice';

/** The colors of a tone: success, warning, danger, neutral, or the role's accent. */
export function useTone(tone = 'accent') {
  const role = useSelector((state) => selectProfile(state)?.role ?? 'parent');
  return TONES[tone] ?? ACCENTS[role];
}
