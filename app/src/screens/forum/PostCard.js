import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { reportSchema } from '../../../../rules/forum.js';
import { MAX_REASON_LENGTH } from '../../../../rules/limits.js';
import { useDeletePostMutation, useReportPostMutation } from '../../api/forum';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFlash } from '../../hooks/useFlash';
import { useServerForm } from '../../hooks/useServerForm';
import { layout } from '../../styles/layout';
import { PostText } from './PostText';

function ReportDialog({ post, onClose }) {
  const [reportPost] = useReportPostMutation();
  const flash = useFlash();
  const form = useServerForm({
    schema: reportSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reportPost({ id: post.id, reason }).unwrap();
      flash.success('Thank you. A moderator will look at it.');
      onClose();
    },
  });
  return (
    <Dialog
      title="Report this post"
      confirmTitle="Send report"
      busy={form.busy}
      failure={form.refusal}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label="What is wrong?"
        limit={MAX_REASON_LENGTH}
        multiline
      />
    </Dialog>
  );
}

function DeleteDialog({ post, onClose }) {
  const navigation = useNavigation();
  const [deletePost, { isLoading, error }] = useDeletePostMutation();
  async function confirm() {
    if ((await deletePost(post.id)).error) return;
    onClose();
    if (!post.parentId) navigation.goBack();
  }
  return (
    <Dialog
      title={post.parentId ? 'Delete your reply?' : 'Delete your post?'}
      message={post.parentId ? 'This cannot be undone.' : 'Its replies are deleted with it.'}
      cancelTitle="Keep"
      confirmTitle="Delete"
      destructive
      busy={isLoading}
      failure={error}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

/** A post or a reply in its thread, with what the reader can do to it. */
export function PostCard({ post }) {
  const navigation = useNavigation();
  const isOwn = post.authorId === useCurrentUser()?.id;
  const [asking, setAsking] = useState(false);
  const Question = isOwn ? DeleteDialog : ReportDialog;
  const kind = post.parentId ? 'reply' : 'post';

  const action = (title, icon, onPress) => (
    <Button
      small
      kind="link"
      title={title}
      label={`${title} ${kind}`}
      icon={icon}
      onPress={onPress}
    />
  );
  const ask = () => setAsking(true);
  const edit = () => navigation.navigate('PostEditor', { postId: post.id });

  return (
    <Card>
      <PostText post={post} />
      <View style={layout.wrap}>
        {isOwn && action('Edit', 'pencil-outline', edit)}
        {isOwn && action('Delete', 'delete-outline', ask)}
        {!isOwn && !post.reported && action('Report', 'flag-outline', ask)}
        {post.reported && <DetailRow icon="flag">You reported this</DetailRow>}
      </View>
      {asking && <Question post={post} onClose={() => setAsking(false)} />}
    </Card>
  );
}
