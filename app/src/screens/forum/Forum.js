import { useState } from 'react';
import { FORUM_CATEGORIES } from '../../../../rules/forum.js';
import { useListPostsInfiniteQuery } from '../../api/forum';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { CATEGORY_OPTIONS, FORUM_OFFLINE } from './categories';
import { PostText } from './PostText';

const NO_POSTS = {
  icon: 'forum-outline',
  title: 'No posts here yet',
  message: 'Ask a question, or share what worked for your pet.',
};

const countReplies = (count) => (count === 1 ? '1 reply' : `${count || 'No'} replies`);

export default function Forum({ navigation }) {
  const [category, setCategory] = useState(FORUM_CATEGORIES[0]);
  // No socket event announces other people's posts.
  const query = useListPostsInfiniteQuery({ category }, { refetchOnMountOrArgChange: true });
  const write = () => navigation.navigate('PostEditor', { category });

  return (
    <Screen title="Forum" scroll={false}>
      <PagedList
        query={query}
        offlineTitle={FORUM_OFFLINE}
        empty={NO_POSTS}
        header={
          <>
            <Tabs
              label="Categories"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
            <Button kind="secondary" icon="pencil-outline" title="Write a post" onPress={write} />
          </>
        }
        renderItem={(post) => (
          <Card onPress={() => navigation.navigate('Thread', { postId: post.id })}>
            <PostText post={post} lines={3} />
            <DetailRow icon="comment-outline">{countReplies(post.replyCount)}</DetailRow>
          </Card>
        )}
      />
    </Screen>
  );
}
