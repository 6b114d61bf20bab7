import { signIn, signOut, useAccountStatus } from '@ironweek/app/store/account';
import { useState } from 'react';

import { DEMO_PASSWORD, demoAccounts } from '../../demo-data/demo-accounts';

export function DemoLoginSection() {
  const accountStatus = useAccountStatus();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function switchAccount(email: string) {
    setErrorMessage(undefined);
    try {
      if (accountStatus !== 'signedOut') await signOut();
      await signIn({ email, password: DEMO_PASSWORD });
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <section>
      <h2>Demo logins</h2>
      {Object.entries(demoAccounts).map(([role, { email, displayName }]) => (
        <button key={role} onClick={() => void switchAccount(email)}>
          {displayName}, {role}
          <small>{email}</small>
        </button>
      ))}
      <p>Password: {DEMO_PASSWORD}</p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
