const fromServer =
  (name) =>
  async (...args) => {
    const accounts = await globalThis.outsideJest.importFromServer('test/accounts.ts');
    return accounts[name](...args);
  };

export const authenticatorCode = fromServer('authenticatorCode');
export const lastMailedCode = fromServer('lastMailedCode');
export const logIn = fromServer('logIn');
export const signUpConfirmed = fromServer('signUpConfirmed');
export const turnOnTwoFactor = fromServer('turnOnTwoFactor');

/** From Welcome, as far as pressing "Sign in". */
export async function signInOn(phone, { email, password }) {
  await phone.press('I am the caregiver');
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.press('Sign in');
}
