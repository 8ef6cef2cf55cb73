import { goOffline, open, openAsVisitor, press, see, type, typePassword } from './steps.ts';

const signIn = [openAsVisitor('/start'), press('I am the caregiver')];
const typeEmail = (stage, phone) => phone.type('E-mail', stage.email);
const credentials = [...signIn, typeEmail, typePassword('Password')];
const reset = [...signIn, typeEmail, press('Forgot your password?')];
const turnOnTwoFactor = (stage) => stage.turnOnTwoFactor();
const addRelative = [open('/today', { as: 'withoutRelative' }), press('Add a relative')];
const link = [...addRelative, type('Their name', 'José'), press('Continue'), see('Share a link')];
const redeemShownCode = async (stage, phone) => stage.redeem(await phone.read(/^\w{4} \w{4}$/));

export const gettingStarted = {
  welcome: [openAsVisitor('/start'), see('I received a code')],
  'sign-in': [...signIn, see('Create an account')],
  'sign-in-offline': [
    ...credentials,
    goOffline,
    press('Sign in'),
    see("Can't reach sign-in, try again"),
  ],
  'sign-in-second-step': [turnOnTwoFactor, ...credentials, press('Sign in'), see('Six-digit code')],
  'sign-up': [...signIn, press('Create an account'), see('Your name')],
  'reset-password': [...reset, see('Send me a code')],
  'reset-password-code': [...reset, press('Send me a code'), see('New password')],
  consent: [open('/', { as: 'withoutConsent' }), see('Not now')],
  'relative-new': [...addRelative, see('Their name')],
  'relative-time-zone': [...addRelative, press('Madrid, Spain'), type('City or country', 'mexico')],
  link,
  'link-done': [...link, redeemShownCode, see('Linked')],
  'link-offline': [
    open('/relative/phone'),
    see('Unlink now'),
    goOffline,
    press('Link another phone'),
  ],
  join: [open('/today', { as: 'withoutRelative' }), press('Join with an invitation'), see('Join')],
};

const under = (row) => [open('/more'), see('Doctor summary'), press(row)];
const account = [open('/account'), see('Change password')];
const twoFactor = under('Two-step verification');
const setUp = [...twoFactor, press('Set it up'), typePassword('Your password'), press('Continue')];

async function typeAuthenticatorCode(stage, phone) {
  const secret = await phone.read(/^([A-Z2-7]{4}\s){7}/);
  await phone.type('Six-digit code', stage.authenticatorCode(secret.replace(/\s/g, '')));
}

export const more = {
  more: [open('/more'), see('Doctor summary')],
  'more-without-consent': [open('/more', { as: 'withoutConsent' }), see('Delete account')],
  'relative-edit': [open('/relative/edit'), see('Their name')],
  'relative-phone': [...under("Carmen's phone"), see('Read doses aloud')],
  'relative-unlink-code': [
    ...under("Carmen's phone"),
    press('Get an unlink code'),
    see('Get a new code'),
  ],
  circle: [...under('Care circle'), see('Pablo')],
  'circle-as-member': [open('/circle', { as: 'pablo' }), see('Leave this circle')],
  'circle-invite': [...under('Care circle'), press('Invite someone'), see('Share the invitation')],
  'circle-remove': [...under('Care circle'), press('Remove Pablo'), see('Cancel')],
  account,
  'account-contact': [...account, press('Edit contact details'), see('Your name')],
  'account-confirm-email': [...account, press('Confirm e-mail'), see('Code from the e-mail')],
  'account-password': [...account, press('Change password'), see('New password')],
  'two-factor-off': [...twoFactor, see('Set it up')],
  'two-factor-set-up': [...setUp, see('Six-digit code')],
  'two-factor-codes': [...setUp, typeAuthenticatorCode, press('Turn on'), see('Save these now')],
  'two-factor-on': [turnOnTwoFactor, ...twoFactor, see('Get new codes')],
  export: [...under('Export data'), see('Doses')],
  privacy: [...under('Privacy and consent'), see('Privacy policy and contact')],
  'delete-health-data': [...under("Delete Carmen's health data"), see('Your password')],
  'withdraw-consent': [...under('Withdraw consent'), see('Your password')],
  'delete-account': [...under('Delete account'), see('Your password')],
  'sign-out': [...under('Sign out'), see('Cancel')],
};
