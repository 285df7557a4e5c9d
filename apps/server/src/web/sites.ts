import { join } from "node:path";

import express, { type Express, type RequestHandler, type Response } from "express";

/** Files whose names hold a hash of their content. */
const NEVER_CHANGES = /[\\/](_next|_expo)[\\/]static[\\/]|[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Pages and the service worker are checked at every load, or an update would not reach anyone. */
function setHeaders(response: Response, path: string): void {
  const lasting = NEVER_CHANGES.test(path);
  response.set("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
}

/** Answers with `page` for an address that is no file. A missing script stays a plain 404. */
function fallback(root: string, page: string, status: number): RequestHandler {
  return (request, response, next) => {
    if (request.method !== "GET" || /\.\w+$/.test(request.path)) return next();
    setHeaders(response.status(status), page);
    response.sendFile(page, { root });
  };
}

/** Serves the admin panel and the tablet app's browser build, from their folders under `root`. */
export function serveSites(server: Express, root: string): void {
  const [admin, app] = [join(root, "admin"), join(root, "app")];
  server
    .get("/", (_request, response) => response.redirect("/admin/"))
    .use("/admin", express.static(admin, { setHeaders }), fallback(admin, "404.html", 404))
    .use("/app", express.static(app, { setHeaders }), fallback(app, "index.html", 200));
}
