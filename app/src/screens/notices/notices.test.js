import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOTICE_KINDS } from '../../../../rules/notices.js';
import { startAtNoon } from '../../testing/clock';
import { page, renderScreen } from '../../testing/render';
import { noticeOf } from '../../testing/visits';
import Notices from './Notices';

startAtNoon();

function open(notices) {
  const unread = () => notices.filter((notice) => !notice.read);
  return renderScreen(Notices, {
    routes: {
      'GET /notifications/v1': () => ({ ...page(notices), unreadCount: unread().length }),
      'POST /notifications/v1/read': () => notices.forEach((notice) => (notice.read = true)),
    },
  });
}

const OTHER_TARGETS = {
  slot_opened: { name: 'VetProfile', params: { vetId: 'target' } },
  reply: { name: 'Thread', params: { postId: 'target' } },
  verification: { name: 'VetPending' },
};

test.each(Object.keys(NOTICE_KINDS))('a %s notice opens its target and is read', async (kind) => {
  const other = OTHER_TARGETS[kind];
  const notice = noticeOf(kind, { targetId: 'target', ...(other && { visit: null }) });
  const { navigated, server } = await open([notice]);
  fireEvent.press(await screen.findByText(NOTICE_KINDS[kind].title));
  expect(navigated).toEqual([other ?? { name: 'VisitDetail', params: { visitId: 'target' } }]);
  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
  expect(server.sent('POST /notifications/v1/read')[0].body).toEqual({ targetId: 'target' });
});

test('says which visit each is about, and marks all read', async () => {
  await open([noticeOf('reminder'), noticeOf('confirmed')]);
  expect(await screen.findAllByText('Biscuit with Dr Amara Okoye')).toHaveLength(2);
  expect(screen.getAllByText('Tomorrow, 12:00')).toHaveLength(2);
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));
  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});
