import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';

export function EmergencyOpening({ emergency: { guideArticleId: articleId, text } }) {
  const { navigate } = useNavigation();
  return (
    <Callout tone="danger" title={text}>
      <Button
        small
        kind="danger"
        icon="medical-bag"
        title="Open the emergency guide"
        onPress={() => (articleId ? navigate('GuideArticle', { articleId }) : navigate('Guide'))}
      />
    </Callout>
  );
}
