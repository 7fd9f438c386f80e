import { Screen } from '../../components/Screen';

export default function PetDetail() {
  return <Screen title="Pet" />;
}
