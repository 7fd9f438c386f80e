import { itemsOf } from '../../api/api';
import { useListVisitsInfiniteQuery } from '../../api/appointments';
import { useListPetsQuery } from '../../api/pets';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { TileGrid } from '../../components/TileGrid';
import { VisitCard } from '../../components/VisitCard';
import { colors, tones } from '../../styles/theme';
import { Greeting } from './Greeting';
import { PetTiles } from './PetTiles';
import { Tile, TileIcon } from './Tile';

const SHORTCUTS = [
  {
    title: 'Emergency',
    screen: 'Guide',
    icon: 'medical-bag',
    tone: tones.danger,
  },
  { title: 'Assistant', screen: 'Assistant', icon: 'chat-question-outline', tone: tones.info },
  {
    title: 'Forum',
    screen: 'Forum',
    icon: 'forum-outline',
    tone: { color: colors.heading, backgroundColor: colors.meadow },
  },
];

export default function Home({ navigation }) {
  const pets = useListPetsQuery();
  const visits = useListVisitsInfiniteQuery({ scope: 'upcoming', limit: 1 });
  const [nextVisit] = itemsOf(visits.currentData);
  const visitsFailed = visits.isError && !visits.currentData;

  return (
    <Screen title="Home" onRefresh={() => Promise.all([pets.refetch(), visits.refetch()])}>
      <Greeting nextVisit={nextVisit} onFindVet={() => navigation.navigate('VetSearch')} />
      {(nextVisit || (visitsFailed && !pets.isError)) && (
        <Section title="Next visit">
          <QueryState query={visits}>{() => <VisitCard visit={nextVisit} />}</QueryState>
        </Section>
      )}
      <Section title="Your pets">
        <QueryState query={pets} loading={<Skeleton cards={1} />}>
          {(items) => <PetTiles pets={items} />}
        </QueryState>
      </Section>
      <Section title="Help">
        <TileGrid>
          {SHORTCUTS.map(({ title, screen, ...look }) => (
            <Tile key={screen} title={title} onPress={() => navigation.navigate(screen)}>
              <TileIcon {...look} />
            </Tile>
          ))}
        </TileGrid>
      </Section>
    </Screen>
  );
}
