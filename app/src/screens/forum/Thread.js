import { MAX_POST_LENGTH, replySchema } from '../../../../rules/forum.js';
import { useGetThreadQuery, useSavePostMutation } from '../../api/forum';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServerForm } from '../../hooks/useServerForm';
import { FORUM_OFFLINE } from './categories';
import { PostCard } from './PostCard';

export default function Thread({ route }) {
  const { postId } = route.params;
  const query = useGetThreadQuery(postId, { refetchOnMountOrArgChange: true });
  const [savePost] = useSavePostMutation();
  // Held here, so that a half-written reply outlasts a lost connection.
  const form = useServerForm({
    schema: replySchema,
    defaultValues: { body: '' },
    async onSubmit({ body }) {
      await savePost({ parentId: postId, body }).unwrap();
      form.setValue('body', '');
    },
  });

  return (
    <Screen title="Post" onRefresh={query.refetch}>
      <QueryState query={query} offlineTitle={FORUM_OFFLINE}>
        {(post) => (
          <>
            <PostCard post={post} />
            {post.replies.length > 0 && (
              <Section title="Replies">
                {post.replies.map((reply) => (
                  <PostCard key={reply.id} post={reply} />
                ))}
              </Section>
            )}
            {!post.hidden && !post.parentId && (
              <>
                <TextField
                  form={form}
                  name="body"
                  label="Your reply"
                  limit={MAX_POST_LENGTH}
                  multiline
                />
                <SubmitButton form={form} title="Reply" />
              </>
            )}
          </>
        )}
      </QueryState>
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}
