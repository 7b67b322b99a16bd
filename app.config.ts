import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';

const environmentSchema = z.object({
  API_URL: z.url({
    protocol: /^https$/,
    error: "API_URL must be the server's https:// URL. For development, run: npm run dev",
  }),
  SUPPORT_ADDRESS: z.email({ error: 'SUPPORT_ADDRESS must be the email address that receives inquiries.' }),
});

/** Android limits AsyncStorage to 6 MB by default, so a large roster would leave no space for the offline queue. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradleConfig.modResults = [...otherItems, { type: 'property', key, value: '200' }];
    return gradleConfig;
  });
}

/** Extends app.json with the deployment's settings. A build without them fails here, not on a device. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const environment = environmentSchema.safeParse(process.env);
  if (!environment.success) throw new Error(z.prettifyError(environment.error));
  return withLargerAsyncStorage({
    ...(config as ExpoConfig),
    extra: { apiUrl: environment.data.API_URL, supportAddress: environment.data.SUPPORT_ADDRESS },
  });
}
