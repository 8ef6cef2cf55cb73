/** An instant in March 2027, in UTC. The 1st is a Monday. */
export const at = (time, day = 1) => `2027-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;

export function dose(name, localTime, { day = 1, ...fields } = {}) {
  const scheduledAt = at(localTime, day);
  return {
    id: `${name} ${scheduledAt}`,
    medicationId: name,
    scheduledAt,
    localDate: scheduledAt.slice(0, 10),
    localTime,
    name,
    doseText: '1 tablet',
    notes: null,
    missedAfterMin: 60,
    status: 'pending',
    confirmedAt: null,
    ...fields,
  };
}

export const taken = (name, localTime, fields = {}) =>
  dose(name, localTime, { status: 'taken', ...fields });

export function planOf(doses, fields = {}) {
  return {
    until: at('06:00', 31),
    utcOffsetMin: 0,
    clockChange: null,
    doses,
    appointments: [],
    readingPrompts: [],
    ...fields,
  };
}
