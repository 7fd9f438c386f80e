import { Screen } from '../../components/Screen';

export default function Dashboard() {
  return <Screen title="Dashboard" />;
}
