import { Screen } from '../../components/Screen';

export default function VetPending() {
  return <Screen title="Your application" />;
}
