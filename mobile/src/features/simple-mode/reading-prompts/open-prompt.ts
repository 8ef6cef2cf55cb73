import { shifted } from '@companion/core/durations';
import { PROMPT_LASTS, type Plan, type PlannedPrompt } from '@companion/core/plans';

export function promptIdOf({ type, at }: PlannedPrompt): string {
  return `${type} ${at}`;
}

export function openPrompt({ readingPrompts }: Plan, now: string): PlannedPrompt | undefined {
  const earliest = shifted(now, -PROMPT_LASTS);
  return readingPrompts.find(({ at }) => earliest < at && at <= now);
}
