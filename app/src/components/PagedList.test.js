import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { api } from '../api/api';
import { useListPostsInfiniteQuery } from '../api/forum';
import { held } from '../testing/ownerPath';
import { page, renderScreen } from '../testing/render';
import { PagedList } from './PagedList';
import { Text } from './Text';

const POSTS = 'GET /forum/v1/posts';

function Posts() {
  return (
    <PagedList query={useListPostsInfiniteQuery({})} renderItem={({ id }) => <Text>{id}</Text>} />
  );
}

test('an end that is reached during a refetch still loads the next page', async () => {
  const first = page([{ id: 'first' }], 'more');
  const { server, store } = await renderScreen(Posts, { routes: { [POSTS]: first } });
  await screen.findByText('first');

  const refetch = held(first);
  server.routes[POSTS] = ({ params }) =>
    params.cursor ? page([{ id: 'second' }]) : refetch.answer();
  await act(async () => store.dispatch(api.util.invalidateTags(['Forum'])));
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await refetch.release();

  await screen.findByText('second');
  expect(server.sent(POSTS).map(({ params }) => params.cursor)).toEqual([
    undefined,
    undefined,
    'more',
  ]);
});
