import { useState } from 'react';
import { Button } from '../../components/Button';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export default function SignIn({ navigation }) {
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  const [socialTicket, setSocialTicket] = useState();

  function onCodeSent(address, ticket) {
    setSocialTicket(ticket);
    setEmail(address);
    setCodeSent(true);
  }

  const guideLink = (
    <Button
      kind="dangerOutline"
      icon="medical-bag"
      title="Emergency Guide"
      onPress={() => navigation.navigate('Guide')}
    />
  );
  return codeSent ? (
    <CodeStep
      email={email}
      ticket={socialTicket}
      onBack={() => setCodeSent(false)}
      below={guideLink}
    />
  ) : (
    <EmailStep email={email} onCodeSent={onCodeSent} below={guideLink} />
  );
}
