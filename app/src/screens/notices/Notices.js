import { Screen } from '../../components/Screen';

export default function Notices() {
  return <Screen title="Notifications" />;
}
