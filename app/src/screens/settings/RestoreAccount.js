import { Screen } from '../../components/Screen';

export default function RestoreAccount() {
  return <Screen title="Restore your account" />;
}
