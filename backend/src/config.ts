import dotenv from 'dotenv';
import { z } from 'zod';
import { parseProxyTrust, type ProxyTrust } from './middleware/clientAddress';
import { DEFAULT_WEB_DIRECTORY, ENV_FILE } from './paths';

export interface Config {
  databaseUrl?: string;
  port: number;
  trustProxy?: ProxyTrust;
  webDirectory: string;
}

function isProxySetting(setting: string): boolean {
  try {
    parseProxyTrust(setting);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'DATABASE_URL must be a valid postgres:// URL.' })
    .optional(),
  PORT: z.coerce
    .number('PORT must be an integer from 0 to 65535.')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .refine(isProxySetting, 'TRUST_PROXY must be a proxy count or a list of addresses and subnets.')
    .transform(parseProxyTrust)
    .optional(),
  WEB_DIRECTORY: z.string().default(DEFAULT_WEB_DIRECTORY),
});

/** Reads the environment, then `.env` for what it leaves out. An empty value counts as unset. */
export function loadConfig(): Config {
  dotenv.config({ path: ENV_FILE, quiet: true });
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(variables));
  if (error) throw new Error(error.issues[0]?.message);
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    webDirectory: data.WEB_DIRECTORY,
  };
}
