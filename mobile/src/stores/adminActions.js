import { refreshWork } from './refreshStore';
import { send } from './requests';

/** `send`, for writes that also change the properties, staff or tasks that this phone holds. */
export async function administer(clientFunction, args) {
  const reply = await send(clientFunction, args);
  refreshWork();
  return reply;
}
