import { itemsOf } from '../../api/api';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';

export function PetVisits({ title, query, none }) {
  const visits = itemsOf(query.currentData);
  return (
    <Section title={title}>
      <QueryState query={query} loading={<Skeleton cards={1} />}>
        {() =>
          visits.length > 0 ? (
            visits.map((visit) => <VisitCard key={visit.id} visit={visit} />)
          ) : (
            <Text variant="detail">{none}</Text>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          kind="link"
          title="Show more"
          label={`Show more ${title.toLowerCase()}`}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
