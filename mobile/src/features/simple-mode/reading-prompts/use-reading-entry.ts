import type { Plan, PlannedPrompt } from '@companion/core/plans';
import { readingInputSchema, type Measure } from '@companion/core/readings';
import { useState } from 'react';

import { useServices } from '@/device/services';

import type { Entry } from '../sync/outbox';
import { promptIdOf } from './open-prompt';
import { firstQuestion } from './questions';

/** Three digits, or two and a decimal. */
const BEING_TYPED = /^(\d{1,3}|\d{1,2}\D\d?)$/;

export interface ReadingEntryProps {
  plan: Plan;
  prompt: PlannedPrompt;
  /** Also gets the reading as it was typed, as in "130/85". */
  onAnswer: (entry: Entry, inWords: string) => void;
}

interface Answer {
  measure: Measure;
  typed: string;
  value: number;
}

/** Takes a reading one number at a time. */
export function useReadingEntry({ plan, prompt, onAnswer }: ReadingEntryProps) {
  const { clock, haptics, newId } = useServices();
  const first = firstQuestion(prompt.type, plan.glucoseUnit);
  const [{ question, earlier }, setStep] = useState({
    question: first,
    earlier: new Array<Answer>(),
  });
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();

  function refuse(what: string) {
    haptics.error();
    setRefused(what);
    setTyped('');
  }

  function finish(answers: Answer[]) {
    const inWords = answers.map((answer) => answer.typed).join('/');
    const { data: reading } = readingInputSchema.safeParse({
      id: newId(),
      relativeId: plan.relativeId,
      type: prompt.type,
      takenAt: clock.now().toISOString(),
      ...Object.fromEntries(answers.map(({ measure, value }) => [measure, value])),
    });
    if (reading)
      return onAnswer({ kind: 'reading', promptId: promptIdOf(prompt), reading }, inWords);
    refuse(inWords);
    setStep({ question: first, earlier: [] });
  }

  function submit() {
    const { data: value } = question.schema.safeParse(typed);
    if (value === undefined) return refuse(typed);
    const answers = [...earlier, { measure: question.measure, typed, value }];
    if (!question.next) return finish(answers);
    setStep({ question: question.next, earlier: answers });
    setTyped('');
  }

  function type(text: string) {
    setRefused(undefined);
    if (text === '' || BEING_TYPED.test(text)) setTyped(text);
  }

  return { question, typed, refused, type, submit };
}
