import {
  admissionSchema,
  tokenSchema,
  type Credentials,
  type PasswordReset,
  type Registration,
} from '@companion/core/accounts';
import type { ChallengeAnswer } from '@companion/core/two-factor';

import { ApiError, hasCode } from '@/api/api-error';
import { noAnswer } from '@/api/client';
import { useApi } from '@/api/use-api';

const OUT_OF_REACH = ['unreachable', 'unexpected_answer', 'unavailable'];

export function useSignInCalls() {
  const api = useApi();
  const post: typeof api.post = (...call) => api.post(...call).catch(nameSignIn);

  return {
    register: (registration: Registration) => post('/auth/register', tokenSchema, registration),
    signIn: (credentials: Credentials) => post('/auth/login', admissionSchema, credentials),
    answerChallenge: (answer: ChallengeAnswer) => post('/auth/totp', tokenSchema, answer),
    requestReset: (email: string) => post('/auth/password-reset', noAnswer, { email }),
    resetPassword: (reset: PasswordReset) =>
      post('/auth/password-reset/confirm', admissionSchema, reset),
  };
}

function nameSignIn(error: unknown): never {
  if (!OUT_OF_REACH.some((code) => hasCode(error, code))) throw error;
  const message = /* i18n */ "Can't reach sign-in, try again";
  throw new ApiError({ status: 0, code: 'unreachable', message });
}
