import {SmtpMailer} from '@functions/adapters/SmtpMailer';
import {runModerationCommand} from '@functions/safety/runModerationCommand';
import {systemClock} from '@sillage/domain/clock';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {z} from 'zod';

const settingsSchema = z.object({
  GCLOUD_PROJECT: z.string().min(1),
  SMTP_URL: z.url(),
  MAIL_FROM: z.string().min(1),
});

async function runCommand(): Promise<void> {
  const {data: settings, error} = settingsSchema.safeParse(process.env);
  if (error) {
    throw new Error(`Missing or invalid environment variables:\n${z.prettifyError(error)}`);
  }
  const app = initializeApp({projectId: settings.GCLOUD_PROJECT});
  const mailer = new SmtpMailer({smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM});
  try {
    console.log(await runModerationCommand({clock: systemClock, mailer}, process.argv.slice(2)));
  } finally {
    mailer.close();
    await deleteApp(app);
  }
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
