import { isAmong } from '../database/is-among.ts';
import type { Services } from '../services.ts';
import { closeLapsed } from './close-lapsed.ts';
import { type Listener, type Listeners, sendEvent } from './listeners.ts';
import type { News } from './news-channel.ts';
import { createNoticeDelivery } from './notice-delivery.ts';

/** Passes news on to the listeners whom it concerns. Who that is, is asked of the database each time. */
export function createRelay(services: Services, listeners: Listeners) {
  const { db, log } = services;
  const notices = createNoticeDelivery(services, listeners);
  let newsWasLost = false;

  function noteLoss(error: unknown) {
    newsWasLost = true;
    log.warn({ err: error }, 'Live connections must catch up later');
  }

  async function recheck(concerned: Listener[]) {
    await closeLapsed(db, concerned);
    sendEvent(concerned, { event: 'catch_up' });
  }

  async function tellCircles(relativeIds: string[]) {
    if (relativeIds.length === 0) return;
    const members = await db
      .selectFrom('circleMembers')
      .select(['relativeId', 'caregiverId'])
      .where(isAmong('relativeId', relativeIds))
      .execute();
    for (const { relativeId, caregiverId } of members) {
      sendEvent(listeners.of(caregiverId), { event: 'changed', relativeId });
    }
  }

  /** Does what lost news would have done. */
  async function mend() {
    const mustCatchUp = newsWasLost;
    newsWasLost = false;
    await (mustCatchUp ? recheck(listeners.all()) : closeLapsed(db, listeners.all()));
    await notices.sweep();
  }

  async function pass(news: News[]) {
    const noticeIds: number[] = [];
    const relativeIds = new Set<string>();
    const caregiverIds = new Set<string>();
    for (const item of news) {
      if (item.kind === 'notice' && listeners.has(item.recipient)) noticeIds.push(item.id);
      if (item.kind === 'changed') relativeIds.add(item.relativeId);
      if (item.kind === 'access') caregiverIds.add(item.caregiverId);
    }
    await Promise.all([
      notices.send(noticeIds),
      tellCircles([...relativeIds]),
      recheck([...caregiverIds, ...relativeIds].flatMap(listeners.of)),
    ]);
    if (news.some(({ kind }) => kind === 'gap')) {
      newsWasLost = true;
      await mend();
    }
  }

  return {
    hear: (news: News[]) => {
      if (!listeners.isEmpty()) pass(news).catch(noteLoss);
    },
    mend: () => void mend().catch(noteLoss),
  };
}
