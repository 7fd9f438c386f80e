import { Screen } from '../../components/Screen';

export default function PetEditor() {
  return <Screen title="Edit pet" />;
}
