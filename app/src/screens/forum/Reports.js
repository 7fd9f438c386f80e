import { StyleSheet, View } from 'react-native';
import { POLL_QUEUE } from '../../api/adminVets';
import { itemsOf } from '../../api/api';
import { useListReportsInfiniteQuery, useModeratePostMutation } from '../../api/forum';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFlash } from '../../hooks/useFlash';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import { PostText } from './PostText';

const NO_REPORTS = {
  icon: 'flag-outline',
  title: 'No open reports',
  message: 'Posts that people report appear here.',
};

/** Each reported post once, with its `reports`. */
function reportedPosts(reports) {
  const posts = new Map(reports.map(({ post }) => [post.id, { ...post, reports: [] }]));
  for (const report of reports) posts.get(report.postId).reports.push(report);
  return [...posts.values()];
}

function ReportedPost({ post }) {
  const [moderate, { isLoading, originalArgs }] = useModeratePostMutation();
  const flash = useFlash();

  const verdictButton = (verdict, kind, title, outcome) => (
    <Button
      kind={kind}
      title={title}
      style={styles.button}
      busy={isLoading && originalArgs.verdict === verdict}
      disabled={isLoading}
      onPress={() =>
        moderate({ id: post.id, verdict })
          .unwrap()
          .then(() => flash.success(outcome), flash.failure)
      }
    />
  );

  return (
    <Card>
      <PostText post={post} />
      {post.reports.map(({ id, reason }) => (
        <DetailRow key={id} icon="flag" label="Reported for" color={colors.danger}>
          {reason}
        </DetailRow>
      ))}
      <View style={layout.wrap}>
        {verdictButton('dismiss', 'secondary', 'Dismiss', 'Dismissed. The post is visible.')}
        {verdictButton('hide', 'danger', 'Hide post', 'The post is hidden.')}
      </View>
    </Card>
  );
}

export default function Reports() {
  const query = useListReportsInfiniteQuery(undefined, POLL_QUEUE);
  return (
    <Screen title="Reports" scroll={false}>
      <PagedList
        query={query}
        items={reportedPosts(itemsOf(query.currentData))}
        empty={NO_REPORTS}
        renderItem={(post) => <ReportedPost post={post} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 120 } });
