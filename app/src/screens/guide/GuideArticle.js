import { Screen } from '../../components/Screen';

export default function GuideArticle() {
  return <Screen title="Emergency Guide" />;
}
