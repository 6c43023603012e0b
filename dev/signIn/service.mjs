import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';
import { errors, Provider } from 'oidc-provider';

import { startHttpServer } from '../http/server.mjs';
import { TEST_LOGINS } from '../seed/testLogins.mjs';
import { renderErrorPage, renderLoginPage } from './pages.mjs';

const CLIENT_ID = 'weighpoint';
const DEFAULT_PHONE = '+1 202 555 0199';
const LIFETIME_SECONDS = 3600;

function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

/** Grants every requested scope, so that no consent page follows the login page. */
async function createGrant({ oidc }) {
  const grant = new oidc.provider.Grant({
    accountId: oidc.session.accountId,
    clientId: oidc.client.clientId,
  });
  grant.addOIDCScope(oidc.params.scope);
  await grant.save();
  return grant;
}

function createProvider({ issuer, client, profileByLogin }) {
  return new Provider(issuer, {
    clients: [client],
    claims: { profile: ['name'], phone: ['phone_number'] },
    // Puts the profile claims in the ID token, as most hosted providers do.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [generateSigningKey()] },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
    loadExistingGrant: createGrant,
    findAccount(context, login) {
      const { fullName, phone } = profileByLogin.get(login);
      return {
        accountId: login,
        claims: () => ({ sub: login, name: fullName, phone_number: phone }),
      };
    },
    renderError(context, { error, error_description: description }) {
      context.type = 'html';
      context.body = renderErrorPage(description ?? error);
    },
  });
}

function createLoginRouter(provider, profileByLogin) {
  const router = express.Router();

  router.get('/:id', (request, response) => {
    response.send(renderLoginPage());
  });

  router.post('/:id', express.urlencoded({ extended: false }), async (request, response) => {
    if (request.body.deny) {
      await provider.interactionFinished(request, response, { error: 'access_denied' });
      return;
    }
    const login = request.body.login.trim();
    if (!profileByLogin.has(login)) {
      profileByLogin.set(login, { fullName: request.body.fullName, phone: DEFAULT_PHONE });
    }
    await provider.interactionFinished(request, response, { login: { accountId: login } });
  });

  router.use((error, request, response, next) => {
    if (error instanceof errors.SessionNotFound) {
      response.status(400).send(renderErrorPage(error.error_description));
    } else {
      next(error);
    }
  });

  return router;
}

/**
 * Starts an OpenID Connect provider that signs in any login without a password.
 *
 * @param {{ host: string, port: number, issuer: string, callbackUrl: string }} options `issuer` is
 *   the origin at which both the Weighpoint server and the agent's browser reach the provider.
 */
export async function startSignInService({ host, port, issuer, callbackUrl }) {
  const profileByLogin = new Map(TEST_LOGINS.map((testLogin) => [testLogin.login, testLogin]));
  const client = {
    client_id: CLIENT_ID,
    client_secret: randomUUID(),
    redirect_uris: [callbackUrl],
  };
  const provider = createProvider({ issuer, client, profileByLogin });

  const app = express();
  app.use('/interaction', createLoginRouter(provider, profileByLogin));
  app.use(provider.callback());
  const { close } = await startHttpServer(app, { host, port });

  return {
    serverEnvironment: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: client.client_id,
      OIDC_CLIENT_SECRET: client.client_secret,
    },
    close,
  };
}
