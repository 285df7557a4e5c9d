// Only the browser build lives under a path; on a device a base URL would end up in asset names.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
