import { Screen } from '../../components/Screen';

export default function VetOnboarding() {
  return <Screen title="Apply to be listed" />;
}
