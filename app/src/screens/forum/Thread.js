import { Screen } from '../../components/Screen';

export default function Thread() {
  return <Screen title="Post" />;
}
