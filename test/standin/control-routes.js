import express from 'express';

/** `POST /NAME` calls that control, with the body, a JSON list, as its arguments. */
export function controlRoutes(controls) {
  const router = express.Router();
  for (const [name, control] of Object.entries(controls)) {
    router.post(`/${name}`, async (request, response) => {
      response.json((await control(...(request.body ?? []))) ?? null);
    });
  }
  return router;
}
