/** What `audit` finds when the promises were kept. */
export const NO_HARM = {
  lostTaps: 0,
  lostReadings: 0,
  dosesWithoutOneNotice: 0,
  noticesNotPushed: 0,
  unexpectedStatuses: [],
};

/** Holds the database and the push service against what the load was told. */
export async function audit({ sql, expo }, { acknowledged, statuses }) {
  const promised = structuredClone(acknowledged);
  const { rows: readings } = await sql.query('select id from readings');
  const { rows: doses } = await sql.query(`
    select id, relative_id as "relativeId", status, (
      select count(*)::int from notices where dose_id = doses.id and type = 'dose_' || status
    ) as notices
    from doses where status in ('taken', 'missed')`);
  const { taken = [], missed = [] } = Object.groupBy(doses, ({ status }) => status);
  const pushed = expo.accepted.flat().map(({ data }) => data);

  return {
    missedDoses: missed.length,
    lostTaps: countAbsent(promised.taps, taken),
    lostReadings: countAbsent(promised.readings, readings),
    dosesWithoutOneNotice: doses.filter(({ notices }) => notices !== 1).length,
    noticesNotPushed: doses.filter((dose) => !pushed.some((push) => tellsOf(push, dose))).length,
    unexpectedStatuses: [...statuses.difference(new Set([200, 201, 503]))],
  };
}

export function missedPushes({ expo }) {
  return expo.accepted.flat().filter(({ data }) => data.type === 'dose_missed');
}

function countAbsent(ids, rows) {
  return new Set(ids).difference(new Set(rows.map(({ id }) => id))).size;
}

/** One "Missed" push stands for all of a relative's missed doses. */
function tellsOf(push, dose) {
  if (push.type !== `dose_${dose.status}`) return false;
  return dose.status === 'missed' ? push.relativeId === dose.relativeId : push.doseId === dose.id;
}
