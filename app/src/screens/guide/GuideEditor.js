import { skipToken } from '@reduxjs/toolkit/query/react';
import { articleSchema, MAX_WARNING_LENGTH } from '../../../../rules/guide.js';
import { useGetArticleToEditQuery, useSaveArticleMutation } from '../../api/guide';
import { Card } from '../../components/Card';
import { useFlash } from '../../hooks/useFlash';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { useField } from '../../components/form/useField';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServerForm } from '../../hooks/useServerForm';
import { BLANK_STEP, StepFields } from './StepFields';

const BLANK_ARTICLE = {
  title: '',
  topic: '',
  warningText: '',
  steps: [BLANK_STEP],
  published: false,
  vetReviewed: false,
};

function SwitchField({ form, name, ...row }) {
  const { value, onChange } = useField(form, name);
  return <SwitchRow value={value} onChange={onChange} {...row} />;
}

function ArticleForm({ article, navigation }) {
  const [save] = useSaveArticleMutation();
  const flash = useFlash();
  const form = useServerForm({
    schema: articleSchema,
    defaultValues: article,
    async onSubmit(values) {
      const { published } = await save({ ...values, id: article.id }).unwrap();
      flash.success(published ? 'Article published' : 'Draft saved');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={article.id ? 'Edit article' : 'New article'}
      footer={<SubmitButton form={form} title="Save" />}
    >
      <TextField form={form} name="title" label="Title" />
      <TextField
        form={form}
        name="topic"
        label="Topic"
        hint="For an emergency, the assistant links the first published article on its topic."
        autoCapitalize="none"
      />
      <TextField
        form={form}
        name="warningText"
        label="Warning"
        hint="Shown above the steps: what never to do."
        limit={MAX_WARNING_LENGTH}
        optional
        multiline
      />
      <StepFields form={form} />
      <Card>
        <SwitchField
          form={form}
          name="vetReviewed"
          label="Reviewed by a vet"
          hint="Readers are told whether a vet has checked this text."
        />
        <SwitchField
          form={form}
          name="published"
          label="Published"
          hint="Anyone can read a published article, without signing in."
        />
      </Card>
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}

export default function GuideEditor({ navigation, route }) {
  const articleId = route.params?.articleId;
  const query = useGetArticleToEditQuery(articleId ?? skipToken);
  const article = articleId ? query.currentData : BLANK_ARTICLE;

  if (article) return <ArticleForm key={articleId} article={article} navigation={navigation} />;
  return (
    <Screen title="Edit article">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
