/** `[route, operation]` for all of a server's OpenAPI document. A route is such as `GET /me`. */
export async function documentedRoutes({ url }) {
  const { paths } = await (await fetch(`${url}/docs-json`)).json();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace('/api', '')}`,
      operation,
    ]),
  );
}
