import { useSelector } from 'react-redux';
import { selectUser } from '../store/session';

/** The signed-in user, or null. */
export const useCurrentUser = () => useSelector(selectUser);
