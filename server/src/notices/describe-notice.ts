import { localDateOf, utcOffsetOf } from '@companion/core/calendar';
import type { Notice } from '@companion/core/notices';

import type { NoticeFacts } from './notice-facts.ts';
import { texts } from './texts.ts';
import { whenOf } from './when.ts';

/** `earlierToo` is for one "Missed" that stands for those of several dose times. */
type Facts = NoticeFacts & { earlierToo?: boolean };

export function describeNotice(facts: Facts, now: string): Notice {
  const { id, type, relativeId, doseId, scheduledAt, localDate, createdAt } = facts;
  const [title, ...sentences] = wordsOf(facts, now);
  return {
    id,
    title,
    body: [...sentences, zoneLabel(facts, now)].filter(Boolean).join(' '),
    data: { type, relativeId, doseId, scheduledAt, localDate },
    createdAt,
    isNews: isNews(facts),
  };
}

export function isNews(facts: NoticeFacts): boolean {
  const { type, status, selfCaused, isMuted, phoneHeardAt, createdAt } = facts;
  if (type === 'phone_silent') return phoneHeardAt !== null && phoneHeardAt < createdAt;
  if (type === 'dose_missed') return status === 'missed' && !selfCaused;
  if (type === 'dose_due') return status === 'pending';
  return !selfCaused && !isMuted;
}

function wordsOf(facts: Facts, now: string): [title: string, ...sentences: string[]] {
  const { name, createdAt, phoneHeardAt } = facts;
  const say = texts[facts.language];
  const today = localDateOf(now, facts.timeZone);
  const when = (instant: string | null) => whenOf(instant ?? createdAt, facts, today);
  const due = when(facts.scheduledAt);
  const phone = () => (phoneHeardAt ? say.lastHeard(name, when(phoneHeardAt)) : say.noPhone(name));

  switch (facts.type) {
    case 'dose_taken': {
      const others = facts.othersAreOpen ? say.othersAreOpen : '';
      return [say.takenTitle(name, due), say.confirmed(when(facts.confirmedAt)), others];
    }
    case 'dose_missed': {
      const earlier = facts.earlierToo ? say.earlierToo : '';
      return [say.missedTitle(name, due), say.notConfirmed(due), earlier, phone()];
    }
    case 'dose_due':
      return [say.dueTitle, say.due(due)];
    case 'taken_off_plan':
      return [say.offPlanTitle(name), say.offPlan(due)];
    case 'refill_due':
      return [say.refillTitle(name), say.refill];
    case 'phone_silent':
      return [say.silentTitle(name), phone(), say.silent];
  }
}

function zoneLabel({ type, language, timeZone, readerTimeZone }: Facts, now: string): string {
  if (type === 'refill_due' || !readerTimeZone || readerTimeZone === timeZone) return '';
  if (utcOffsetOf(now, readerTimeZone) === utcOffsetOf(now, timeZone)) return '';
  return texts[language].zone(timeZone.replace(/.*\//, '').replaceAll('_', ' '));
}
