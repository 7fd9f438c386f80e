import { Screen } from '../../components/Screen';

export default function Visits() {
  return <Screen title="Visits" />;
}
