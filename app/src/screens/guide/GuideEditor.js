import { Screen } from '../../components/Screen';

export default function GuideEditor() {
  return <Screen title="Edit article" />;
}
