import type { Services } from '@/device/services';

type CardServices = Pick<Services, 'cardPhotos' | 'clock' | 'database'>;

/** A photo belongs to the account that took it: another that signs in here doesn't see it. */
export interface CardOwner {
  caregiverId: string;
  relativeId: string;
}

export interface CardPhoto extends CardOwner {
  fileName: string;
  takenAt: string;
}

export function listCardPhotos({ database }: CardServices, caregiverId: string) {
  return database.all<CardPhoto>(
    `SELECT caregiver_id AS caregiverId, relative_id AS relativeId,
       file_name AS fileName, taken_at AS takenAt
     FROM card_photos WHERE caregiver_id = ?`,
    [caregiverId],
  );
}

export async function findCardPhoto(services: CardServices, owner: CardOwner) {
  const photos = await listCardPhotos(services, owner.caregiverId);
  return photos.find(({ relativeId }) => relativeId === owner.relativeId) ?? null;
}

/** The earlier photo goes only once the new one is safely stored. */
export async function keepCardPhoto(services: CardServices, owner: CardOwner, originalUri: string) {
  const { cardPhotos, clock, database } = services;
  const earlier = await findCardPhoto(services, owner);
  const fileName = await cardPhotos.keep(originalUri);
  try {
    await database.run(
      `INSERT OR REPLACE INTO card_photos (caregiver_id, relative_id, file_name, taken_at)
       VALUES (?, ?, ?, ?)`,
      [owner.caregiverId, owner.relativeId, fileName, clock.now().toISOString()],
    );
  } catch (error) {
    await cardPhotos.remove(fileName);
    throw error;
  }
  if (earlier) await cardPhotos.remove(earlier.fileName);
}

export async function forgetCardPhoto({ cardPhotos, database }: CardServices, photo: CardPhoto) {
  await cardPhotos.remove(photo.fileName);
  await database.run('DELETE FROM card_photos WHERE file_name = ?', [photo.fileName]);
}
