import type { Admission } from '@companion/core/accounts';
import { useState } from 'react';

import { useSession } from '@/api/session';

/** Signs in with the server's answer, or holds the challenge that must be passed first. */
export function useAdmission() {
  const session = useSession();
  const [challenge, setChallenge] = useState<string | null>(null);

  async function admit(admission: Admission) {
    if ('token' in admission) await session.signIn(admission.token);
    else setChallenge(admission.challenge);
  }

  return { admit, challenge, dropChallenge: () => setChallenge(null) };
}
