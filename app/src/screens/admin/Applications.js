import { Screen } from '../../components/Screen';

export default function Applications() {
  return <Screen title="Applications" />;
}
