/** The system's pickers deal in instants. These carry a wall value there and back unchanged. */
export const PICKER_DATES = {
  // In the phone's own zone, the only one in which Android draws its first and last day rightly,
  // and at noon, which no clock change skips.
  date: {
    timeZone: undefined,
    toInstant: (date: string) => new Date(`${date}T12:00:00`),
    toWallValue: (picked: Date) => {
      const utcMidnight = Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate());
      return new Date(utcMidnight).toISOString().slice(0, 10);
    },
  },
  // In UTC, where every time of day exists.
  time: {
    timeZone: 'UTC',
    toInstant: (time: string) => new Date(`2001-01-01T${time}:00Z`),
    toWallValue: (picked: Date) => picked.toISOString().slice(11, 16),
  },
};
