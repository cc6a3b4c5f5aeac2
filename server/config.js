import { createPrivateKey } from 'node:crypto';
import { boolean, number, object, string } from 'yup';

function isPrivateKey(pem) {
  try {
    return !pem || Boolean(createPrivateKey(pem));
  } catch {
    return false;
  }
}

const privateKey = string()
  // As it is written inside a service account's JSON file.
  .transform((pem) => pem.replaceAll('\\n', '\n'))
  .test('key', '${path} must be a private key in PEM form', isPrivateKey);

const neededWith = (other, schema = string()) =>
  schema.when(other, {
    is: Boolean,
    then: (field) => field.required(`\${path} is needed with ${other}`),
  });

const wholeNumber = (fallback) =>
  number().typeError('${path} must be a number').integer().min(0).default(fallback);

const ENVIRONMENT = object({
  DATABASE_URL: string()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://')
    .required('${path} is needed'),
  GOOGLE_CLIENT_IDS: string().trim().required('${path} is needed'),
  OPERATOR_NAME: string().required('${path} is needed'),
  SUPPORT_EMAIL: string().email().required('${path} is needed'),
  HOST: string().default('0.0.0.0'),
  PORT: wholeNumber(3000).max(65535),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: wholeNumber(0),
  SIGN_INS_PER_MINUTE: wholeNumber(60).min(1),
  REQUESTS_PER_MINUTE: wholeNumber(6000).min(1),
  MONTHLY_PRODUCT_ID: string().default('furlong.monthly'),
  YEARLY_PRODUCT_ID: string().default('furlong.yearly'),
  APPLE_BUNDLE_ID: string(),
  APPLE_ISSUER_ID: neededWith('APPLE_BUNDLE_ID'),
  APPLE_KEY_ID: neededWith('APPLE_BUNDLE_ID'),
  APPLE_PRIVATE_KEY: neededWith('APPLE_BUNDLE_ID', privateKey),
  APPLE_ALLOW_SANDBOX: boolean().typeError('${path} must be true or false').default(false),
  PLAY_PACKAGE_NAME: string(),
  PLAY_CLIENT_EMAIL: neededWith('PLAY_PACKAGE_NAME'),
  PLAY_PRIVATE_KEY: neededWith('PLAY_PACKAGE_NAME', privateKey),
});

/** Throws a ValidationError whose `errors` name every setting that is wrong. */
export function readConfig(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const env = ENVIRONMENT.validateSync(given, { abortEarly: false, stripUnknown: true });
  const plans = new Map([
    [env.MONTHLY_PRODUCT_ID, 'monthly'],
    [env.YEARLY_PRODUCT_ID, 'yearly'],
  ]);
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    trustedProxies: env.TRUSTED_PROXIES,
    signInsPerMinute: env.SIGN_INS_PER_MINUTE,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    operator: { name: env.OPERATOR_NAME, email: env.SUPPORT_EMAIL },
    google: { clientIds: env.GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean) },
    apple: env.APPLE_BUNDLE_ID && {
      plans,
      bundleId: env.APPLE_BUNDLE_ID,
      issuerId: env.APPLE_ISSUER_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: createPrivateKey(env.APPLE_PRIVATE_KEY),
      allowSandbox: env.APPLE_ALLOW_SANDBOX,
    },
    play: env.PLAY_PACKAGE_NAME && {
      plans,
      packageName: env.PLAY_PACKAGE_NAME,
      clientEmail: env.PLAY_CLIENT_EMAIL,
      privateKey: createPrivateKey(env.PLAY_PRIVATE_KEY),
    },
  };
}
