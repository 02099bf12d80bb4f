import { createFailure, EMPTY_SUCCESS } from '../fakes/cloud/cloudResults';
import {
  generateTestEmail,
  startTestServer,
  TEST_SENDER,
  type TestServer,
} from './support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([
  ['en-GB', 'Enter this code'],
  ['es-MX', 'Escribe este c'],
  ['fr-FR, es;q=0.8, en;q=0.5', 'Escribe este c'],
  ['de', 'Enter this code'],
  [';;q=,', 'Enter this code'],
])('mails Accept-Language %j the text %j', async (languageTag, expectedText) => {
  const email = generateTestEmail();

  await server.api.requestCode(email, languageTag);

  expect(server.smtpServer.getLatestMessage(email)).toContain(expectedText);
});

test('names the sender and the code in the headers', async () => {
  const email = generateTestEmail();

  await server.api.requestCode(email, 'en');

  const message = server.smtpServer.getLatestMessage(email);
  expect(message).toContain(`From: ${TEST_SENDER}`);
  expect(message).toContain(`Subject: Your Boltlings code: ${server.getLatestCode(email)}`);
});

test('reports a mail that the SMTP server refuses', async () => {
  const email = generateTestEmail();
  server.smtpServer.refusedRecipients.add(email);

  const result = await server.api.requestCode(email, 'en');

  expect(result).toEqual(createFailure('mailUnavailable'));
});

test('keeps the previous code valid when a new one cannot be sent', async () => {
  const email = generateTestEmail();
  await server.api.requestCode(email, 'en');
  server.smtpServer.refusedRecipients.add(email);
  await server.api.requestCode(email, 'en');

  const result = await server.api.createSession(email, server.getLatestCode(email));

  expect(result.status).toBe('ok');
});

test('does not count unsent codes towards the hourly limit', async () => {
  const email = generateTestEmail();
  server.smtpServer.refusedRecipients.add(email);
  await Promise.all(Array.from({ length: 5 }, () => server.api.requestCode(email, 'en')));
  server.smtpServer.refusedRecipients.delete(email);

  const result = await server.api.requestCode(email, 'en');

  expect(result).toEqual(EMPTY_SUCCESS);
});
