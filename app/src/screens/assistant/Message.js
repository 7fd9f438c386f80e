import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, space } from '../../styles/theme';
import { EmergencyOpening } from './EmergencyOpening';

function Question({ text }) {
  return (
    <Card role="group" aria-label="Your question" style={styles.question}>
      <Text color={colors.onPrimary} selectable>
        {text}
      </Text>
    </Card>
  );
}

/** A reply's first paragraph is the emergency line, if it has one, and its last is the note. */
function Reply({ text, emergency }) {
  const paragraphs = text.split('\n\n');
  return (
    <Card role="group" aria-label="Assistant's reply" style={styles.reply}>
      {emergency ? <EmergencyOpening emergency={emergency} /> : null}
      <Text selectable>{paragraphs.slice(emergency ? 1 : 0, -1).join('\n\n')}</Text>
      <Text variant="detail">{paragraphs.at(-1)}</Text>
    </Card>
  );
}

export function Message({ message: { role, text, emergency } }) {
  return role === 'user' ? <Question text={text} /> : <Reply text={text} emergency={emergency} />;
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: space.gap,
    backgroundColor: colors.primary,
  },
  reply: { marginRight: space.lg },
});
