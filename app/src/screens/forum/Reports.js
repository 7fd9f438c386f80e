import { Screen } from '../../components/Screen';

export default function Reports() {
  return <Screen title="Reports" />;
}
