import { Screen } from '../../components/Screen';

export default function Availability() {
  return <Screen title="Availability" />;
}
