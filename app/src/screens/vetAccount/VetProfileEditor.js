import { Screen } from '../../components/Screen';

export default function VetProfileEditor() {
  return <Screen title="Profile" />;
}
