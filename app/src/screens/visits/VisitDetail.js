import { Screen } from '../../components/Screen';

export default function VisitDetail() {
  return <Screen title="Visit" />;
}
