import { readSettings } from '../../server/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://app:secret@database.test/boltlings',
  SMTP_URL: 'smtps://app:secret@mail.test:465',
  MAIL_FROM: 'Boltlings <hello@sender.test>',
  PORT: '8080',
};

test('listens on every interface and trusts no proxy by default', () => {
  expect(readSettings(ENVIRONMENT)).toEqual({ ...ENVIRONMENT, PORT: 8080, HOST: '0.0.0.0' });
});

test('splits TRUST_PROXY at commas', () => {
  const settings = readSettings({ ...ENVIRONMENT, TRUST_PROXY: '10.0.0.0/8, ::1' });

  expect(settings.TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});

test.each(Object.keys(ENVIRONMENT))('reports an empty %s as missing', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: ' ' })).toThrow(`${name} is missing`);
});

test.each([
  ['DATABASE_URL', 'mysql://database.test/boltlings'],
  ['SMTP_URL', 'mail.test:465'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Boltlings'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['HOST', 'http://localhost'],
  ['TRUST_PROXY', 'true'],
])('reports %s=%s as invalid', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});

test('omits the value of an invalid setting from the message', () => {
  const environment = { ...ENVIRONMENT, SMTP_URL: 'imap://app:secret@mail.test' };

  expect(() => readSettings(environment)).toThrow(
    new Error('SMTP_URL is invalid: expected a URL such as smtps://user:password@host:465'),
  );
});
