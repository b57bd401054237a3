import type {FirebaseOptions} from 'firebase/app';
import {z} from 'zod';

const settingSchema = z.string('is not set').min(1, 'is empty');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: settingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settingSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: settingSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: settingSchema.pipe(z.email('is not an e-mail address')),
});

type Environment = Partial<z.input<typeof environmentSchema>>;

interface Configuration {
  firebaseOptions: FirebaseOptions;
  supportEmail: string;
}

export function readConfiguration(environment: Environment): Configuration {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({path, message}) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
