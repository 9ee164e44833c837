import getPort from 'get-port';

export async function findFreePorts<Name extends string>(
  names: Name[],
): Promise<Record<Name, number>> {
  const entries = names.map(async (name) => [name, await getPort({ host: '127.0.0.1' })]);
  return Object.fromEntries(await Promise.all(entries));
}
