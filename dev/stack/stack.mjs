import { startSignInService } from '../signIn/service.mjs';
import { startVerificationProvider } from '../verification/provider.mjs';
import { createPool, ensureDatabase } from './database.mjs';
import { createApiProcess, migrateDatabase } from './serverProcesses.mjs';

export const LOOPBACK_HOST = '127.0.0.1';

const NATIVE_RETURN_URL = 'weighpoint://return';

// The keys are fixed so that a sign-in survives a restart of the stack.
const CONSTANT_ENVIRONMENT = {
  TOKEN_SECRET: 'development-token-secret-0123456789abcdef',
  SUBJECT_HASH_KEY: 'development-subject-key-0123456789abcdef',
  AGENT_ELIGIBILITY: 'everyone',
  PRIVACY_OPERATOR_NAME: 'Weighpoint Development Network',
  PRIVACY_CONTACT_EMAIL: 'privacy@example.org',
  LOG_LEVEL: 'warning',
  DATABASE_POOL_SIZE: '4',
};

/** The values of expo-linking's `createURL('return')` in a build, a browser and Expo Go. */
function getReturnUrls(appOrigins) {
  const browserUrls = appOrigins.map((origin) => `${origin}/return`);
  const expoGoUrls = appOrigins.map((origin) => `exp://${new URL(origin).host}/--/return`);
  return [NATIVE_RETURN_URL, ...browserUrls, ...expoGoUrls];
}

/**
 * Creates and migrates the database, then starts the stand-in providers and the API. The API runs
 * as it does in production; only its settings point at the stand-ins.
 *
 * @param {object} options
 * @param {string} options.databaseName
 * @param {string} options.host The IP address that the services bind to and are reached at.
 * @param {{ api: number, signIn: number, verification: number }} options.ports
 * @param {string[]} options.appOrigins The origins that serve the app.
 */
export async function startStack({ databaseName, host, ports, appOrigins }) {
  const apiUrl = `http://${host}:${ports.api}`;
  const issuer = `http://${host}:${ports.signIn}`;
  const closeCallbacks = [];

  async function close() {
    while (closeCallbacks.length > 0) await closeCallbacks.pop()();
  }

  try {
    const databaseUrl = await ensureDatabase(databaseName);
    await migrateDatabase({ DATABASE_URL: databaseUrl });
    const database = createPool(databaseUrl);
    closeCallbacks.push(() => database.end());

    const signInService = await startSignInService({
      host,
      port: ports.signIn,
      issuer,
      callbackUrl: `${apiUrl}/auth/callback`,
    });
    closeCallbacks.push(signInService.close);

    const verificationProvider = await startVerificationProvider({
      host,
      port: ports.verification,
      publicUrl: `http://${host}:${ports.verification}`,
    });
    closeCallbacks.push(verificationProvider.close);

    const environment = {
      ...CONSTANT_ENVIRONMENT,
      ...signInService.serverEnvironment,
      ...verificationProvider.serverEnvironment,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      RETURN_URLS: getReturnUrls(appOrigins).join(),
      CORS_ORIGINS: appOrigins.join(),
      ALLOW_INSECURE_URLS: String(host !== LOOPBACK_HOST),
    };
    const api = createApiProcess({ host, port: ports.api, apiUrl, environment });
    closeCallbacks.push(api.stop);
    await api.start();

    const returnUrl = NATIVE_RETURN_URL;
    return { apiUrl, issuer, returnUrl, databaseUrl, database, environment, api, close };
  } catch (error) {
    await close();
    throw error;
  }
}
