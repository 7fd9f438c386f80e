import { useOpenLink } from '../hooks/useOpenLink';
import { Button } from './Button';

/** Dialled, the "(0)" of "+44 (0)117" would reach a wrong number. */
const dialable = (phone) => phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');

export function CallButton({ phone, ...props }) {
  const openLink = useOpenLink();
  return (
    <Button
      kind="secondary"
      small
      icon="phone-outline"
      title={`Call ${phone}`}
      onPress={() => openLink(`tel:${dialable(phone)}`, `This device can't call. Dial ${phone}.`)}
      {...props}
    />
  );
}
