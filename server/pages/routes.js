import escapeHtml from 'escape-html';
import { Router } from 'express';
import { pagesFor } from './texts.js';

const layout = ({ title, body }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Furlong</title>
<style>body { font: 17px/1.5 system-ui, sans-serif; max-width: 38rem; margin: 2rem auto; padding: 0 1rem; }</style>
<main><h1>${title}</h1>${body}</main>
</html>`;

export function pageRoutes({ config }) {
  const email = escapeHtml(config.operator.email);
  const pages = pagesFor(
    escapeHtml(config.operator.name),
    `<a href="mailto:${email}">${email}</a>`,
  );
  const router = Router();
  for (const [path, page] of Object.entries(pages))
    router.get(path, (req, res) => res.send(layout(page)));
  return router;
}
