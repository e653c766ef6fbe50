import { defineSecret, defineString } from 'firebase-functions/params';

export const deployRegion = defineString('DEPLOY_REGION', {
  description: 'Region of the functions. Choose the region of the Firestore database.',
});

export const mailSender = defineString('MAIL_SENDER', {
  description: 'From header of sign-in e-mails, such as "Rollmap <no-reply@example.com>".',
});

export const smtpUrl = defineSecret('SMTP_URL');
export const signInHashKey = defineSecret('SIGN_IN_HASH_KEY');
