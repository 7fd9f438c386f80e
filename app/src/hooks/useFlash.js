import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { flashed } from '../store/flash';

/** Shows a one-line message for a few seconds. */
export function useFlash() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      success: (text) => dispatch(flashed({ tone: 'success', text })),
      failure: ({ message }) => dispatch(flashed({ tone: 'danger', text: message })),
    }),
    [dispatch],
  );
}
