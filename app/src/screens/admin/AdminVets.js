import { Screen } from '../../components/Screen';

export default function AdminVets() {
  return <Screen title="Vets" />;
}
