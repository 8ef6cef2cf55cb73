import type { Reading } from '@companion/core/readings';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { ReadingRow } from './reading-row';

/** How a screen's virtualised list draws readings. */
export const readingRows = {
  keyOf: (reading: Reading) => reading.id,
  renderRow: (reading: Reading) => <ReadingRow reading={reading} />,
};

/** The readings under their count, newest first. */
export function useCountedSection(oldestFirst: Reading[]) {
  const { t } = useLingui();
  const count = oldestFirst.length;
  return {
    title: t`${plural(count, { one: '# reading', other: '# readings' })}`,
    data: [...oldestFirst].reverse(),
  };
}
