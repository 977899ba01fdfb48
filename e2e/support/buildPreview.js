// Tests run against a build, because Vite's dev server reloads the page when it optimizes packages.
export default async function buildPreview() {
  const { build } = await import('vite');
  await build({ configFile: 'vite.config.mjs', logLevel: 'error' });
}
