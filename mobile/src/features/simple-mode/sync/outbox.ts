import { plannedDoseSchema } from '@companion/core/doses';
import { DAY, shifted } from '@companion/core/durations';
import { readingInputSchema } from '@companion/core/readings';
import { z } from 'zod';

import type { Sql } from '@/device/sql';

const tapSchema = z.object({
  kind: z.literal('tap'),
  dose: plannedDoseSchema,
  confirmedAt: z.string(),
  /** When that medication was next due, by the plan that the phone held at the tap. */
  nextDoseAt: z.string().nullable(),
});
export type Tap = z.output<typeof tapSchema>;

const answerSchema = z.object({
  kind: z.literal('reading'),
  promptId: z.string(),
  reading: readingInputSchema,
});

const entrySchema = z.discriminatedUnion('kind', [tapSchema, answerSchema]);
/** Something that the relative did, which the server has to hear of. */
export type Entry = z.output<typeof entrySchema>;

export type EntryState = 'queued' | 'sent' | 'refused';
export type StoredEntry = Entry & { state: EntryState };

/** Longer than any dose or prompt stays on the screen. */
const REMEMBERED_FOR = 2 * DAY;

/** The id of the dose or the prompt that it answers. */
export function entryIdOf(entry: Entry): string {
  return entry.kind === 'tap' ? entry.dose.id : entry.promptId;
}

/** A repeat keeps the first entry. A phone that was just wiped has no plan, and takes none. */
export async function queue(sql: Sql, entry: Entry, now: string): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO outbox (id, body, state, created_at)
     SELECT ?, ?, 'queued', ? FROM plan`,
    [entryIdOf(entry), JSON.stringify(entry), now],
  );
}

/** Oldest first. */
export async function readOutbox(sql: Sql): Promise<StoredEntry[]> {
  const rows = await sql.all<{ body: string; state: EntryState }>(
    'SELECT body, state FROM outbox ORDER BY sequence',
  );
  return rows.map(({ body, state }) => ({ ...entrySchema.parse(JSON.parse(body)), state }));
}

export async function setState(sql: Sql, entry: Entry, state: EntryState): Promise<void> {
  await sql.run('UPDATE outbox SET state = ? WHERE id = ?', [state, entryIdOf(entry)]);
}

/**
 * A new plan includes the taps sent before it, and any undoing of them. It says nothing of refused
 * taps or answered prompts, so those stay until they can't be asked for again.
 */
export async function forgetSettled(sql: Sql, planMadeAt: string): Promise<void> {
  await sql.run(
    `DELETE FROM outbox
     WHERE (state = 'sent' AND body ->> 'kind' = 'tap') OR (state <> 'queued' AND created_at < ?)`,
    [shifted(planMadeAt, -REMEMBERED_FOR)],
  );
}
