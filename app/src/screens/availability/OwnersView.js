import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { SlotPicker } from '../../components/slots/SlotPicker';
import { Text } from '../../components/Text';

/** The owners' own slot picker, fed by the `preview` query. */
export function OwnersView({ preview, isSound, isDraft }) {
  // The last answer stays while the next one loads, so that the calendar doesn't blink.
  const query = { ...preview, currentData: preview.isError ? undefined : preview.data };
  return (
    <Section title="What owners see" action={isDraft && <Pill title="Once saved" tone="waiting" />}>
      <Card>
        {isSound ? (
          <QueryState query={query} offlineTitle="Connect to the internet to see the preview">
            {(answer) => <SlotPicker answer={answer} />}
          </QueryState>
        ) : (
          <Text variant="detail">Correct the marked hours to see the preview.</Text>
        )}
      </Card>
    </Section>
  );
}
