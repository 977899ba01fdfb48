/** The environment variables that are compiled into the app. No other may reach a bundle. */
const SETTING_NAMES = ['API_BASE_URL', 'TERMS_URL', 'PRIVACY_URL'];

/** Throws unless `environment` holds an absolute URL for each setting: https in a release. */
const validateSettings = (environment, { isRelease }) => {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];

  for (const name of SETTING_NAMES) {
    const value = environment[name] ?? '';
    if (!URL.canParse(value) || !protocols.some(protocol => value.startsWith(`${protocol}//`))) {
      throw new Error(
        `${name} must be an ${protocols.join(' or ')} URL, received "${value}". ` +
          'Set it in the environment or in .env (see .env.example).'
      );
    }
  }

  if (environment.API_BASE_URL.endsWith('/')) {
    throw new Error(`API_BASE_URL must not end in "/", received "${environment.API_BASE_URL}".`);
  }
};

module.exports = { SETTING_NAMES, validateSettings };
