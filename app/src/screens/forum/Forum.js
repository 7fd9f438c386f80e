import { Screen } from '../../components/Screen';

export default function Forum() {
  return <Screen title="Forum" />;
}
