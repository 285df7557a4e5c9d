/** @type {import("next").NextConfig} */
export default {
  output: "export",
  basePath: "/admin",
  trailingSlash: true,
  transpilePackages: ["@sales-crm/domain"],
  // `npm run check` runs tsc; doing it again here would only slow the first start.
  typescript: { ignoreBuildErrors: true },
};
