import { useListAllArticlesInfiniteQuery } from '../../api/guide';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ArticleRow } from './ArticleRow';

export default function AdminGuide({ navigation }) {
  const query = useListAllArticlesInfiniteQuery();
  return (
    <Screen title="Guide" scroll={false}>
      <PagedList
        query={query}
        header={
          <Button
            icon="plus"
            title="New article"
            onPress={() => navigation.navigate('GuideEditor')}
          />
        }
        renderItem={(article) => (
          <ArticleRow
            article={article}
            onPress={() => navigation.navigate('GuideEditor', { articleId: article.id })}
          />
        )}
      />
    </Screen>
  );
}
