import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../redux/connectionSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
