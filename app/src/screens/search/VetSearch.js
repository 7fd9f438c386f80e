import { Screen } from '../../components/Screen';

export default function VetSearch() {
  return <Screen title="Find a vet" />;
}
