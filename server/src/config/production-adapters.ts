import { readFile } from 'node:fs/promises';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { createAppStoreVerifier } from '../modules/premium/app-store-verifier';
import { createGooglePlayVerifier } from '../modules/premium/google-play-verifier';
import { createVisionModelEstimator } from '../modules/scans/vision-model-estimator';
import type { ServerAdapters } from '../server-context';
import { applySetting, type Config } from './config';

async function loadAppStoreVerifier(config: Config) {
  const { APP_STORE_ROOT_CERTIFICATES: filePaths, APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId } = config;
  if (!filePaths || !bundleId || !appId) return undefined;
  const rootCertificates = await Promise.all(filePaths.map((filePath) => readFile(filePath)));
  return createAppStoreVerifier({ rootCertificates, bundleId, appId, acceptsSandbox: config.APP_STORE_ACCEPT_SANDBOX });
}

function loadGooglePlayVerifier({ GOOGLE_PLAY_PACKAGE_NAME: packageName, GOOGLE_PLAY_PUBLIC_KEY: publicKey }: Config) {
  return packageName && publicKey ? createGooglePlayVerifier(packageName, publicKey) : undefined;
}

export function loadPlateEstimator(config: Pick<Config, `VISION_MODEL_${'URL' | 'NAME' | 'API_KEY'}`>) {
  const { VISION_MODEL_URL: url, VISION_MODEL_NAME: modelName, VISION_MODEL_API_KEY: apiKey } = config;
  return url ? createVisionModelEstimator({ url, modelName, apiKey }) : undefined;
}

/** Creates the adapter of each external system that `config` has settings for. */
export async function createProductionAdapters(config: Config): Promise<ServerAdapters> {
  return {
    mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : undefined,
    plateEstimator: loadPlateEstimator(config),
    receiptVerifiers: {
      app_store: await applySetting('APP_STORE_ROOT_CERTIFICATES', () => loadAppStoreVerifier(config)),
      google_play: await applySetting('GOOGLE_PLAY_PUBLIC_KEY', () => loadGooglePlayVerifier(config)),
    },
  };
}
