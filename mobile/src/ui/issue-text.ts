import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { core } from 'zod';

/**
 * Parse with these for `issueText`. They blank zod's stock English, so that an issue has a
 * message only where its schema wrote one.
 */
export const parseOptions = { reportInput: true, error: () => '' };

/** What is wrong with a value, in the user's language. */
export function issueText(issue: core.$ZodIssue, i18n: I18n): string {
  if (issue.message) return i18n._(issue.message, 'params' in issue ? issue.params : undefined);
  return i18n._(stockMessage(issue, i18n.locale));
}

function stockMessage(issue: core.$ZodIssue, language: string): MessageDescriptor {
  if (issue.code === 'invalid_value') return msg`Choose one of the options.`;
  if ((issue.input ?? '') === '') return msg`Fill this in.`;

  switch (issue.code) {
    case 'too_small':
      return tooSmall(issue, language);
    case 'too_big':
      return tooBig(issue, language);
    case 'invalid_type':
      return expectations[issue.expected] ?? notValid;
    case 'invalid_format':
      return expectations[issue.format] ?? notValid;
    case 'not_multiple_of': {
      const step = issue.divisor.toLocaleString(language);
      return msg`Use steps of ${step}.`;
    }
    default:
      return notValid;
  }
}

const notValid = msg`This doesn't look right. Check it.`;

const expectations: Record<string, MessageDescriptor> = {
  number: msg`Enter a number.`,
  int: msg`Enter a whole number.`,
  email: msg`Enter an e-mail address like name@example.com.`,
  date: msg`Choose a date.`,
  time: msg`Choose a time.`,
};

function tooSmall(issue: core.$ZodIssueTooSmall, language: string) {
  const minimum = issue.minimum.toLocaleString(language);
  if (issue.origin === 'string') return msg`Use at least ${minimum} characters.`;
  if (issue.origin === 'array') return msg`Choose at least ${minimum}.`;
  return issue.inclusive ? msg`Enter ${minimum} or more.` : msg`Enter more than ${minimum}.`;
}

function tooBig(issue: core.$ZodIssueTooBig, language: string) {
  const maximum = issue.maximum.toLocaleString(language);
  if (issue.origin === 'string') return msg`Use at most ${maximum} characters.`;
  if (issue.origin === 'array') return msg`Choose at most ${maximum}.`;
  return issue.inclusive ? msg`Enter ${maximum} or less.` : msg`Enter less than ${maximum}.`;
}
