import { useState } from 'react';
import {
  askProvider,
  useExchangeSocialGrantMutation,
  useStartSocialSignInMutation,
} from '../../api/socialSignIn';
import { Button } from '../../components/Button';
import { FailureNote } from '../../components/Callout';

const POPUP_BLOCKED = { message: 'Allow pop-ups for this site, then try again.' };

/** A button for each provider. `onCodeSent(email, ticket)` follows a new identity's first visit. */
export default function SocialSignIn({ providers, onCodeSent }) {
  const [start] = useStartSocialSignInMutation();
  const [exchange] = useExchangeSocialGrantMutation();
  const [busyWith, setBusyWith] = useState(null);
  const [failure, setFailure] = useState(null);

  async function continueWith(name) {
    setBusyWith(name);
    setFailure(null);
    try {
      const grant = await askProvider(name, await start({ provider: name }).unwrap());
      const answer = grant && (await exchange(grant).unwrap());
      if (answer?.ticket) onCodeSent(answer.email, answer.ticket);
    } catch (error) {
      setFailure(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? POPUP_BLOCKED : error);
    }
    setBusyWith(null);
  }

  return (
    <>
      {providers.map(({ name }) => (
        <Button
          key={name}
          kind="secondary"
          title={`Continue with ${name}`}
          busy={busyWith === name}
          disabled={busyWith !== null}
          onPress={() => continueWith(name)}
        />
      ))}
      <FailureNote failure={failure} />
    </>
  );
}
