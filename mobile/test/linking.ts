import { newFamily } from './kit';

/** Lucía and Carmen, before Carmen's phone is linked. */
export async function familyWithoutPhone() {
  const family = await newFamily();
  await family.caregiver.delete(`/relatives/${family.relative.id}/phone`);
  return family;
}

export async function familyWithLinkCode() {
  const family = await familyWithoutPhone();
  const { code } = await family.caregiver.post('/link-codes', { relativeId: family.relative.id });
  return { ...family, code };
}

export async function readCode(phone) {
  const shown = await phone.findByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/);
  return shown.props.children.replace(' ', '');
}

export async function keyIn(phone, code) {
  for (const character of code) await phone.press(character);
}
