import { Screen } from '../../components/Screen';

export default function PostEditor() {
  return <Screen title="Write a post" />;
}
