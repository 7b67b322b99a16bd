import { createContext, useContext } from 'react';
import { z } from 'zod';

export const appConfigSchema = z.object({ apiUrl: z.string(), supportAddress: z.string() });

export type AppConfig = z.infer<typeof appConfigSchema>;

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = useContext(AppConfigContext);
  if (!config) throw new Error('useAppConfig requires an AppConfigContext provider.');
  return config;
}
