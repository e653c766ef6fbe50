import { startSmtpSink } from '../../../dev/backend/smtpSink';
import { sendCodeMail } from './sendCodeMail';

const handleMessage = jest.fn();
let smtpSink;

beforeAll(async () => {
  smtpSink = await startSmtpSink(handleMessage);
});

afterAll(() => smtpSink.stopServer());

test('sends no code to a server without TLS by default', async () => {
  [process.env.SMTP_URL] = smtpSink.url.split('?');

  await expect(sendCodeMail('driver@example.com', '123456', 'en')).rejects.toHaveProperty(
    'code',
    'ETLS',
  );
  expect(handleMessage).not.toHaveBeenCalled();
});
