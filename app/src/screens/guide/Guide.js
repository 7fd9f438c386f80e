import { Screen } from '../../components/Screen';

export default function Guide() {
  return <Screen title="Emergency Guide" />;
}
