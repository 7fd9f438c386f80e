import { useState } from 'react';
import { useGetDiaryQuery } from '../../api/appointments';
import { Screen } from '../../components/Screen';
import { PastVisits, VisitTabs } from '../visits/VisitList';
import { DiaryList } from './DiaryList';
import { todayRows, unmarkedRows, upcomingRows } from './diaryRows';
import { ListingNote, useListingProblem } from './ListingNote';

const LISTS = {
  upcoming: {
    rowsOf: upcomingRows,
    empty: {
      icon: 'calendar-blank-outline',
      title: 'No upcoming visits',
      message: 'New requests appear here the moment an owner books.',
    },
  },
  // Under a long queue of requests, today would otherwise be many screens down.
  today: {
    rowsOf: todayRows,
    empty: {
      icon: 'calendar-today',
      title: 'No visits left today',
      message: 'Requests and later visits are under Upcoming.',
    },
  },
  unmarked: {
    rowsOf: unmarkedRows,
    empty: {
      icon: 'check-all',
      title: 'Nothing to mark',
      message: 'Finished visits wait here until you mark them as completed or a no-show.',
    },
  },
};

function tabsFor(diary) {
  const count = diary?.unmarked.length;
  const toMark = count ? `To mark (${count}${diary.moreUnmarked ? '+' : ''})` : 'To mark';
  return [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'today', label: 'Today' },
    { value: 'unmarked', label: toMark },
    { value: 'past', label: 'Past' },
  ];
}

export default function Dashboard() {
  const [tab, setTab] = useState('upcoming');
  const query = useGetDiaryQuery();
  const problem = useListingProblem();
  const header = problem && tab === 'upcoming' && <ListingNote problem={problem} />;

  return (
    <Screen title="Dashboard" scroll={false}>
      <VisitTabs options={tabsFor(query.currentData)} value={tab} onChange={setTab} />
      {tab === 'past' ? (
        <PastVisits />
      ) : (
        <DiaryList key={tab} query={query} header={header} {...LISTS[tab]} />
      )}
    </Screen>
  );
}
