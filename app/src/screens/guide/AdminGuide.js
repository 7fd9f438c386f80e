import { Screen } from '../../components/Screen';

export default function AdminGuide() {
  return <Screen title="Guide" />;
}
