import { MAILED_CODE_MINUTES } from '@companion/core/accounts';
import { DAY, MINUTE } from '@companion/core/durations';

/** After `tries` within one `period`, the next must wait a whole `period`. */
export const LIMITS = {
  // Never by account alone, or a stranger could lock its caregiver out.
  passwordByEmailAndNetwork: { tries: 5, period: 15 * MINUTE },
  passwordByNetwork: { tries: 50, period: 15 * MINUTE },
  passwordBySession: { tries: 5, period: 15 * MINUTE },
  takenEmailByNetwork: { tries: 50, period: 15 * MINUTE },

  secondFactorByAccount: { tries: 5, period: 15 * MINUTE },
  // Six digits would fall to someone who kept up the pace above for a year or two.
  secondFactorByAccountDaily: { tries: 20, period: DAY },
  confirmationCodeByAccount: { tries: 5, period: 15 * MINUTE },
  resetCodeByEmail: { tries: 5, period: 15 * MINUTE },

  linkCodeByInstall: { tries: 5, period: 10 * MINUTE },
  linkCodeByNetwork: { tries: 50, period: 10 * MINUTE },
  unlinkCodeByPhone: { tries: 5, period: 10 * MINUTE },
  invitationByAccount: { tries: 5, period: 10 * MINUTE },
  invitationByNetwork: { tries: 50, period: 10 * MINUTE },

  // These count every mail. Whoever is refused one still holds a good code from the last.
  confirmationMailByAccount: { tries: 5, period: MAILED_CODE_MINUTES * MINUTE },
  resetMailByEmail: { tries: 3, period: MAILED_CODE_MINUTES * MINUTE },
  resetMailByNetwork: { tries: 100, period: MAILED_CODE_MINUTES * MINUTE },

  // Each sign-up sends one, so these bound sign-ups too. A carrier puts thousands behind one address.
  confirmationMailByEmail: { tries: 10, period: DAY },
  confirmationMailByNetwork: { tries: 10_000, period: DAY },
};

/** A limit, and whose tries it counts. */
export type Counter = [limit: keyof typeof LIMITS, subject: string];
