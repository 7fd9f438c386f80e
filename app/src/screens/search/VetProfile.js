import { Screen } from '../../components/Screen';

export default function VetProfile() {
  return <Screen title="Vet profile" />;
}
